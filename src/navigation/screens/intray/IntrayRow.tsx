import {memo} from 'react';
import type {AccessibilityActionEvent} from 'react-native';

import type {Message} from 'src/apis/generatedApi';
import MessageRow from 'src/components/messages/MessageRow';
import SwipeableRow from 'src/components/messages/SwipeableRow';

type IntrayRowProps = {
  message: Message;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
  onPreload: (messageId: string) => void;
  onOpen: (message: Message) => void;
  onToggle: (message: Message) => void;
  onArchive: (messageId: string) => void;
  onMove: (messageId: string) => void;
};

const ACCESSIBILITY_ACTIONS = [
  {name: 'archive', label: 'Archive'},
  {name: 'move', label: 'Move'},
  {name: 'select', label: 'Select'},
];

const IntrayRow = ({
  message,
  selected,
  onPreload,
  onOpen,
  onToggle,
  onArchive,
  onMove,
}: IntrayRowProps) => {
  const isSelecting = selected !== undefined;

  const performAction = ({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent) => {
    if (actionName === 'archive') onArchive(message.id);
    if (actionName === 'move') onMove(message.id);
    if (actionName === 'select') onToggle(message);
  };

  return (
    <SwipeableRow
      messageId={message.id}
      enabled={!isSelecting}
      onArchive={onArchive}
      onMove={onMove}>
      <MessageRow
        message={message}
        selected={selected}
        accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={performAction}
        onPress={isSelecting ? onToggle : onOpen}
        onPressIn={() => onPreload(message.id)}
        onLongPress={onToggle}
      />
    </SwipeableRow>
  );
};

export default memo(IntrayRow);
