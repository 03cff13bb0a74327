import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from 'src/theme';

import Screen, {type ScreenBackground} from './Screen';
import Text from './Text';

type OnboardingLayoutProps = PropsWithChildren<{
  background: ScreenBackground;
  title: string;
  subtitle?: string;
  header?: ReactNode;
  artwork?: ReactNode;
  footer: ReactNode;
}>;

const OnboardingLayout = ({
  background,
  title,
  subtitle,
  header,
  artwork,
  footer,
  children,
}: OnboardingLayoutProps) => (
  <Screen
    scrollable
    padded
    background={background}
    header={header}
    footer={footer}>
    <View style={[styles.content, artwork ? styles.centered : undefined]}>
      {artwork ? <View style={styles.artwork}>{artwork}</View> : null}
      <View style={styles.titles}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        {subtitle ? (
          <Text color="textSecondary" centered>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.body}>{children}</View> : null}
    </View>
  </Screen>
);

export default OnboardingLayout;

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.xl, paddingTop: spacing.sm},
  centered: {justifyContent: 'center'},
  artwork: {alignItems: 'center'},
  titles: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  body: {gap: spacing.md},
});
