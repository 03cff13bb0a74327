import {View} from 'react-native';

import Icon from 'src/components/ui/Icon';
import Text from 'src/components/ui/Text';
import type {DraftOriginal} from 'src/helpers/drafts';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {createThemedStyles, spacing} from 'src/theme';

type OriginalPreviewProps = {original: DraftOriginal};

const OriginalPreview = ({
  original: {mode, senderName, receivedAt, excerpt, attachmentNames},
}: OriginalPreviewProps) => {
  const styles = useStyles();
  const dateText = useTimeFormat().formatDateAndTime(receivedAt);

  return (
    <View style={styles.quote}>
      <Text variant="secondary" color="textSecondary">
        {mode === 'forward'
          ? `Forwarded from ${senderName}, ${dateText}:`
          : `On ${dateText}, ${senderName} wrote:`}
      </Text>
      {attachmentNames.map((fileName, index) => (
        <View key={index} style={styles.attachment}>
          <Icon name="attach" size={18} />
          <Text
            variant="secondaryStrong"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}>
            {fileName}
          </Text>
        </View>
      ))}
      {excerpt ? (
        <Text variant="secondary" color="textSecondary">
          {excerpt}
        </Text>
      ) : null}
    </View>
  );
};

export default OriginalPreview;

const useStyles = createThemedStyles(({colors}) => ({
  quote: {
    gap: spacing.md,
    paddingStart: spacing.md,
    borderStartWidth: 3,
    borderColor: colors.separator,
  },
  attachment: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  fileName: {flexShrink: 1},
}));
