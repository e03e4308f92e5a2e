import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { Icon, type IconComponent } from '@/ui/icon';
import { colors, radii } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface PanelButtonProps {
  /** Read by screen readers. */
  label: string;
  /** An icon or a short value. */
  content: IconComponent | string;
  isExpanded?: boolean;
  onPress: () => void;
}

/** A round button as tall as the track of a `SegmentedControl`. */
export function PanelButton({
  label,
  content,
  isExpanded,
  onPress,
}: PanelButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.centered}
    >
      <View style={[styles.centered, styles.circle]}>
        {typeof content === 'string' ? (
          <AppText variant="chip" allowFontScaling={false}>
            {content}
          </AppText>
        ) : (
          <Icon icon={content} size={17} color={isExpanded ? 'accent' : 'text'} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 38, height: 34, borderRadius: radii.full, backgroundColor: colors.outline },
});
