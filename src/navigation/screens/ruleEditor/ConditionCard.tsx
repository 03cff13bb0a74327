import {upperFirst} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import type {Condition, ConditionField} from 'src/apis/generatedApi';
import IconButton from 'src/components/buttons/IconButton';
import TextField from 'src/components/input/TextField';
import Card from 'src/components/ui/Card';
import {useSheet} from 'src/contexts/SheetProvider';
import {CONDITION_FIELD_DETAILS} from 'src/helpers/conditionFields';
import {changeConditionField} from 'src/helpers/ruleDrafts';
import {spacing} from 'src/theme';

import FieldOptions from './FieldOptions';
import LabelField from './LabelField';
import SelectButton from './SelectButton';
import SheetOptionList from './SheetOptionList';

type ConditionCardProps = {
  condition: Condition;
  error?: string;
  onChange: (condition: Condition) => void;
  /** Absent for a rule's only condition. */
  onRemove?: () => void;
};

const ConditionCard = ({
  condition,
  error,
  onChange,
  onRemove,
}: ConditionCardProps) => {
  const {openSheet} = useSheet();
  const {label, operators, valueInput} =
    CONDITION_FIELD_DETAILS[condition.field];
  const setValue = (value: string) => onChange({...condition, value});
  const setField = (field: ConditionField) =>
    onChange(changeConditionField(condition, field));

  const openFieldSheet = () =>
    openSheet({
      title: 'What to check',
      content: (
        <FieldOptions selectedValue={condition.field} onChange={setField} />
      ),
    });

  const openOperatorSheet = () =>
    openSheet({
      title: label,
      content: (
        <SheetOptionList
          options={[
            {value: false, title: upperFirst(operators.positive)},
            {value: true, title: upperFirst(operators.negative)},
          ]}
          selectedValue={condition.negate}
          onChange={negate => onChange({...condition, negate})}
        />
      ),
    });

  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.selects}>
          <SelectButton
            label="Condition"
            value={label}
            variant="subjectStrong"
            onPress={openFieldSheet}
          />
          <SelectButton
            label="Comparison"
            value={condition.negate ? operators.negative : operators.positive}
            variant="subject"
            color="textSecondary"
            onPress={openOperatorSheet}
          />
        </View>
        {onRemove && (
          <IconButton
            icon="close"
            label={`Remove condition: ${label}`}
            size={20}
            color="textSecondary"
            onPress={onRemove}
          />
        )}
      </View>
      {valueInput && (
        <View style={styles.value}>
          {valueInput.kind === 'label' ? (
            <LabelField
              condition={condition}
              error={error}
              onChange={setValue}
            />
          ) : (
            <TextField
              label={label}
              hideLabel
              value={condition.value}
              error={error}
              placeholder={valueInput.placeholder}
              inputMode={valueInput.inputMode}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
              onChangeText={setValue}
            />
          )}
        </View>
      )}
    </Card>
  );
};

export default ConditionCard;

const styles = StyleSheet.create({
  card: {padding: 0},
  header: {flexDirection: 'row', paddingStart: spacing.md, paddingVertical: 2},
  selects: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
  },
  value: {padding: spacing.md, paddingTop: 0},
});
