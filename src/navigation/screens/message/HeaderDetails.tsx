import {StyleSheet, View} from 'react-native';

import type {MailAddress} from 'src/apis/generatedApi';
import Card from 'src/components/ui/Card';
import Text from 'src/components/ui/Text';
import {formatAddress} from 'src/helpers/recipients';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {spacing} from 'src/theme';

type HeaderDetailsProps = {
  from: MailAddress;
  to?: MailAddress[];
  cc?: MailAddress[];
  receivedAt: string;
};

const HeaderDetails = ({
  from,
  to = [],
  cc = [],
  receivedAt,
}: HeaderDetailsProps) => {
  const {formatDateAndTime} = useTimeFormat();
  const headers = [
    {label: 'From', value: formatAddress(from)},
    {label: 'To', value: to.map(formatAddress).join('\n')},
    {label: 'Cc', value: cc.map(formatAddress).join('\n')},
    {label: 'Date', value: formatDateAndTime(receivedAt)},
  ].filter(({value}) => value !== '');

  return (
    <Card variant="filled" style={styles.card}>
      {headers.map(({label, value}) => (
        <View key={label} style={styles.row}>
          <Text variant="secondary" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="secondary" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
};

export default HeaderDetails;

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md},
  label: {minWidth: 36},
  value: {flex: 1},
});
