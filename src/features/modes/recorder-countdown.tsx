import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CountdownDigits } from '@/ui/countdown-digits';

import { CameraRegion } from '../camera/layout/camera-region';
import { useWorkflows } from '../root/workflows-context';

export function RecorderCountdown(): ReactElement | null {
  const { recorder } = useWorkflows();
  const remainingSec = useStore(recorder.state, (state) => state.countdownRemainingSec);

  if (remainingSec === 0) return null;
  return (
    <CameraRegion name="centeredContent">
      <CountdownDigits remainingSec={remainingSec} />
    </CameraRegion>
  );
}
