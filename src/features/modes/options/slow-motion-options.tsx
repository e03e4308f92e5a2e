import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useMemo } from 'react';

import { listFormatGroups } from '@/domain/capture-format/format-groups';
import { useCameraState } from '@/features/camera/use-camera-state';
import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';

import { OptionBar, OptionDivider } from './option-bar';
import { OptionButton } from './option-button';

const FRAME_RATES = [120, 240] as const;

/** Returns the slow-motion rates of the active lens. */
function useFrameRates(): (120 | 240)[] {
  const capabilities = useCameraState((state) => state.capabilities);
  const lens = useCameraState(({ format }) => format?.lens);
  return useMemo(() => {
    const groups = capabilities && lens ? listFormatGroups('slowmo', capabilities, lens) : [];
    return FRAME_RATES.filter((rate) => groups.some(({ frameRates }) => frameRates.includes(rate)));
  }, [capabilities, lens]);
}

export function SlowMotionOptions(): ReactElement {
  const store = useAppStore();
  const frameRates = useFrameRates();
  const activeFps = useCameraState(({ format }) => format?.configuration.fps);
  const hasSound = useSetting('slowmoAudio') === 'slowed';

  return (
    <OptionBar label="Slow motion">
      {frameRates.map((slowmoFps) => (
        <OptionButton
          key={slowmoFps}
          role="radio"
          label={`${slowmoFps} fps`}
          isSelected={slowmoFps === activeFps}
          onPress={() => updateSettings(store, { slowmoFps })}
        />
      ))}
      <OptionDivider />
      <OptionButton
        role="switch"
        label={hasSound ? 'Slowed' : 'Silent'}
        accessibilityLabel="Slowed sound"
        icon={hasSound ? Volume2 : VolumeX}
        isSelected={hasSound}
        onPress={() => updateSettings(store, { slowmoAudio: hasSound ? 'off' : 'slowed' })}
      />
    </OptionBar>
  );
}
