import {commitText, suggestContacts, summarizeRecipients} from '../recipients';

const JOSE = {name: 'José Lima', address: 'jl@team.test'};
const BO = {name: '', address: 'bo.chen@other.test'};

describe('commitText', () => {
  it.each([
    'José Lima <jl@team.test>, bo.chen@other.test',
    '"José Lima" <jl@team.test>;bo.chen@other.test;',
    ' José Lima < jl@team.test >\nmailto:bo.chen@other.test.',
    'José Lima <jl@team.test> bo.chen＠other.test JL@team.test',
  ])('reads the pasted list %j', text => {
    expect(commitText({recipients: [], text})).toEqual({
      recipients: [JOSE, BO],
      text: '',
    });
  });
});

describe('suggestContacts', () => {
  it.each([
    ['jose', [JOSE]],
    ['LIMA j', [JOSE]],
    ['chen', [BO]],
    ['bo.chen@o', [BO]],
    ['ima', []],
    [' ', []],
  ])('matches %j against the starts of words', (text, expectedContacts) => {
    expect(suggestContacts([JOSE, BO], {recipients: [], text})).toEqual(
      expectedContacts,
    );
  });

  it('omits a contact that is already a recipient', () => {
    expect(suggestContacts([JOSE], {recipients: [JOSE], text: 'jo'})).toEqual(
      [],
    );
  });
});

describe('summarizeRecipients', () => {
  it('names the user first', () => {
    expect(summarizeRecipients([JOSE, BO], [BO.address])).toBe('me, José Lima');
  });
});
