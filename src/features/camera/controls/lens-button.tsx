import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { AppText } from '@/ui/app-text';
import { colors, radii } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Lens } from '@capture-engine/contract';

import { formatMagnification } from './format-magnification';
import { useCameraState } from '../use-camera-state';
import { useToggleZoom } from '../use-toggle-zoom';

interface LensButtonProps {
  lens: Lens;
  isSelected: boolean;
}

/** Selects `lens`. Once selected, it shows the zoom and toggles it. */
export function LensButton({ lens, isSelected }: LensButtonProps): ReactElement {
  const { haptics } = useServices();
  const { cameraSession } = useWorkflows();
  const toggleZoom = useToggleZoom();
  const zoomFactor = useCameraState(({ controls }) => (isSelected ? controls.zoomFactor : 1));
  const magnification = formatMagnification(lens.magnification * zoomFactor);
  const zoomHint = zoomFactor > 1 ? 'Resets the zoom' : 'Zooms in';

  function handlePress(): void {
    haptics.playHaptic('tick');
    if (isSelected) toggleZoom();
    else cameraSession.selectLens(lens);
  }

  return (
    <Touchable
      aria-label={`${formatMagnification(lens.magnification)}× lens`}
      aria-selected={isSelected}
      accessibilityHint={isSelected ? zoomHint : undefined}
      onPress={handlePress}
      style={styles.centered}
    >
      <View style={[styles.centered, isSelected && styles.selected]}>
        <AppText
          variant="lensLabel"
          color={isSelected ? 'accent' : 'text'}
          allowFontScaling={false}
        >
          {isSelected ? `${magnification}×` : magnification}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  selected: { width: 38, height: 38, borderRadius: radii.full, backgroundColor: colors.highlight },
});
