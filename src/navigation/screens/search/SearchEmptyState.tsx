import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from 'src/apis/apiErrors';
import SearchArtwork from 'src/components/artwork/SearchArtwork';
import SkeletonRows from 'src/components/indicators/SkeletonRows';
import EmptyState from 'src/components/ui/EmptyState';
import ErrorState from 'src/components/ui/ErrorState';
import type {Search, SearchScope} from 'src/hooks/search/useSearch';
import {spacing} from 'src/theme';

type SearchEmptyStateProps = {
  search: Search;
};

const NO_RESULT_HINTS: Record<SearchScope, string> = {
  device:
    'Only your latest mail is saved on this phone. Go online to search the rest.',
  server: 'Try fewer words, or search all of Gmail for older mail.',
  gmail: 'Check the spelling, or try fewer words.',
};

const SearchEmptyState = ({search}: SearchEmptyStateProps) => {
  if (!search.query) {
    return (
      <EmptyState
        artwork={<SearchArtwork />}
        title="Find any email"
        description="Search by sender, subject or preview. Waiting and archived mail is included."
      />
    );
  }
  if (search.hasError) {
    return (
      <ErrorState
        title="The search didn’t finish"
        description={getErrorMessage(search.error)}
        onRetry={search.retry}
      />
    );
  }
  if (search.isLoading) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={3} />
      </View>
    );
  }
  return (
    <EmptyState
      artwork={<SearchArtwork />}
      title="No results"
      description={NO_RESULT_HINTS[search.scope]}
    />
  );
};

export default SearchEmptyState;

const styles = StyleSheet.create({
  skeleton: {paddingHorizontal: spacing.lg},
});
