import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Chip from 'src/components/input/Chip';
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
        <Chip
          icon="people"
          label="Reply all"
          onPress={() => openCompose('replyAll')}
        />
      )}
      <Chip
        icon="arrow-redo"
        label="Forward"
        onPress={() => openCompose('forward')}
      />
    </View>
  );
};

export default ResponseButtons;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
