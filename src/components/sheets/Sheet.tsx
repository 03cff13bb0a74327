import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {type ComponentRef, type ReactNode, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Text from 'src/components/ui/Text';
import {spacing} from 'src/theme';

import SheetBackdrop from './SheetBackdrop';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';

export type SheetOptions = {
  title: string;
  subtitle?: string;
  content: ReactNode;
};

type SheetProps = SheetOptions & {
  isOpen: boolean;
  onCloseRequest: () => void;
  onClosed: () => void;
};

const ANIMATION_CONFIG = {duration: 220, easing: Easing.out(Easing.cubic)};

const Sheet = ({
  title,
  subtitle,
  content,
  isOpen,
  onCloseRequest,
  onClosed,
}: SheetProps) => {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ComponentRef<typeof BottomSheet>>(null);

  useEffect(() => {
    if (isOpen) return undefined;
    sheetRef.current?.close();
    // BottomSheet ignores close() until it has been measured, and then never calls onClose.
    const timer = setTimeout(onClosed, ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isOpen, onClosed]);

  return (
    <View
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}>
      <BottomSheet
        ref={sheetRef}
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top + spacing.xxl}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClosed}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onCloseRequest}
            style={[
              styles.content,
              {paddingBottom: insets.bottom + spacing.lg},
            ]}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="secondary"
                  color="textSecondary"
                  numberOfLines={3}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  open: {pointerEvents: 'box-none'},
  closing: {pointerEvents: 'none'},
  content: {paddingHorizontal: spacing.xl},
  titles: {paddingTop: spacing.xs, paddingBottom: spacing.md},
});
