import type {
  CameraSessionState,
  CameraSessionStore,
} from '../camera-session/camera-session-state';
import type { Notices } from '../notices/notices';

function isResolutionLimited({ format, controls }: CameraSessionState): boolean {
  return controls.exposure !== null && format?.configuration.photo?.isHighResolution === true;
}

/** The camera keeps a manual exposure only at its standard resolution, so the user is told. */
export function reportResolutionLimit(sessionState: CameraSessionStore, notices: Notices): void {
  sessionState.subscribe((current, previous) => {
    if (!isResolutionLimited(current) || isResolutionLimited(previous)) return;
    notices.showNotice({
      tone: 'info',
      message: 'Manual exposure limits photos to 12 MP',
    });
  });
}
