import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { ControlText } from './control-text';
import { FeatureList, type FeatureListItem } from './feature-list';
import { Illustration } from './illustration';
import { spacing, TOUCH_TARGET_SIZE } from './theme';
import { useIsLandscape } from './use-is-landscape';

interface HeroLayoutProps {
  title: string;
  text: string;
  features: readonly FeatureListItem[];
  /** Narrows the illustration so that it clears a sheet's close button. */
  isInSheet?: boolean;
  /** The actions, which stay visible while the text scrolls. */
  children: ReactNode;
}

/** A headline, a feature list and actions, with the illustration in the remaining space. */
export function HeroLayout({
  title,
  text,
  features,
  isInSheet = false,
  children,
}: HeroLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();

  const illustrationStyle = [styles.illustration, isInSheet && styles.sheetIllustration];
  const description = (
    <View>
      <ControlText accessibilityRole="header" variant="title">
        {title}
      </ControlText>
      <AppText color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <FeatureList items={features} />
    </View>
  );

  if (isLandscape) {
    return (
      <View style={styles.columns}>
        <View style={styles.descriptionColumn}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
            {description}
          </ScrollView>
        </View>
        <View style={styles.actionColumn}>
          <Illustration style={illustrationStyle} />
          {children}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <Illustration style={[illustrationStyle, styles.portraitIllustration]} />
        {description}
      </ScrollView>
      <View style={styles.footer}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  illustration: { flexGrow: 1, maxHeight: 288 },
  sheetIllustration: { maxHeight: 240, marginHorizontal: TOUCH_TARGET_SIZE },
  portraitIllustration: { minHeight: 72, marginBottom: spacing.xl },
  text: { marginTop: spacing.sm, marginBottom: spacing.lg + spacing.xs },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  columns: { flex: 1, flexDirection: 'row-reverse' },
  descriptionColumn: { flex: 4 },
  actionColumn: {
    flex: 3,
    justifyContent: 'center',
    gap: spacing.lg,
    marginLeft: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
});
