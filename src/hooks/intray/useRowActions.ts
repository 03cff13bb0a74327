import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useMemo} from 'react';
import {LayoutAnimation} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {preloadStoredBody} from 'src/apis/readingApi';
import {useMessageActions} from 'src/hooks/messages/useMessageActions';
import {useMoveSheet} from 'src/hooks/messages/useMoveSheet';
import {useOpenMessage} from 'src/hooks/messages/useOpenMessage';
import {useAppDispatch} from 'src/redux/hooks';

const REMOVAL_ANIMATION = LayoutAnimation.create(
  180,
  'easeInEaseOut',
  'opacity',
);

/** Returns row callbacks whose identity is stable, so that they re-render no row. */
export const useRowActions = <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
) => {
  const dispatch = useAppDispatch();
  const openMessage = useOpenMessage();
  const {archiveMessages} = useMessageActions();
  const {openMoveSheet} = useMoveSheet();
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const animateRemoval = () => {
      if (isMotionReduced) return;
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(REMOVAL_ANIMATION);
    };

    return {
      onPreload: (messageId: string) =>
        void dispatch(preloadStoredBody(messageId)),
      onOpen: openMessage,
      onMove: (messageId: string) => openMoveSheet([messageId], animateRemoval),
      onArchive: (messageId: string) => {
        animateRemoval();
        archiveMessages([messageId]);
      },
    };
  }, [
    dispatch,
    listRef,
    isMotionReduced,
    openMessage,
    archiveMessages,
    openMoveSheet,
  ]);
};
