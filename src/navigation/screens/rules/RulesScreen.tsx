import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ReorderableList, {
  type ReorderableListRenderItem,
} from 'react-native-reorderable-list';

import RulesArtwork from 'src/components/artwork/RulesArtwork';
import IconButton from 'src/components/buttons/IconButton';
import EmptyState from 'src/components/ui/EmptyState';
import QueryFallback from 'src/components/ui/QueryFallback';
import Screen from 'src/components/ui/Screen';
import ScreenHeader from 'src/components/ui/ScreenHeader';
import SettingsGroup from 'src/components/ui/SettingsGroup';
import SettingsRow from 'src/components/ui/SettingsRow';
import {useRules} from 'src/hooks/rules/useRules';
import type {TabScreenProps} from 'src/navigation/types';
import {spacing} from 'src/theme';

import RuleRow from './RuleRow';
import RulesListHeader from './RulesListHeader';

/** FlatList mounts the rows within this many screen heights. */
const IDLE_WINDOW_SIZE = 5;
/** A dragged row is unmounted if its original position scrolls out of the window. */
const DRAG_WINDOW_SIZE = 21;

const RulesScreen = ({navigation}: TabScreenProps<'Rules'>) => {
  const {query, ruleIds, getLabelName, setRuleEnabled, moveRule} = useRules();
  const [windowSize, setWindowSize] = useState(IDLE_WINDOW_SIZE);
  const widenWindow = useCallback(() => setWindowSize(DRAG_WINDOW_SIZE), []);
  const paddingBottom = useBottomTabBarHeight();
  const openEditor = useCallback(
    (ruleId?: string) => navigation.navigate('RuleEditor', {ruleId}),
    [navigation],
  );

  const renderItem = useCallback<ReorderableListRenderItem<string>>(
    ({item: ruleId, index}) => (
      <RuleRow
        ruleId={ruleId}
        index={index}
        isLast={index === ruleIds.length - 1}
        getLabelName={getLabelName}
        onPress={openEditor}
        onEnabledChange={setRuleEnabled}
        onDragStart={widenWindow}
        onMove={moveRule}
      />
    ),
    [
      ruleIds.length,
      getLabelName,
      openEditor,
      setRuleEnabled,
      widenWindow,
      moveRule,
    ],
  );

  const emptyState = query.isLoaded ? (
    <EmptyState
      artwork={<RulesArtwork />}
      title="No rules yet."
      description={'Suggestions appear after\nabout a week of mail.'}
      action={{label: 'Write a rule', onPress: openEditor}}
    />
  ) : (
    <View style={styles.fallback}>
      <QueryFallback errorTitle="Your rules didn’t load" query={query} />
    </View>
  );

  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader title="Rules" subtitle="The first match wins">
          <IconButton
            icon="pie-chart-outline"
            label="Your week"
            size={22}
            onPress={() => navigation.navigate('YourWeek')}
          />
          <IconButton
            icon="add"
            label="New rule"
            size={28}
            onPress={openEditor}
          />
        </ScreenHeader>
      }>
      <ReorderableList
        data={ruleIds}
        keyExtractor={ruleId => ruleId}
        shouldUpdateActiveItem
        onReorder={({from, to}) => moveRule(from, to)}
        renderItem={renderItem}
        windowSize={windowSize}
        // Without it, FlatList re-renders every cell whenever it renders.
        strictMode
        ListHeaderComponent={
          <RulesListHeader
            hasRules={ruleIds.length > 0}
            hasLoadError={query.isError && !query.isLoaded}
          />
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <SettingsGroup>
            <SettingsRow
              icon="sparkles-outline"
              label="Preset rules"
              onPress={() => navigation.navigate('Presets')}
            />
          </SettingsGroup>
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
    </Screen>
  );
};

export default RulesScreen;

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  fallback: {flexGrow: 1, paddingHorizontal: spacing.lg},
  footer: {padding: spacing.lg},
});
