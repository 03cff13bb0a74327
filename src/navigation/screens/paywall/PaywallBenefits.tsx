import {StyleSheet, View} from 'react-native';

import {useGetInsightsTotalQuery} from 'src/apis/insightsApi';
import Icon from 'src/components/ui/Icon';
import ListRow from 'src/components/ui/ListRow';
import {formatCount} from 'src/helpers/counts';
import {type IconName, spacing} from 'src/theme';

type Benefit = {icon: IconName; title: string; subtitle: string};

const listBenefits = (avoidedCount: number): Benefit[] => [
  {
    icon: 'notifications-off-outline',
    ...(avoidedCount > 0
      ? {
          title: `${formatCount(avoidedCount, 'interruption')} avoided`,
          subtitle: 'Since you turned on your rules',
        }
      : {
          title: 'Fewer interruptions',
          subtitle: 'Only urgent mail notifies you',
        }),
  },
  {
    icon: 'moon-outline',
    title: 'Sorts while your phone is off',
    subtitle: 'Urgent mail still reaches you at once',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Stop whenever you like',
    subtitle: 'Waiting mail always comes back',
  },
];

const PaywallBenefits = () => {
  const {data: total} = useGetInsightsTotalQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <View style={styles.benefits}>
      {listBenefits(total?.avoidedCount ?? 0).map(({icon, title, subtitle}) => (
        <ListRow
          key={icon}
          leading={<Icon name={icon} size={28} color="accent" />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </View>
  );
};

export default PaywallBenefits;

const styles = StyleSheet.create({
  benefits: {marginBottom: -spacing.sm, paddingHorizontal: spacing.md},
});
