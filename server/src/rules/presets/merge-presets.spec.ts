import {describe, expect, it} from 'vitest';

import {buildRule, pickPresets} from '../../../test/rules/rule-factories.js';
import {createCondition} from '../condition.js';
import {mergePresets} from './merge-presets.js';

const bankRule = buildRule([createCondition('fromDomain', 'bank.test')], {
  name: 'Bank',
  targetIntray: 'daily',
});

describe('mergePresets', () => {
  it('puts priority presets and senders above existing rules, and other presets below', () => {
    const rules = mergePresets(
      [bankRule],
      pickPresets('signInCodes', 'promotionsAndSocial'),
      ['ana@team.test'],
    );

    expect(rules.map(rule => rule.name)).toEqual([
      'Sign-in codes',
      'Always reach me',
      'Bank',
      'Promotions and social',
    ]);
  });

  it('adds nothing when the same selection is accepted again', () => {
    const presets = pickPresets('repliesToMe', 'colleagues');
    const rules = mergePresets([], presets, ['ana@team.test']);

    expect(mergePresets(rules, presets, ['ana@team.test'])).toEqual(rules);
  });

  it('enables a preset that was renamed and disabled', () => {
    const rule = buildRule([createCondition('containsSignInCode')], {
      name: 'Codes',
      enabled: false,
    });

    expect(mergePresets([rule], pickPresets('signInCodes'), [])).toEqual([
      {...rule, enabled: true},
    ]);
  });

  it('renames a preset whose name an unrelated rule has', () => {
    const rules = mergePresets(
      [{...bankRule, name: 'Colleagues'}],
      pickPresets('colleagues'),
      [],
    );

    expect(rules.map(rule => rule.name)).toEqual([
      'Colleagues',
      'Colleagues 2',
    ]);
  });
});
