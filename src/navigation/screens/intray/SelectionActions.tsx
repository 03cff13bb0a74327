import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import {listIds} from 'src/helpers/messages';
import type {Selection} from 'src/hooks/intray/useSelection';
import {useMessageActions} from 'src/hooks/messages/useMessageActions';
import {useMoveSheet} from 'src/hooks/messages/useMoveSheet';
import {spacing} from 'src/theme';

type SelectionActionsProps = {
  selection: Selection;
};

const SelectionActions = ({
  selection: {selectedMessages, clearSelection},
}: SelectionActionsProps) => {
  const {archiveMessages, setMessagesUnread} = useMessageActions();
  const {openMoveSheet} = useMoveSheet();
  const messageIds = listIds(selectedMessages);
  const hasUnread = selectedMessages.some(message => message.unread);

  const archiveSelection = () => {
    archiveMessages(messageIds);
    clearSelection();
  };

  const toggleUnread = () => {
    setMessagesUnread(messageIds, !hasUnread);
    clearSelection();
  };

  return (
    <View style={styles.actions}>
      <Button
        label="Archive"
        small
        onPress={archiveSelection}
        style={styles.action}
      />
      <Button
        label="Move"
        variant="secondary"
        small
        onPress={() => openMoveSheet(messageIds, clearSelection)}
        style={styles.action}
      />
      <Button
        label={hasUnread ? 'Mark read' : 'Mark unread'}
        variant="secondary"
        small
        onPress={toggleUnread}
        style={styles.action}
      />
    </View>
  );
};

export default SelectionActions;

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
