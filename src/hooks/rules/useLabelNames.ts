import type {Condition} from 'src/apis/generatedApi';
import {useListGmailLabelsQuery} from 'src/apis/rulesApi';

/** Conditions store label ids. Gmail is asked for the names only if one of `conditions` needs them. */
export const useLabelNames = (conditions: Condition[]) => {
  const {data} = useListGmailLabelsQuery(undefined, {
    skip: !conditions.some(({field}) => field === 'hasGmailLabel'),
  });

  const getLabelName = (labelId: string): string => {
    if (!data) return 'a label';
    return data.items.find(({id}) => id === labelId)?.name ?? 'a deleted label';
  };

  return {getLabelName};
};
