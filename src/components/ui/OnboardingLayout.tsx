import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, useIsShortWindow} from 'src/theme';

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
}: OnboardingLayoutProps) => {
  const isShortWindow = useIsShortWindow();

  return (
    <Screen
      scrollable
      padded
      background={background}
      header={header}
      footer={footer}>
      <View
        style={[
          styles.content,
          isShortWindow && styles.compact,
          artwork ? styles.centered : undefined,
        ]}>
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
};

export default OnboardingLayout;

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.xl},
  compact: {gap: spacing.lg},
  centered: {justifyContent: 'center', paddingTop: spacing.sm},
  artwork: {alignItems: 'center'},
  titles: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  body: {gap: spacing.md},
});
