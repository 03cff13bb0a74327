import {describe, expect, it} from 'vitest';

import {getReplyRecipients} from './get-reply-recipients.js';

const OWN_ADDRESSES = ['sam@owner.test', 'sam@work.test'];

function getRecipients(headers: {
  from: string;
  replyTo?: string[];
  to?: string[];
  cc?: string[];
}) {
  const mapAddresses = (addresses: string[] = []) =>
    addresses.map(address => ({name: '', address}));
  return getReplyRecipients(
    {
      from: {name: '', address: headers.from},
      replyTo: mapAddresses(headers.replyTo),
      to: mapAddresses(headers.to),
      cc: mapAddresses(headers.cc),
    },
    OWN_ADDRESSES,
  );
}

describe('getReplyRecipients', () => {
  it('prefers Reply-To to From', () => {
    const {replyToAddresses} = getRecipients({
      from: 'ana@team.test',
      replyTo: ['list@team.test'],
    });

    expect(replyToAddresses).toEqual(['list@team.test']);
  });

  it("leaves the user's aliases and plus addresses out of reply all", () => {
    const {replyAllCcAddresses} = getRecipients({
      from: 'ana@team.test',
      to: ['Sam+news@owner.test', 'bo@team.test'],
      cc: ['sam@work.test'],
    });

    expect(replyAllCcAddresses).toEqual(['bo@team.test']);
  });

  it('lists each person once', () => {
    const {replyAllCcAddresses} = getRecipients({
      from: 'ana@team.test',
      to: ['bo@team.test'],
      cc: ['Ana@team.test', 'BO@team.test'],
    });

    expect(replyAllCcAddresses).toEqual(['bo@team.test']);
  });

  it("answers the recipients of the user's own message", () => {
    const {replyToAddresses} = getRecipients({
      from: 'sam@owner.test',
      to: ['ana@team.test'],
    });

    expect(replyToAddresses).toEqual(['ana@team.test']);
  });

  it('answers the user for a note to self', () => {
    const {replyToAddresses} = getRecipients({
      from: 'sam@owner.test',
      to: ['sam@owner.test'],
    });

    expect(replyToAddresses).toEqual(['sam@owner.test']);
  });

  it('answers nobody when the sender has no address', () => {
    expect(
      getRecipients({from: '', to: ['bo@team.test']}).replyToAddresses,
    ).toEqual([]);
  });
});
