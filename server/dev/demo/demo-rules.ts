import type {PresetKey} from '../../src/rules/presets/preset-definitions.js';
import {type ApiClient, requireSuccess} from '../api-client.js';

const PRESET_KEYS: PresetKey[] = [
  'signInCodes',
  'repliesToMe',
  'peopleIWriteTo',
  'promotionsAndSocial',
];

const DOMAIN_RULES = [
  {name: 'Bank', domain: 'harbor-bank.test', targetIntray: 'now'},
  {name: 'School', domain: 'oakfield-school.test', targetIntray: 'now'},
  {name: 'Work tools', domain: 'board.test', targetIntray: 'daily'},
  {name: 'Deliveries', domain: 'parcel-post.test', targetIntray: 'daily'},
];

export async function createDemoRules(api: ApiClient): Promise<void> {
  await requireSuccess(api.post('/rules/presets', {presetKeys: PRESET_KEYS}));
  for (const {domain, ...rule} of DOMAIN_RULES) {
    await requireSuccess(
      api.post('/rules', {
        ...rule,
        conditions: [{field: 'fromDomain', value: domain}],
      }),
    );
  }
}
