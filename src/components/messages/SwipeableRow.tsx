import {type PropsWithChildren, useLayoutEffect, useState} from 'react';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {playThresholdHaptic} from 'src/helpers/haptics';
import {createThemedStyles} from 'src/theme';

import SwipeAction, {SWIPE_THRESHOLD} from './SwipeAction';

type SwipeableRowProps = PropsWithChildren<{
  messageId: string;
  enabled: boolean;
  onArchive: (messageId: string) => void;
  onMove: (messageId: string) => void;
}>;

const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DRIFT = 12;
const RETURN_ANIMATION = {duration: 180};
/** An archived row is normally gone before this delay ends. */
const ARCHIVE_RETURN_DELAY_MS = 300;

/** Must be the only child of its list cell, which the panels fill. */
const SwipeableRow = ({
  messageId,
  enabled,
  onArchive,
  onMove,
  children,
}: SwipeableRowProps) => {
  const styles = useStyles();
  // Most rows are never swiped, so their panels are never mounted.
  const [hasPanels, setHasPanels] = useState(false);
  const offset = useSharedValue(0);
  const isSwiping = useSharedValue(false);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  // FlashList recycles this component, and a swipe must not carry over to another message.
  useLayoutEffect(() => {
    isSwiping.set(false);
    offset.set(0);
  }, [messageId, isSwiping, offset]);

  const gesture = usePanGesture({
    testID: `swipe-${messageId}`,
    enabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
    onBegin: () => {
      isSwiping.set(true);
    },
    onActivate: () => {
      scheduleOnRN(setHasPanels, true);
    },
    onUpdate: ({translationX}) => {
      if (!isSwiping.get()) return;
      if (
        Math.abs(translationX) >= SWIPE_THRESHOLD &&
        Math.abs(offset.get()) < SWIPE_THRESHOLD
      ) {
        scheduleOnRN(playThresholdHaptic);
      }
      offset.set(translationX);
    },
    onDeactivate: ({translationX, canceled}) => {
      const distance = isSwiping.get() && !canceled ? translationX : 0;
      if (distance >= SWIPE_THRESHOLD) {
        scheduleOnRN(onArchive, messageId);
      } else if (distance <= -SWIPE_THRESHOLD) {
        scheduleOnRN(onMove, messageId);
      }
      const delayMs = distance >= SWIPE_THRESHOLD ? ARCHIVE_RETURN_DELAY_MS : 0;
      offset.set(withDelay(delayMs, withTiming(0, RETURN_ANIMATION)));
    },
  });

  return (
    <>
      {hasPanels && <SwipeAction action="archive" rowOffset={offset} />}
      {hasPanels && <SwipeAction action="move" rowOffset={offset} />}
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
};

export default SwipeableRow;

const useStyles = createThemedStyles(({colors}) => ({
  row: {backgroundColor: colors.background},
}));
