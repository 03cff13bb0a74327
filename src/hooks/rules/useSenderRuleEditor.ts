import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Intray} from 'src/apis/generatedApi';
import {type Sender, createSenderDraft} from 'src/helpers/ruleDrafts';

type Correction = Sender & {targetIntray: Intray; correctedMessageId: string};

/** "Always do this for <sender>": opens the editor prefilled from a move. */
export const useSenderRuleEditor = () => {
  const navigation = useNavigation();

  const openSenderRuleEditor = useCallback(
    ({targetIntray, correctedMessageId, ...sender}: Correction) =>
      navigation.navigate('RuleEditor', {
        draft: createSenderDraft(sender, targetIntray),
        correctedMessageId,
      }),
    [navigation],
  );

  return {openSenderRuleEditor};
};
