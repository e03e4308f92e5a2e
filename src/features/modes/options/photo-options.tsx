import type { ReactElement } from 'react';

import { useCameraState } from '@/features/camera/use-camera-state';
import { updateSettings } from '@/store/settings';
import { useAppStore } from '@/store/store-context';

import { OptionBar, OptionDivider } from './option-bar';
import { OptionButton } from './option-button';
import { ProOptionsBadge } from './pro-options-badge';

export function PhotoOptions(): ReactElement | null {
  const store = useAppStore();
  const format = useCameraState((state) => state.format);
  const photo = format?.configuration.photo;
  if (!photo) return null;

  const { fileTypes, supportsHighResolution, supportsRaw } = format.lens.photo;
  return (
    <OptionBar label="Photo format">
      {fileTypes.map((photoFileType) => (
        <OptionButton
          key={photoFileType}
          role="radio"
          label={photoFileType.toUpperCase()}
          isSelected={photoFileType === photo.fileType}
          onPress={() => updateSettings(store, { photoFileType })}
        />
      ))}
      {(supportsHighResolution || supportsRaw) && (
        <>
          <OptionDivider />
          <ProOptionsBadge />
        </>
      )}
      {supportsHighResolution && (
        <OptionButton
          role="switch"
          label="48 MP"
          requiresPro
          isSelected={photo.isHighResolution}
          onPress={() => updateSettings(store, { isHighResolutionPhoto: !photo.isHighResolution })}
        />
      )}
      {supportsRaw && (
        <OptionButton
          role="switch"
          label="RAW"
          requiresPro
          isSelected={photo.isRaw}
          onPress={() => updateSettings(store, { isRawPhoto: !photo.isRaw })}
        />
      )}
    </OptionBar>
  );
}
