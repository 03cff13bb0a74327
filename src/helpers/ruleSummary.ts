import {uniq, upperFirst} from 'es-toolkit';

import type {Condition, RuleDefinition} from 'src/apis/generatedApi';

const formatCondition = ({field, value, negate}: Condition): string => {
  const not = negate ? 'not ' : '';
  const contains = negate ? 'doesn’t contain' : 'contains';
  switch (field) {
    case 'fromAddress':
    case 'fromDomain':
      return `${not}from ${value}`;
    case 'subjectContains':
      return `subject ${contains} ${value}`;
    case 'hasGmailLabel':
      return `${not}${value} in Gmail`;
    case 'toMeOnly':
      return `${not}sent only to me`;
    case 'threadIRepliedTo':
      return `${not}in a thread I replied to`;
    case 'senderIsPriorRecipient':
      return `${not}from someone I write to`;
    case 'containsSignInCode':
      return `${contains} a sign-in code`;
  }
};

/** A short plain-language line, such as "From example.com or 2 more". */
export const formatRuleSummary = (
  {matchMode, conditions}: Pick<RuleDefinition, 'matchMode' | 'conditions'>,
  getLabelName: (labelId: string) => string,
): string => {
  const formatValue = ({field, value}: Condition) => {
    if (field === 'hasGmailLabel') return getLabelName(value);
    return field === 'subjectContains' ? `“${value}”` : value;
  };
  const joinParts = (parts: string[]) =>
    uniq(parts).join(matchMode === 'all' ? ' and ' : ' or ');
  const namedConditions = conditions.map(condition => ({
    ...condition,
    value: formatValue(condition),
  }));
  const [first, second] = namedConditions;

  if (first && conditions.length > 2) {
    return upperFirst(
      joinParts([formatCondition(first), `${conditions.length - 1} more`]),
    );
  }
  if (
    first &&
    first.field === second?.field &&
    !first.negate &&
    !second.negate
  ) {
    return upperFirst(
      formatCondition({
        ...first,
        value: joinParts([first.value, second.value]),
      }),
    );
  }
  return upperFirst(joinParts(namedConditions.map(formatCondition)));
};
