import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MailAddress, MessageContent} from 'src/apis/generatedApi';
import Touchable from 'src/components/buttons/Touchable';
import Avatar from 'src/components/ui/Avatar';
import Icon from 'src/components/ui/Icon';
import Text from 'src/components/ui/Text';
import {getSenderName} from 'src/helpers/messages';
import {useRecipientSummary} from 'src/hooks/reading/useRecipientSummary';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {spacing} from 'src/theme';

import HeaderDetails from './HeaderDetails';

type SenderHeaderProps = {
  from: MailAddress;
  receivedAt: string;
  content: MessageContent | undefined;
};

const SenderHeader = ({from, receivedAt, content}: SenderHeaderProps) => {
  const {formatRowTime} = useTimeFormat();
  const recipientSummary = useRecipientSummary(content);
  const [showsDetails, setShowsDetails] = useState(false);

  return (
    <View style={styles.header}>
      <Touchable
        aria-expanded={showsDetails}
        accessibilityHint="Shows the addresses and the date"
        style={styles.summary}
        onPress={() => setShowsDetails(!showsDetails)}>
        <Avatar name={from.name} address={from.address} />
        <View style={styles.names}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {getSenderName({fromName: from.name, fromAddress: from.address})}
          </Text>
          <View style={styles.recipients}>
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.recipientText}>
              {recipientSummary ?? from.address}
            </Text>
            <Icon
              name={showsDetails ? 'chevron-up' : 'chevron-down'}
              size={14}
              color="textSecondary"
            />
          </View>
        </View>
        <Text variant="caption" color="textSecondary">
          {formatRowTime(receivedAt)}
        </Text>
      </Touchable>
      {showsDetails && (
        <HeaderDetails
          from={from}
          to={content?.to}
          cc={content?.cc}
          receivedAt={receivedAt}
        />
      )}
    </View>
  );
};

export default SenderHeader;

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingVertical: spacing.lg},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
  recipients: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  recipientText: {flexShrink: 1},
});
