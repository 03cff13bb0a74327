import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import type {ResponseMode} from 'src/helpers/drafts';
import {spacing} from 'src/theme';

type ResponseButtonsProps = {messageId: string; canReplyAll: boolean};

const ResponseButtons = ({messageId, canReplyAll}: ResponseButtonsProps) => {
  const navigation = useNavigation();
  const openCompose = (mode: ResponseMode) =>
    navigation.navigate('Compose', {mode, messageId});

  return (
    <View style={styles.row}>
      {canReplyAll && (
        <Button
          small
          variant="text"
          icon="people-outline"
          label="Reply all"
          onPress={() => openCompose('replyAll')}
        />
      )}
      <Button
        small
        variant="text"
        icon="arrow-redo-outline"
        label="Forward"
        onPress={() => openCompose('forward')}
      />
    </View>
  );
};

export default ResponseButtons;

const styles = StyleSheet.create({
  // The negative margin aligns the buttons' icons with the gutter.
  row: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.lg},
});
