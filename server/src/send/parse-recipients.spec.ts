import {describe, expect, it} from 'vitest';

import {parseRecipients} from './parse-recipients.js';

function listAddresses(entry: string): string[] {
  return parseRecipients([entry]).recipients.map(({address}) => address);
}

describe('parseRecipients', () => {
  it.each([
    ' ana@team.test ',
    'ana@TEAM.test',
    'ana@team.test,',
    'ana@team.test.',
    '<ana@team.test>',
    '"ana@team.test"',
    'mailto:ana@team.test',
    'ana＠team.test',
    '\u200bana@team.test\u00a0',
  ])('reads %j as the clean address', entry => {
    expect(parseRecipients([entry])).toEqual(
      parseRecipients(['ana@team.test']),
    );
  });

  it.each([', ', ';', ' ', '\n', '\t'])('splits a list on %j', separator => {
    expect(listAddresses(`ana@team.test${separator}Bo <bo@team.test>`)).toEqual(
      ['ana@team.test', 'bo@team.test'],
    );
  });

  it.each([
    ['Ana Lima <ana@team.test>', 'Ana Lima'],
    ['"Lima, Ana" <ana@team.test>', 'Lima, Ana'],
    ['Lima, Ana <ana@team.test>', 'Lima, Ana'],
  ])('reads the name in %s', (entry, name) => {
    expect(parseRecipients([entry]).recipients).toEqual([
      {name, address: 'ana@team.test'},
    ]);
  });

  it.each(["o'neil@team.test", 'Reply+AbC=1@team.test'])(
    'keeps the local part of %s',
    address => {
      expect(listAddresses(address)).toEqual([address]);
    },
  );

  it('encodes an internationalised domain', () => {
    expect(listAddresses('ana@münchen.test')).toEqual([
      'ana@xn--mnchen-3ya.test',
    ]);
  });

  it.each([
    'ana',
    'ana@',
    '@team.test',
    'ana@team',
    'a@b@team.test',
    'ana@team..test',
    'ana@team.test/path',
  ])('reports %s as invalid', entry => {
    expect(parseRecipients([entry])).toEqual({
      recipients: [],
      invalidEntries: [entry],
    });
  });
});
