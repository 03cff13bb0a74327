import {StyleSheet, View} from 'react-native';

import Banner from 'src/components/ui/Banner';
import Screen from 'src/components/ui/Screen';
import ScreenHeader from 'src/components/ui/ScreenHeader';
import {useAccount} from 'src/hooks/account/useAccount';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';
import {spacing} from 'src/theme';

import AccountGroup from './AccountGroup';
import DeliveryGroup from './DeliveryGroup';
import NotificationsGroup from './NotificationsGroup';
import SortingOffBanner from './SortingOffBanner';

const SettingsScreen = () => {
  const {emailAddress} = useAccount();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <Screen
      scrollable
      padded
      hasTabBar
      header={<ScreenHeader title="Settings" subtitle={emailAddress} />}>
      <View style={styles.content}>
        {!isOnline && (
          <Banner
            icon="cloud-offline"
            title="Offline. Changes need a connection."
          />
        )}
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
