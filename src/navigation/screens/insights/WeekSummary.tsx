import {StyleSheet, View} from 'react-native';

import type {WeekInsights} from 'src/apis/generatedApi';
import Banner from 'src/components/ui/Banner';
import SectionHeader from 'src/components/ui/SectionHeader';
import Tag from 'src/components/ui/Tag';
import Text from 'src/components/ui/Text';
import {formatCount, formatNumber} from 'src/helpers/counts';
import {INTRAYS, INTRAY_NAMES, spacing} from 'src/theme';

import SenderInsightRow from './SenderInsightRow';
import WeekChart from './WeekChart';

type WeekSummaryProps = {
  week: WeekInsights;
};

const SENDER_SECTIONS = [
  {
    key: 'unopenedSenders',
    title: 'Notified you, never opened',
    targetIntray: 'daily',
  },
  {
    key: 'earlyOpenedSenders',
    title: 'Opened before their release',
    targetIntray: 'now',
  },
] as const;

const WeekSummary = ({week}: WeekSummaryProps) => {
  const sections = SENDER_SECTIONS.filter(({key}) => week[key].length > 0);

  return (
    <View style={styles.summary}>
      <View accessible>
        <Text variant="display">{formatNumber(week.avoidedCount)}</Text>
        <Text color="textSecondary">
          {week.avoidedCount === 1 ? 'interruption' : 'interruptions'} avoided,
          out of {formatCount(week.messageCount, 'email')}
        </Text>
      </View>
      <WeekChart days={week.days} />
      <View style={styles.legend}>
        {INTRAYS.map(intray => (
          <Tag
            key={intray}
            tone={intray}
            label={`${INTRAY_NAMES[intray]} ${formatNumber(week.totals[intray])}`}
          />
        ))}
      </View>
      <View>
        {sections.map(({key, title, targetIntray}) => (
          <View key={key}>
            <SectionHeader title={title} />
            {week[key].map(sender => (
              <SenderInsightRow
                key={sender.fromAddress}
                sender={sender}
                targetIntray={targetIntray}
              />
            ))}
          </View>
        ))}
        {sections.length === 0 && (
          <Banner
            tone="neutral"
            icon="checkmark-circle"
            title="Nothing to adjust"
            description="Senders appear here when you ignore their notifications or open their mail early."
            style={styles.notice}
          />
        )}
      </View>
    </View>
  );
};

export default WeekSummary;

const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingTop: spacing.sm},
  legend: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  notice: {marginTop: spacing.lg},
});
