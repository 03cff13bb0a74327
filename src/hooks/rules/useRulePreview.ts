import {getErrorCode} from 'src/apis/apiErrors';
import type {RuleDefinition} from 'src/apis/generatedApi';
import {usePreviewRuleQuery} from 'src/apis/rulesApi';
import {
  type RuleSource,
  getRuleOrigin,
  isValueMissing,
} from 'src/helpers/ruleDrafts';
import {useDebouncedValue} from 'src/hooks/time/useDebouncedValue';

const TYPING_DELAY_MS = 200;

/** Keeps the previous result while the next one loads. `draft.conditions` must be referentially stable. */
export const useRulePreview = (draft: RuleDefinition, source: RuleSource) => {
  const conditions = useDebouncedValue(draft.conditions, TYPING_DELAY_MS);
  const hasMissingValue = conditions.some(isValueMissing);
  const {data, error, isError, refetch} = usePreviewRuleQuery(
    {
      rulePreviewRequest: {
        id: source.ruleId,
        matchMode: draft.matchMode,
        conditions,
        origin: getRuleOrigin(source),
        correctedMessageId: source.correctedMessageId,
      },
    },
    {skip: hasMissingValue},
  );

  return {
    preview: data,
    isIncomplete:
      hasMissingValue || getErrorCode(error) === 'validation_failed',
    isError,
    refetch,
  };
};
