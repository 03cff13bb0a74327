import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Message} from 'src/apis/generatedApi';
import {getLocationTag, getRuleTag} from 'src/components/messages/messageTags';
import Tag from 'src/components/ui/Tag';
import Text from 'src/components/ui/Text';
import {getSubject} from 'src/helpers/messages';
import {spacing} from 'src/theme';

type MessageTitleProps = {message: Message};

const MessageTitle = ({message}: MessageTitleProps) => {
  const {label, tone} = getLocationTag(message);
  const ruleTag = getRuleTag(message);

  return (
    <View style={styles.title}>
      <Text role="heading" variant="headline" selectable>
        {getSubject(message)}
      </Text>
      <Tag
        label={ruleTag ? `${label} · ${ruleTag.label}` : label}
        tone={tone}
      />
    </View>
  );
};

export default memo(MessageTitle);

const styles = StyleSheet.create({
  title: {alignItems: 'flex-start', gap: spacing.sm, paddingBottom: spacing.md},
});
