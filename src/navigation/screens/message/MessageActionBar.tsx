import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Message} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import {useMessageActions} from 'src/hooks/messages/useMessageActions';
import {useMoveSheet} from 'src/hooks/messages/useMoveSheet';
import {spacing} from 'src/theme';

type MessageActionBarProps = {message: Message};

const MessageActionBar = ({message: {id, archived}}: MessageActionBarProps) => {
  const navigation = useNavigation();
  const {archiveMessages} = useMessageActions();
  const {openMoveSheet} = useMoveSheet();

  const archiveMessage = () => {
    archiveMessages([id]);
    navigation.goBack();
  };

  return (
    <View style={styles.bar}>
      <Button
        label="Reply"
        icon="arrow-undo"
        style={styles.primary}
        onPress={() =>
          navigation.navigate('Compose', {mode: 'reply', messageId: id})
        }
      />
      <Button
        label="Archive"
        variant="secondary"
        disabled={archived}
        style={styles.secondary}
        onPress={archiveMessage}
      />
      <Button
        label="Move"
        variant="secondary"
        style={styles.secondary}
        onPress={() => openMoveSheet([id], () => navigation.goBack())}
      />
    </View>
  );
};

export default memo(MessageActionBar);

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  primary: {flexGrow: 3},
  secondary: {flexGrow: 1, minWidth: 92},
});
