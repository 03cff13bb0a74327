import {StyleSheet, View} from 'react-native';

import type {Attachment} from 'src/apis/generatedApi';
import IconButton from 'src/components/buttons/IconButton';
import Touchable from 'src/components/buttons/Touchable';
import Spinner from 'src/components/indicators/Spinner';
import Card from 'src/components/ui/Card';
import IconTile from 'src/components/ui/IconTile';
import Text from 'src/components/ui/Text';
import {formatFileSize, getAttachmentIcon} from 'src/helpers/attachments';
import {useAttachment} from 'src/hooks/reading/useAttachment';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

type AttachmentRowProps = {messageId: string; attachment: Attachment};

const AttachmentRow = ({messageId, attachment}: AttachmentRowProps) => {
  const {isDownloading, openAttachment, shareAttachment} = useAttachment(
    messageId,
    attachment,
  );
  const {fileName, mimeType, byteCount} = attachment;
  const fileSize = formatFileSize(byteCount);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Open ${fileName}, ${fileSize}`}
        disabled={isDownloading}
        style={styles.file}
        onPress={openAttachment}>
        <IconTile icon={getAttachmentIcon(mimeType)} tone="daily" size={40} />
        <View style={styles.text}>
          <Text
            variant="subjectStrong"
            numberOfLines={1}
            ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {isDownloading ? 'Downloading…' : fileSize}
          </Text>
        </View>
      </Touchable>
      <View style={styles.action}>
        {isDownloading ? (
          <Spinner />
        ) : (
          <IconButton
            icon="share-outline"
            size={22}
            label={`Share ${fileName}`}
            onPress={shareAttachment}
          />
        )}
      </View>
    </Card>
  );
};

export default AttachmentRow;

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1},
  action: {alignItems: 'center', width: MIN_TARGET_SIZE + spacing.sm},
});
