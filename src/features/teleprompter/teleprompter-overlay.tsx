import type { ReactElement } from 'react';

import { WhileIdle } from '@/features/camera/controls/while-idle';
import { CameraRegion } from '@/features/camera/layout/camera-region';
import { CountdownDigits } from '@/ui/countdown-digits';

import { NoScriptPanel } from './no-script-panel';
import { ScriptPanel } from './script-panel';
import { useTeleprompterState } from './use-teleprompter-state';

interface TeleprompterOverlayProps {
  onOpenScripts: () => void;
}

export function TeleprompterOverlay({
  onOpenScripts,
}: TeleprompterOverlayProps): ReactElement | null {
  const isEnabled = useTeleprompterState((state) => state.isEnabled);
  const scriptId = useTeleprompterState((state) => state.scriptId);
  const remainingSec = useTeleprompterState((state) => state.countdownRemainingSec);
  if (!isEnabled) return null;

  if (scriptId === null) {
    return (
      <WhileIdle>
        <NoScriptPanel onOpenScripts={onOpenScripts} />
      </WhileIdle>
    );
  }
  return (
    <>
      <ScriptPanel scriptId={scriptId} onOpenScripts={onOpenScripts} />
      {remainingSec > 0 && (
        <CameraRegion name="centeredContent">
          <CountdownDigits remainingSec={remainingSec} />
        </CameraRegion>
      )}
    </>
  );
}
