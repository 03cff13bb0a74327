import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useState,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToastInset} from 'src/contexts/ToastProvider';
import {spacing, useTheme} from 'src/theme';

export type ScreenBackground = 'lilac' | 'periwinkle' | 'cream';

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** Pinned above the home indicator, or above the keyboard while it is open. */
  footer?: ReactNode;
  /** When false, `children` extend to the bottom edge and handle their own scrolling. */
  scrollable?: boolean;
  padded?: boolean;
  background?: ScreenBackground;
  hasTabBar?: boolean;
}>;

const Screen = ({
  header,
  footer,
  scrollable = false,
  padded = false,
  background,
  hasTabBar = false,
  children,
}: ScreenProps) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isContentClipped =
    !scrollable || contentHeight - viewportHeight > spacing.lg;
  const bottomInset = hasTabBar ? tabBarHeight : insets.bottom;

  useToastInset(footer ? footerHeight : bottomInset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already reserves.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: colors[background ?? 'background'],
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header}
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[
            styles.scrollContent,
            padded && styles.padded,
            {paddingBottom: spacing.lg + (footer ? 0 : bottomInset)},
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, padded && styles.padded]}>{children}</View>
      )}
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            isContentClipped && {borderColor: colors.pressedOverlay},
            {paddingBottom: Math.max(bottomInset + spacing.sm, spacing.lg)},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollContent: {flexGrow: 1},
  padded: {paddingHorizontal: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
});
