import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from './theme';

/** Whether the user has turned on the glass look. */
export const GlassContext = createContext(false);

/** No `aria-*` props: `View` translates them for the platform, and `GlassView` does not. */
type ScrimProps = Pick<ViewProps, 'children' | 'style' | 'testID'>;

/** The surface of anything that lies over the picture. */
export function Scrim({ style, ...viewProps }: ScrimProps): ReactElement {
  const isGlassEnabled = use(GlassContext);

  if (!isGlassEnabled) return <View {...viewProps} style={[styles.shape, styles.fill, style]} />;
  if (isGlassEffectAPIAvailable()) {
    return (
      <GlassView
        {...viewProps}
        colorScheme="dark"
        tintColor={colors.glassTint}
        style={[styles.shape, style]}
      />
    );
  }
  return (
    <BlurView
      {...viewProps}
      // Lighter tints leave text under a contrast of 4.5 over a white picture.
      tint="systemChromeMaterialDark"
      intensity={90}
      style={[styles.shape, styles.blurred, style]}
    />
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.overlay },
  fill: { backgroundColor: colors.scrim },
  // The bright edge marks the glass look where nothing is blurred. An outline takes no space.
  blurred: {
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -1,
    outlineColor: colors.glassEdge,
  },
});
