import {StyleSheet, View} from 'react-native';

import type {Intray} from 'src/apis/generatedApi';
import Text from 'src/components/ui/Text';
import {formatNumber} from 'src/helpers/counts';
import {INTRAYS, INTRAY_NAMES, radii, useTheme} from 'src/theme';

type IntrayShareBarProps = {counts: Record<Intray, number>};

const BAR_HEIGHT = 10;

const IntrayShareBar = ({counts}: IntrayShareBarProps) => {
  const {tones} = useTheme();

  return (
    <View style={styles.chart}>
      <View style={styles.bar}>
        {INTRAYS.filter(intray => counts[intray] > 0).map(intray => (
          <View
            key={intray}
            style={[
              styles.segment,
              {
                flexGrow: counts[intray],
                backgroundColor: tones[intray].foreground,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {INTRAYS.map(intray => (
          <Text
            key={intray}
            variant="captionStrong"
            style={{color: tones[intray].foreground}}>
            {INTRAY_NAMES[intray]} {formatNumber(counts[intray])}
          </Text>
        ))}
      </View>
    </View>
  );
};

export default IntrayShareBar;

const styles = StyleSheet.create({
  chart: {gap: 6},
  bar: {flexDirection: 'row', gap: 3},
  segment: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.round,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
