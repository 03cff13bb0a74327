import {describe, expect, it} from 'vitest';

import {parseMessageMetadata} from './parse-message.js';

function parseMessage(headers: [string, string][], snippet = '') {
  return parseMessageMetadata({
    id: 'm1',
    threadId: 't1',
    internalDate: '1800000000000',
    snippet,
    payload: {headers: headers.map(([name, value]) => ({name, value}))},
  });
}

describe('parseMessageMetadata', () => {
  it.each([
    ['Ana Lima <Ana@Team.TEST>', 'Ana Lima', 'ana@team.test'],
    ['ana@team.test', '', 'ana@team.test'],
    ['Müller, Hans <hans@team.test>', 'Müller, Hans', 'hans@team.test'],
    ['=?UTF-8?Q?Jos=C3=A9?= <jose@team.test>', 'José', 'jose@team.test'],
    [
      '"alerts@bank.test" <other@team.test>',
      'alerts@bank.test',
      'other@team.test',
    ],
    [
      'Pete(a comment) <pete(account)@team.test(host)>',
      'Pete',
      'pete@team.test',
    ],
    ['postoffice', 'postoffice', ''],
  ])('parses the sender %s', (header, name, address) => {
    expect(parseMessage([['From', header]]).from).toEqual({name, address});
  });

  it('returns empty values for a message without headers', () => {
    expect(parseMessage([])).toMatchObject({
      from: {name: '', address: ''},
      to: [],
      subject: '',
      labelIds: [],
    });
  });

  it('ignores the case of header names', () => {
    expect(parseMessage([['SUBJECT', 'Lunch']]).subject).toBe('Lunch');
  });

  it('collects recipients from groups and repeated headers', () => {
    const {to} = parseMessage([
      ['To', 'Team: a@team.test, b@team.test;'],
      ['To', 'undisclosed-recipients:;'],
      ['To', 'c@team.test'],
    ]);

    expect(to.map(({address}) => address)).toEqual([
      'a@team.test',
      'b@team.test',
      'c@team.test',
    ]);
  });

  it('decodes an RFC 2047 word that Gmail left encoded', () => {
    const subject = 'Re: =?ISO-2022-JP?B?GyRCJUYlOSVIGyhC?=';

    expect(parseMessage([['Subject', subject]]).subject).toBe('Re: テスト');
  });

  it('keeps the text of an RFC 2047 word with an unknown charset', () => {
    expect(parseMessage([['Subject', '=?x-unknown?Q?Lunch?=']]).subject).toBe(
      'Lunch',
    );
  });

  it('unescapes the snippet once', () => {
    expect(parseMessage([], 'It&#39;s &lt;5 &amp;amp;').snippet).toBe(
      "It's <5 &amp;",
    );
  });

  it('strips NUL characters, encoded ones included', () => {
    expect(parseMessage([['Subject', 'a\0b =?UTF-8?Q?c=00d?=']]).subject).toBe(
      'ab cd',
    );
  });

  it('truncates an oversized address', () => {
    const {from} = parseMessage([['From', `<${'a'.repeat(5000)}@team.test>`]]);

    expect(from.address).toHaveLength(320);
  });
});
