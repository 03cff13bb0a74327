import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {BackHandler} from 'react-native';

import type {Message} from 'src/apis/generatedApi';
import {playSelectionHaptic} from 'src/helpers/haptics';
import {listIds} from 'src/helpers/messages';

const NO_IDS: ReadonlySet<string> = new Set();

/** A selection among `messages`. It ends on Android's back button and when the screen loses focus. */
export const useSelection = (messages: Message[]) => {
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  // A refresh can remove a selected message, which must then not be acted on.
  const selectedMessages = useMemo(
    () =>
      selectedIds.size === 0
        ? []
        : messages.filter(message => selectedIds.has(message.id)),
    [messages, selectedIds],
  );
  const isSelecting = selectedMessages.length > 0;

  const clearSelection = useCallback(() => setSelectedIds(NO_IDS), []);

  const toggleSelection = useCallback(({id}: Message) => {
    playSelectionHaptic();
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      return nextIds.delete(id) ? nextIds : nextIds.add(id);
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          clearSelection();
          return true;
        },
      );
      return () => {
        subscription.remove();
        clearSelection();
      };
    }, [isSelecting, clearSelection]),
  );

  return {
    isSelecting,
    selectedIds,
    selectedMessages,
    toggleSelection,
    clearSelection,
    selectAll: () => setSelectedIds(new Set(listIds(messages))),
  };
};

export type Selection = ReturnType<typeof useSelection>;
