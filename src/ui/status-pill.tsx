import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from './control-text';
import { Icon, type IconComponent } from './icon';
import { Scrim } from './scrim';
import { type ColorName, colors, radii, spacing } from './theme';

interface StatusPillProps {
  message: string;
  /** What to do next; follows `message`. */
  detail?: string;
  /** Replaces the dot before `message`. */
  icon?: IconComponent;
  /** The color of the dot or icon. */
  markColor?: ColorName;
}

/** One line of status over the picture. Touches pass through it. */
export function StatusPill({
  message,
  detail,
  icon,
  markColor = 'text',
}: StatusPillProps): ReactElement {
  return (
    <Scrim style={styles.pill}>
      {icon ? (
        <Icon icon={icon} size={16} color={markColor} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[markColor] }]} />
      )}
      <View accessible style={styles.texts}>
        <ControlText variant="chip">{message}</ControlText>
        {detail !== undefined && (
          <ControlText variant="caption" color="textOnScrim">
            {detail}
          </ControlText>
        )}
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: radii.full },
  texts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
