import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import Chip from 'src/components/input/Chip';
import SectionHeader from 'src/components/ui/SectionHeader';
import Text from 'src/components/ui/Text';
import {useSheet} from 'src/contexts/SheetProvider';
import {MAX_CONDITION_COUNT} from 'src/helpers/ruleDrafts';
import type {RuleForm} from 'src/hooks/rules/useRuleForm';
import {spacing} from 'src/theme';

import ConditionCard from './ConditionCard';
import FieldOptions from './FieldOptions';

type ConditionListProps = {form: RuleForm};

const MATCH_MODES = [
  {matchMode: 'all', label: 'All'},
  {matchMode: 'any', label: 'Any'},
] as const;

const ConditionList = ({form}: ConditionListProps) => {
  const {openSheet} = useSheet();
  const {draft, conditionRows} = form;

  const matchModePicker = (
    <View
      role="radiogroup"
      aria-label="Conditions that must match"
      style={styles.matchModes}>
      {MATCH_MODES.map(({matchMode, label}) => (
        <Chip
          key={matchMode}
          role="radio"
          label={label}
          selected={matchMode === draft.matchMode}
          onPress={() => form.updateOptions({matchMode})}
        />
      ))}
    </View>
  );

  return (
    <>
      <SectionHeader
        title="When a message matches"
        trailing={matchModePicker}
        style={styles.header}
      />
      <View style={styles.cards}>
        {conditionRows.map(({key, condition, error}) => (
          <ConditionCard
            key={key}
            condition={condition}
            error={error}
            onChange={changedCondition =>
              form.replaceCondition(key, changedCondition)
            }
            onRemove={
              conditionRows.length > 1
                ? () => form.removeCondition(key)
                : undefined
            }
          />
        ))}
      </View>
      {conditionRows.length < MAX_CONDITION_COUNT ? (
        <Button
          small
          variant="accent"
          icon="add"
          label="Add condition"
          onPress={() =>
            openSheet({
              title: 'Add condition',
              content: <FieldOptions onChange={form.addCondition} />,
            })
          }
          style={styles.addButton}
        />
      ) : (
        <Text variant="secondary" color="textSecondary" style={styles.limit}>
          A rule can have up to {MAX_CONDITION_COUNT} conditions.
        </Text>
      )}
    </>
  );
};

export default ConditionList;

const styles = StyleSheet.create({
  header: {paddingTop: spacing.md, paddingBottom: 6},
  matchModes: {flexDirection: 'row', gap: 6},
  cards: {gap: spacing.sm},
  addButton: {alignSelf: 'flex-start', marginStart: -spacing.lg},
  limit: {paddingVertical: spacing.md},
});
