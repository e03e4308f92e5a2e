import Focus from 'lucide-react-native/icons/focus';
import Headphones from 'lucide-react-native/icons/headphones';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentProps, ComponentType, ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import type { CaptureMode } from '@/domain/take/take';
import { useCameraMode } from '@/features/camera/use-camera-mode';
import { useRecorderPhase } from '@/features/camera/use-recorder-phase';
import { useSetting } from '@/store/settings';
import { StatusPill } from '@/ui/status-pill';

import { ExposureStatus } from './hints/exposure-status';
import { TimelapseStatus } from './hints/timelapse-status';
import { useIsHintPending } from './hints/use-is-hint-pending';
import { ApertureOptions } from './options/aperture-options';
import { PhotoOptions } from './options/photo-options';
import { ReactionOptions } from './options/reaction-options';
import { SlowMotionOptions } from './options/slow-motion-options';
import { TimelapseOptions } from './options/timelapse-options';
import { useReactionClip } from './use-reaction-clip';

interface ModeInterface {
  hint?: ComponentProps<typeof StatusPill>;
  /** Shown while idle. */
  Options?: ComponentType;
  /** Shown while recording. */
  Status?: ComponentType;
}

const MODE_INTERFACES: Record<CaptureMode, ModeInterface> = {
  photo: { Options: PhotoOptions, Status: ExposureStatus },
  video: {},
  follow: {},
  vlog: { hint: { icon: Pointer, message: 'Double-tap to switch camera' } },
  slowmo: { Options: SlowMotionOptions },
  timelapse: { Options: TimelapseOptions, Status: TimelapseStatus },
  dual: { hint: { icon: Move, message: 'Drag the window', detail: 'Tap it to change its shape' } },
  reaction: {
    hint: { icon: Headphones, message: 'Headphones give the cleanest sound' },
    Options: ReactionOptions,
  },
  cinematic: { hint: { icon: Focus, message: 'Tap a subject to focus' }, Options: ApertureOptions },
};

/** The hints, options and status of the active mode, at the bottom of the picture. */
export function ModeControls(): ReactElement | null {
  const mode = useCameraMode();
  const phase = useRecorderPhase();
  const clip = useReactionClip();
  const isDriveSelected = useSetting('destination') === 'external';
  const { label, output, supportsDrive } = MODES[mode];
  const { hint, Options, Status } = MODE_INTERFACES[mode];
  const needsClip = output === 'reaction' && !clip;
  const isHintPending = useIsHintPending(hint && !needsClip ? mode : null);

  if (phase === 'recording' && Status) return <Status />;
  if (phase !== 'idle' || needsClip) return null;
  return (
    <>
      {hint && isHintPending && <StatusPill markColor="accent" {...hint} />}
      {isDriveSelected && !supportsDrive && (
        <StatusPill icon={Smartphone} message={`${label} saves to the phone, not the drive`} />
      )}
      {Options && <Options />}
    </>
  );
}
