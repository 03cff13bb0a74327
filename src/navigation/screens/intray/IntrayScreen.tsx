import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {useCallback, useMemo, useRef} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';

import OfflineBar from 'src/components/indicators/OfflineBar';
import ListCell from 'src/components/messages/ListCell';
import ListScrollView from 'src/components/messages/ListScrollView';
import NextPageFooter from 'src/components/messages/NextPageFooter';
import Screen from 'src/components/ui/Screen';
import {useDrawDistance} from 'src/hooks/intray/useDrawDistance';
import {useIntrayList} from 'src/hooks/intray/useIntrayList';
import {useIntrayPolling} from 'src/hooks/intray/useIntrayPolling';
import {useListStatus} from 'src/hooks/intray/useListStatus';
import {useRowActions} from 'src/hooks/intray/useRowActions';
import {useSelection} from 'src/hooks/intray/useSelection';
import {usePresetOffer} from 'src/hooks/rules/usePresetOffer';
import {TAB_INTRAYS} from 'src/navigation/tabIntrays';
import type {TabScreenProps} from 'src/navigation/types';
import {spacing, useTheme} from 'src/theme';

import IntrayBanners from './IntrayBanners';
import IntrayEmptyState from './IntrayEmptyState';
import IntrayHeader from './IntrayHeader';
import IntrayRow from './IntrayRow';
import IntraySectionHeader from './IntraySectionHeader';
import PresetOffer from './PresetOffer';
import SelectionActions from './SelectionActions';
import SelectionHeader from './SelectionHeader';
import {type ListItem, buildListItems, isHeaderItem} from './listItems';

/**
 * The pool holds one message row and the top section header. FlashList would keep
 * dozens after a long jump, and remounts pooled rows when a removal is animated.
 */
const MAX_RECYCLED_ROW_COUNT = 2;

const getItemKey = (item: ListItem) => item.id;

const getItemType = (item: ListItem) =>
  isHeaderItem(item) ? 'header' : 'message';

const IntrayScreen = ({route}: TabScreenProps<keyof typeof TAB_INTRAYS>) => {
  const intray = TAB_INTRAYS[route.name];
  const {colors} = useTheme();
  const tabBarHeight = useBottomTabBarHeight();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const {messages, isRefreshing, loadNextPage, refreshList} =
    useIntrayList(intray);
  const {isComplete, isLoadingNextPage} = useListStatus(intray);
  const drawDistance = useDrawDistance();
  const presetOffer = usePresetOffer();
  const rowActions = useRowActions(listRef);
  const selection = useSelection(messages);
  const {isSelecting, selectedIds, toggleSelection} = selection;
  const items = useMemo(
    () => buildListItems(intray, messages),
    [intray, messages],
  );
  const hasMessages = messages.length > 0;

  useIntrayPolling(intray);
  useScrollToTop(listRef);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({item}) =>
      isHeaderItem(item) ? (
        <IntraySectionHeader
          intray={intray}
          title={item.title}
          hasArchiveAll={item.hasArchiveAll && !isSelecting}
        />
      ) : (
        <IntrayRow
          message={item}
          selected={isSelecting ? selectedIds.has(item.id) : undefined}
          onToggle={toggleSelection}
          {...rowActions}
        />
      ),
    [intray, isSelecting, selectedIds, toggleSelection, rowActions],
  );

  if (intray === 'now' && presetOffer.isOffered && isComplete && !hasMessages) {
    return <PresetOffer onDismiss={presetOffer.dismissOffer} />;
  }

  return (
    <Screen
      hasTabBar
      header={
        isSelecting ? (
          <SelectionHeader intray={intray} selection={selection} />
        ) : (
          <IntrayHeader intray={intray} />
        )
      }
      footer={isSelecting && <SelectionActions selection={selection} />}>
      <OfflineBar style={styles.offlineBar} />
      <FlashList
        ref={listRef}
        testID={`${intray}-list`}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        renderScrollComponent={ListScrollView}
        drawDistance={drawDistance}
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshList()}
            tintColor={colors.textSecondary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.elevated}
          />
        }
        ListHeaderComponent={
          <IntrayBanners intray={intray} hasMessages={hasMessages} />
        }
        ListEmptyComponent={<IntrayEmptyState intray={intray} />}
        ListFooterComponent={
          hasMessages && !isComplete ? (
            <NextPageFooter
              isLoading={isLoadingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        contentContainerStyle={[
          !hasMessages && styles.emptyContent,
          {paddingBottom: isSelecting ? 0 : tabBarHeight + spacing.lg},
        ]}
      />
    </Screen>
  );
};

export default IntrayScreen;

const styles = StyleSheet.create({
  offlineBar: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  emptyContent: {flexGrow: 1},
});
