import {useCallback} from 'react';

import type {Condition} from 'src/apis/generatedApi';
import {useListGmailLabelsQuery} from 'src/apis/rulesApi';

/** Conditions store label ids. Gmail is asked for the names only if one of `conditions` needs them. */
export const useLabelNames = (conditions: Condition[]) => {
  const {data} = useListGmailLabelsQuery(undefined, {
    skip: !conditions.some(({field}) => field === 'hasGmailLabel'),
  });

  const getLabelName = useCallback(
    (labelId: string): string => {
      if (!data) return 'a label';
      const label = data.items.find(({id}) => id === labelId);
      return label?.name ?? 'a deleted label';
    },
    [data],
  );

  return {getLabelName};
};
