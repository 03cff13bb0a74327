import {type ComponentPropsWithRef, useRef} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

/** About one screen in one scroll event. A fling reaches it only while the JavaScript thread lags. */
const MIN_JUMP_DISTANCE = 800;
/** FlashList uses the median of the last five velocities. */
const STATIONARY_EVENT_COUNT = 2;

/**
 * A FlashList scroll component that reports a stop after each jump, as in a drag
 * of the scroll bar. FlashList would otherwise extrapolate the jumps, and mount
 * every row up to the predicted offset.
 */
const ListScrollView = ({
  onScroll,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>) => {
  const offsetRef = useRef(0);

  const handleScroll: ScrollViewProps['onScroll'] = event => {
    const offset = event.nativeEvent.contentOffset.y;
    const isJump = Math.abs(offset - offsetRef.current) >= MIN_JUMP_DISTANCE;
    offsetRef.current = offset;

    onScroll?.(event);
    if (!isJump) return;
    for (let index = 0; index < STATIONARY_EVENT_COUNT; index += 1) {
      onScroll?.(event);
    }
  };

  return (
    <ScrollView
      // The default of Animated.ScrollView, which this component replaces.
      scrollEventThrottle={1}
      {...scrollViewProps}
      onScroll={handleScroll}
    />
  );
};

export default ListScrollView;
