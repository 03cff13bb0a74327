import moment from 'moment';
import {View} from 'react-native';

import type {DayInsight, IntrayTotals} from 'src/apis/generatedApi';
import Text from 'src/components/ui/Text';
import {formatNumber} from 'src/helpers/counts';
import {INTRAYS, INTRAY_NAMES, createThemedStyles, spacing} from 'src/theme';

type WeekChartProps = {
  /** Oldest first; the last is today. */
  days: DayInsight[];
};

const MAX_BAR_HEIGHT = 164;
const MIN_SEGMENT_HEIGHT = 6;
// Seven labels share the screen's width.
const MAX_LABEL_SCALE = 1.4;

const sumTotals = ({now, daily, weekly}: IntrayTotals): number =>
  now + daily + weekly;

const describeDay = ({date, totals}: DayInsight): string => {
  const counts = INTRAYS.map(
    intray => `${totals[intray]} in ${INTRAY_NAMES[intray]}`,
  );
  return `${moment(date).format('dddd')}: ${counts.join(', ')}`;
};

const WeekChart = ({days}: WeekChartProps) => {
  const styles = useStyles();
  const maxCount = Math.max(1, ...days.map(day => sumTotals(day.totals)));
  const getSegmentHeight = (count: number) =>
    Math.max(MIN_SEGMENT_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);

  return (
    <View style={styles.chart}>
      {days.map(day => {
        const isToday = day === days.at(-1);
        const messageCount = sumTotals(day.totals);
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={describeDay(day)}
            style={styles.day}>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {formatNumber(messageCount)}
            </Text>
            <View style={[styles.bar, messageCount === 0 && styles.emptyBar]}>
              {INTRAYS.filter(intray => day.totals[intray] > 0).map(intray => (
                <View
                  key={intray}
                  style={[
                    styles.segment,
                    styles[intray],
                    {height: getSegmentHeight(day.totals[intray])},
                  ]}
                />
              ))}
            </View>
            <Text
              variant={isToday ? 'captionStrong' : 'caption'}
              color={isToday ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {isToday ? 'Today' : moment(day.date).format('ddd')}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

export default WeekChart;

const useStyles = createThemedStyles(({colors, tones}) => ({
  chart: {flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -6},
  day: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'column-reverse',
    gap: 2,
    marginHorizontal: 6,
  },
  emptyBar: {height: 3, borderRadius: 2, backgroundColor: colors.separator},
  segment: {borderRadius: 5},
  now: {backgroundColor: tones.now.foreground},
  daily: {backgroundColor: tones.daily.foreground},
  weekly: {backgroundColor: tones.weekly.foreground},
}));
