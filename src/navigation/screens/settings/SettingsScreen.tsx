import {StyleSheet, View} from 'react-native';

import OfflineBar from 'src/components/indicators/OfflineBar';
import Screen from 'src/components/ui/Screen';
import ScreenHeader from 'src/components/ui/ScreenHeader';
import {useAccount} from 'src/hooks/account/useAccount';
import {spacing} from 'src/theme';

import AccountGroup from './AccountGroup';
import DeliveryGroup from './DeliveryGroup';
import NotificationsGroup from './NotificationsGroup';
import SortingOffBanner from './SortingOffBanner';

const SettingsScreen = () => {
  const {emailAddress} = useAccount();

  return (
    <Screen
      scrollable
      padded
      hasTabBar
      header={<ScreenHeader title="Settings" subtitle={emailAddress} />}>
      <View style={styles.content}>
        <OfflineBar />
        <SortingOffBanner />
        <DeliveryGroup />
        <NotificationsGroup />
        <AccountGroup />
      </View>
    </Screen>
  );
};

export default SettingsScreen;

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
