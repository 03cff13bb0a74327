import {StyleSheet, View} from 'react-native';

import IconButton from 'src/components/buttons/IconButton';
import Card from 'src/components/ui/Card';
import Text from 'src/components/ui/Text';
import {usePresets} from 'src/hooks/rules/usePresets';
import {spacing} from 'src/theme';

import AcceptPresetsButton from './AcceptPresetsButton';
import PresetOptions from './PresetOptions';

type PresetOfferProps = {onDismiss: () => void};

const PresetOffer = ({onDismiss}: PresetOfferProps) => {
  const choice = usePresets();

  return (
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
      {choice.presets.length > 0 && (
        <View style={styles.footer}>
          <AcceptPresetsButton choice={choice} />
        </View>
      )}
    </Card>
  );
};

export default PresetOffer;

const styles = StyleSheet.create({
  card: {padding: spacing.lg, paddingTop: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md},
  title: {flex: 1},
  footer: {gap: spacing.sm, paddingTop: spacing.md},
});
