import {StyleSheet, View} from 'react-native';

import IconButton from 'src/components/buttons/IconButton';
import OfflineBar from 'src/components/indicators/OfflineBar';
import Card from 'src/components/ui/Card';
import Screen from 'src/components/ui/Screen';
import Text from 'src/components/ui/Text';
import {usePresets} from 'src/hooks/rules/usePresets';
import AcceptPresetsButton from 'src/navigation/screens/presets/AcceptPresetsButton';
import PresetOptions from 'src/navigation/screens/presets/PresetOptions';
import {spacing} from 'src/theme';

import IntrayBanners from './IntrayBanners';
import IntrayHeader from './IntrayHeader';

type PresetOfferProps = {onDismiss: () => void};

/** Replaces an empty Now, so that the button that starts sorting stays in view. */
const PresetOffer = ({onDismiss}: PresetOfferProps) => {
  const choice = usePresets();

  return (
    <Screen
      scrollable
      hasTabBar
      header={<IntrayHeader intray="now" />}
      footer={
        choice.presets.length > 0 && <AcceptPresetsButton choice={choice} />
      }>
      <OfflineBar style={styles.offlineBar} />
      <IntrayBanners intray="now" hasMessages={false} />
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            Start with these rules
          </Text>
          <IconButton
            icon="close"
            label="Hide preset rules"
            size={20}
            color="textSecondary"
            onPress={onDismiss}
          />
        </View>
        <PresetOptions choice={choice} />
      </Card>
    </Screen>
  );
};

export default PresetOffer;

const styles = StyleSheet.create({
  offlineBar: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  card: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginEnd: -spacing.md,
  },
  title: {flex: 1},
});
