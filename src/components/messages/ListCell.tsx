import {type ComponentProps, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * A FlashList cell that sends each layout event to its current handler. The
 * handler of an earlier render throws if the list has since become shorter
 * than its index: https://github.com/Shopify/flash-list/issues/2291
 */
const ListCell = ({onLayout, ...viewProps}: ComponentProps<typeof View>) => {
  const handlerRef = useRef(onLayout);

  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);

  // Not collapsable, so that a row and its swipe panels fade out as one view.
  return (
    <View
      {...viewProps}
      collapsable={false}
      onLayout={event => handlerRef.current?.(event)}
    />
  );
};

export default ListCell;
