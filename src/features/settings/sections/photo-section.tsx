import { type ReactElement, useMemo } from 'react';

import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import { resolveCaptureFormat } from '@/domain/capture-format/resolve-capture-format';
import { findPhotoUnavailableReason } from '@/domain/capture-format/unavailable-reasons';
import { describeUnavailableReason } from '@/domain/settings/format-labels';
import { useCameraState } from '@/features/camera/use-camera-state';
import { updateSettings } from '@/store/settings';
import { useAppStore } from '@/store/store-context';
import type { PhotoCapabilities, PhotoFileType } from '@capture-engine/contract';

import { SegmentedRow } from '../rows/segmented-row';
import { ToggleRow } from '../rows/toggle-row';
import { SettingsSection } from '../settings-section';
import { useLockReason } from '../use-lock-reason';

const FILE_TYPES: PhotoFileType[] = ['heif', 'jpeg'];

export function PhotoSection({ request }: { request: CaptureRequest }): ReactElement | null {
  const store = useAppStore();
  const lockReason = useLockReason();
  const isExposureManual = useCameraState(({ controls }) => controls.exposure !== null);
  const format = useMemo(() => resolveCaptureFormat({ ...request, mode: 'photo' }), [request]);
  const photo = format?.configuration.photo;
  if (!photo) return null;

  const getDisabledReason = (
    isSupported: (capabilities: PhotoCapabilities) => boolean,
  ): string | null => {
    const reason = findPhotoUnavailableReason(request, format.lens, isSupported);
    return reason ? describeUnavailableReason(reason, request, format.lens) : lockReason;
  };

  return (
    <SettingsSection title="Photo">
      <SegmentedRow
        title="Photo format"
        options={FILE_TYPES.map((fileType) => ({
          value: fileType,
          label: fileType.toUpperCase(),
          disabledReason: getDisabledReason(({ fileTypes }) => fileTypes.includes(fileType)),
        }))}
        value={photo.fileType}
        onChange={(photoFileType) => updateSettings(store, { photoFileType })}
      />
      <ToggleRow
        title="48 MP"
        note={isExposureManual ? 'Manual exposure limits photos to 12 MP' : null}
        requiresPro
        value={photo.isHighResolution}
        disabledReason={getDisabledReason(({ supportsHighResolution }) => supportsHighResolution)}
        onChange={(isHighResolutionPhoto) => updateSettings(store, { isHighResolutionPhoto })}
      />
      <ToggleRow
        title="RAW"
        note={photo.isRaw ? `Saved with a ${photo.fileType.toUpperCase()} copy` : null}
        requiresPro
        value={photo.isRaw}
        disabledReason={getDisabledReason(({ supportsRaw }) => supportsRaw)}
        onChange={(isRawPhoto) => updateSettings(store, { isRawPhoto })}
      />
    </SettingsSection>
  );
}
