import {describe, expect, it} from 'vitest';

import {buildMessage, buildRule} from '../../test/rules/rule-factories.js';
import {createCondition} from './condition.js';
import {findInsertionIndex} from './rule-insertion.js';

const correction = buildRule([createCondition('fromAddress', 'ana@team.test')]);
const codesPreset = buildRule([createCondition('containsSignInCode')]);
const repliesPreset = buildRule([createCondition('threadIRepliedTo')]);
const bankRule = buildRule([createCondition('fromDomain', 'bank.test')]);
const teamRule = buildRule([createCondition('fromDomain', 'team.test')]);
const reportRule = buildRule([createCondition('subjectContains', 'report')]);

describe('findInsertionIndex', () => {
  it('goes last when no rule shadows it', () => {
    expect(
      findInsertionIndex([bankRule, reportRule], correction, [buildMessage()]),
    ).toBe(2);
  });

  it('goes above the first rule that takes any of its matches', () => {
    const messages = [buildMessage(), buildMessage({subject: 'Report'})];

    expect(
      findInsertionIndex(
        [bankRule, reportRule, teamRule],
        correction,
        messages,
      ),
    ).toBe(1);
  });

  it('finds a rule for the sender without any mail from them', () => {
    expect(findInsertionIndex([bankRule, teamRule], correction, [])).toBe(1);
  });

  it('ignores a disabled rule', () => {
    expect(
      findInsertionIndex([{...teamRule, enabled: false}], correction, []),
    ).toBe(1);
  });

  it('stays below Sign-in codes and Replies to me', () => {
    const message = buildMessage({
      containsSignInCode: true,
      threadIRepliedTo: true,
    });

    expect(
      findInsertionIndex([codesPreset, repliesPreset, teamRule], correction, [
        message,
      ]),
    ).toBe(2);
  });

  it('goes above the priority preset that sorted the corrected message', () => {
    const correctedMessage = buildMessage({
      threadIRepliedTo: true,
      placedByRuleId: repliesPreset.id,
    });
    const messages = [buildMessage({containsSignInCode: true})];

    expect(
      findInsertionIndex(
        [codesPreset, repliesPreset],
        correction,
        messages,
        correctedMessage,
      ),
    ).toBe(1);
  });
});
