import Aperture from 'lucide-react-native/icons/aperture';
import type { ReactElement } from 'react';

import { useCameraState } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';

import { OptionBar, OptionDivider } from './option-bar';
import { OptionButton } from './option-button';

const F_NUMBERS = [2, 2.8, 4, 5.6, 8, 16];

export function ApertureOptions(): ReactElement | null {
  const { cameraSession } = useWorkflows();
  const range = useCameraState(({ format }) => format?.lens.apertureRange);
  const activeAperture = useCameraState(({ controls }) => controls.aperture);
  if (!range) return null;

  const apertures = F_NUMBERS.filter((fNumber) => fNumber >= range.min && fNumber <= range.max);
  return (
    <OptionBar label="Aperture">
      <OptionButton
        role="radio"
        icon={Aperture}
        label="Auto"
        accessibilityLabel="Auto aperture"
        isSelected={activeAperture === null}
        onPress={() => cameraSession.updateControls({ aperture: null })}
      />
      <OptionDivider />
      {apertures.map((aperture) => (
        <OptionButton
          key={aperture}
          role="radio"
          label={aperture === activeAperture ? `f/${aperture}` : String(aperture)}
          accessibilityLabel={`f/${aperture}`}
          isSelected={aperture === activeAperture}
          onPress={() => cameraSession.updateControls({ aperture })}
        />
      ))}
    </OptionBar>
  );
}
