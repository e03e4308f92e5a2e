import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { FeatureList, type FeatureListItem } from './feature-list';
import { Illustration } from './illustration';
import { MAX_CONTROL_FONT_SCALE, spacing } from './theme';
import { useIsLandscape } from './use-is-landscape';

interface HeroLayoutProps {
  title: string;
  text: string;
  features: readonly FeatureListItem[];
  /** The actions, which stay visible while the text scrolls. */
  children: ReactNode;
}

/** The illustration, a headline, a feature list and actions. The illustration takes the spare height. */
export function HeroLayout({ title, text, features, children }: HeroLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();

  const description = (
    <View>
      <AppText
        accessibilityRole="header"
        variant="title"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {title}
      </AppText>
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
          <Illustration style={styles.illustration} />
          {children}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <Illustration style={[styles.illustration, styles.portraitIllustration]} />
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
  portraitIllustration: { minHeight: 88, marginBottom: spacing.xl },
  text: { marginTop: spacing.sm, marginBottom: spacing.lg + spacing.xs },
  footer: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  columns: { flex: 1, flexDirection: 'row-reverse' },
  descriptionColumn: { flex: 6 },
  actionColumn: {
    flex: 5,
    justifyContent: 'center',
    gap: spacing.lg,
    marginLeft: spacing.xl,
    marginRight: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
});
