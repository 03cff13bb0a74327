import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import OfflineBar from 'src/components/indicators/OfflineBar';
import SectionHeader from 'src/components/ui/SectionHeader';
import EntitlementBanner from 'src/navigation/screens/paywall/EntitlementBanner';
import SortingOffBanner from 'src/navigation/screens/settings/SortingOffBanner';
import SuggestionsSection from 'src/navigation/screens/suggestions/SuggestionsSection';
import {spacing} from 'src/theme';

type RulesListHeaderProps = {hasRules: boolean; hasLoadError: boolean};

const RulesListHeader = ({hasRules, hasLoadError}: RulesListHeaderProps) => (
  <View style={styles.header}>
    <View style={styles.banners}>
      <OfflineBar />
      <SortingOffBanner />
      <EntitlementBanner />
    </View>
    {!hasLoadError && <SuggestionsSection />}
    {hasRules && <SectionHeader title="My rules" />}
  </View>
);

export default memo(RulesListHeader);

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg},
  banners: {gap: spacing.sm},
});
