import {isEqual} from 'es-toolkit';
import {useMemo, useState} from 'react';

import type {
  Condition,
  ConditionField,
  RuleDefinition,
} from 'src/apis/generatedApi';
import {createCondition} from 'src/helpers/ruleDrafts';

/** `key` keeps an input and its error with their condition when another one is removed. */
type ConditionRow = {key: number; condition: Condition; error?: string};

type RuleOptions = Pick<
  RuleDefinition,
  'matchMode' | 'targetIntray' | 'enabled'
>;

export type RuleForm = ReturnType<typeof useRuleForm>;

/** The editor's values and the server's field errors. Editing a field clears its error. */
export const useRuleForm = (initialDraft: RuleDefinition) => {
  const {matchMode, targetIntray, enabled} = initialDraft;
  const [options, setOptions] = useState<RuleOptions>({
    matchMode,
    targetIntray,
    enabled,
  });
  const [name, setName] = useState<{value: string; error?: string}>({
    value: initialDraft.name,
  });
  const [conditionRows, setConditionRows] = useState<ConditionRow[]>(() =>
    initialDraft.conditions.map((condition, key) => ({key, condition})),
  );
  const conditions = useMemo(
    () => conditionRows.map(row => row.condition),
    [conditionRows],
  );
  const draft: RuleDefinition = {...options, name: name.value, conditions};
  const [pristineDraft] = useState(draft);

  /** Returns false if none of `fieldErrors` belongs to an input. */
  const showFieldErrors = (fieldErrors: Record<string, string>): boolean => {
    const errorsByKey = new Map(
      conditionRows.map(({key}, index) => [
        key,
        fieldErrors[`conditions.${index}.value`],
      ]),
    );
    setName(current => ({...current, error: fieldErrors.name}));
    setConditionRows(rows =>
      rows.map(row => ({...row, error: errorsByKey.get(row.key)})),
    );
    return [fieldErrors.name, ...errorsByKey.values()].some(Boolean);
  };

  return {
    draft,
    conditionRows,
    nameError: name.error,
    isDirty: !isEqual(draft, pristineDraft),
    showFieldErrors,
    setName: (value: string) => setName({value}),
    updateOptions: (changes: Partial<RuleOptions>) =>
      setOptions(current => ({...current, ...changes})),
    addCondition: (field: ConditionField) =>
      setConditionRows(rows => [
        ...rows,
        {key: (rows.at(-1)?.key ?? 0) + 1, condition: createCondition(field)},
      ]),
    replaceCondition: (key: number, condition: Condition) =>
      setConditionRows(rows =>
        rows.map(row => (row.key === key ? {key, condition} : row)),
      ),
    removeCondition: (key: number) =>
      setConditionRows(rows => rows.filter(row => row.key !== key)),
  };
};
