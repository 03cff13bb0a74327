import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from 'src/apis/apiErrors';
import Button from 'src/components/buttons/Button';
import OfflineBar from 'src/components/indicators/OfflineBar';
import Spinner from 'src/components/indicators/Spinner';
import Banner from 'src/components/ui/Banner';
import SectionHeader from 'src/components/ui/SectionHeader';
import type {Search, SearchScope} from 'src/hooks/search/useSearch';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

type SearchScopeBarProps = {
  search: Search;
};

const SCOPE_TITLES: Record<SearchScope, string> = {
  device: 'Saved on this phone',
  server: 'Recent mail',
  gmail: 'All of Gmail',
};

/** Says which mail the results cover, and offers to widen the search. */
const SearchScopeBar = ({search}: SearchScopeBarProps) => {
  const {query, scope, messages, isLoading, hasError, error} = search;
  const trailing =
    scope === 'server' ? (
      <Button
        label="Search all of Gmail"
        variant="accent"
        small
        onPress={search.searchGmail}
        style={styles.gmailButton}
      />
    ) : (
      isLoading && <Spinner />
    );

  return (
    <View style={styles.bar}>
      <OfflineBar />
      {hasError && messages.length > 0 && (
        <Banner
          icon="alert-circle"
          title="Some results may be missing"
          description={getErrorMessage(error)}
          action={{label: 'Retry', onPress: search.retry}}
        />
      )}
      {query ? (
        <SectionHeader
          title={SCOPE_TITLES[scope]}
          trailing={trailing}
          style={styles.scope}
        />
      ) : null}
    </View>
  );
};

export default SearchScopeBar;

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.lg},
  scope: {minHeight: MIN_TARGET_SIZE, paddingTop: 0, paddingBottom: 0},
  gmailButton: {flexShrink: 1, marginEnd: -spacing.lg},
});
