import {StyleSheet, View} from 'react-native';

import Touchable from 'src/components/buttons/Touchable';
import Text from 'src/components/ui/Text';
import {useAppConfig} from 'src/contexts/AppConfigContext';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

const RenewalTerms = () => {
  const {termsUrl, privacyUrl} = useAppConfig();
  const {browser} = useDeviceServices();
  const links = [
    {label: 'Terms', url: termsUrl},
    {label: 'Privacy', url: privacyUrl},
  ];

  return (
    <View>
      <Text variant="caption" color="textSecondary" centered>
        Renews monthly until you cancel in your store account.
      </Text>
      <View style={styles.links}>
        {links.map(({label, url}) => (
          <Touchable
            key={label}
            role="link"
            onPress={() => browser.openUrl(url)}
            style={styles.link}>
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

export default RenewalTerms;

const styles = StyleSheet.create({
  // The touch targets extend into the surrounding space.
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  link: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
  },
  label: {textDecorationLine: 'underline'},
});
