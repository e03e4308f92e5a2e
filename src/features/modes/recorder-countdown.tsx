import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CameraRegion } from '@/features/camera/layout/camera-region';
import { useWorkflows } from '@/features/root/workflows-context';
import { CountdownDigits } from '@/ui/countdown-digits';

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
