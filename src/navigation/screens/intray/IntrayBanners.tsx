import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Intray} from 'src/apis/generatedApi';
import UnsentDraftsBanner from 'src/navigation/screens/compose/UnsentDraftsBanner';
import EntitlementBanner from 'src/navigation/screens/paywall/EntitlementBanner';
import SortingOffBanner from 'src/navigation/screens/settings/SortingOffBanner';
import {spacing} from 'src/theme';

import ImportProgressCard from './ImportProgressCard';
import NextReleaseCard from './NextReleaseCard';
import PresetOfferBanner from './PresetOfferBanner';
import PushPermissionBanner from './PushPermissionBanner';
import RefreshErrorBanner from './RefreshErrorBanner';

type IntrayBannersProps = {
  intray: Intray;
  hasMessages: boolean;
};

/** The banners and cards that scroll with an intray's list. */
const IntrayBanners = ({intray, hasMessages}: IntrayBannersProps) => (
  <View style={styles.banners}>
    {hasMessages && <RefreshErrorBanner intray={intray} />}
    <UnsentDraftsBanner />
    <SortingOffBanner />
    {intray === 'now' && <EntitlementBanner urgentOnly />}
    {intray === 'now' && <PushPermissionBanner />}
    <ImportProgressCard />
    {intray === 'now' && hasMessages && <PresetOfferBanner />}
    {intray !== 'now' && <NextReleaseCard intray={intray} />}
  </View>
);

export default memo(IntrayBanners);

const styles = StyleSheet.create({
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
