import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from './control-text';
import { IconButton } from './icon-button';
import { spacing, TOUCH_TARGET_SIZE } from './theme';
import { useIsLandscape } from './use-is-landscape';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /**
   * `large` puts the title under the buttons, or beside the back button in landscape. `centered`
   * puts a small title between the buttons.
   */
  variant?: 'large' | 'centered';
  onBack: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'large',
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isCentered = variant === 'centered';
  const isTitleInline = isCentered || isLandscape;
  const inlineTitleVariant = isCentered ? 'heading' : 'subtitle';

  const titles = (
    <>
      <ControlText
        accessibilityRole="header"
        variant={isTitleInline ? inlineTitleVariant : 'title'}
        numberOfLines={1}
      >
        {title}
      </ControlText>
      {subtitle !== undefined && (
        <ControlText
          variant={isTitleInline ? 'caption' : 'callout'}
          color="textSecondary"
          numberOfLines={1}
        >
          {subtitle}
        </ControlText>
      )}
    </>
  );

  return (
    <View style={[styles.header, isLandscape && styles.landscapeHeader]}>
      <View style={styles.bar}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <View style={[styles.inlineTitles, isCentered && styles.centered]}>
          {isTitleInline && titles}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {!isTitleInline && <View style={styles.largeTitles}>{titles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  landscapeHeader: { paddingTop: spacing.md },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineTitles: { flex: 1 },
  centered: { alignItems: 'center' },
  actions: {
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  largeTitles: { gap: spacing.xs },
});
