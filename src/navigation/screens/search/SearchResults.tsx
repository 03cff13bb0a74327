import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Message} from 'src/apis/generatedApi';
import ListCell from 'src/components/messages/ListCell';
import MessageRow from 'src/components/messages/MessageRow';
import NextPageFooter from 'src/components/messages/NextPageFooter';
import {useOpenMessage} from 'src/hooks/messages/useOpenMessage';
import {useSearch} from 'src/hooks/search/useSearch';

import SearchEmptyState from './SearchEmptyState';
import SearchScopeBar from './SearchScopeBar';

type SearchResultsProps = {query: string};

// The server's results replace the cached ones, and may begin above them.
const SCROLL_ANCHORING = {disabled: true};

const SearchResults = ({query}: SearchResultsProps) => {
  const search = useSearch(query);
  const openMessage = useOpenMessage();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Message>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [query, search.scope]);

  const renderItem = useCallback<ListRenderItem<Message>>(
    ({item}) => (
      <MessageRow message={item} showLocation onPress={openMessage} />
    ),
    [openMessage],
  );

  return (
    <>
      <SearchScopeBar search={search} />
      <FlashList
        ref={listRef}
        testID="search-list"
        data={search.messages}
        renderItem={renderItem}
        keyExtractor={message => message.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        CellRendererComponent={ListCell}
        onEndReached={search.loadNextPage}
        ListEmptyComponent={<SearchEmptyState search={search} />}
        ListFooterComponent={
          search.hasNextPage ? (
            <NextPageFooter
              isLoading={search.isLoadingNextPage}
              onPress={search.loadNextPage}
            />
          ) : null
        }
        contentContainerStyle={[
          search.messages.length === 0 && styles.emptyContent,
          {paddingBottom: insets.bottom},
        ]}
      />
    </>
  );
};

export default memo(SearchResults);

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
});
