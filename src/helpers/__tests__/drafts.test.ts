import {createMessage} from 'dev/backend/fixtures/messages';

import {createNewDraft, createResponseDraft, validateDraft} from '../drafts';

describe('createNewDraft', () => {
  it('reads the fields of a mailto URL', () => {
    const draft = createNewDraft(
      'draft',
      'mailto:ana+shop@team.test?Cc=bo%40team.test&subject=C++%20help&body=Why?%0A100%',
    );

    expect(draft).toMatchObject({
      to: {recipients: [{address: 'ana+shop@team.test'}]},
      cc: {recipients: [{address: 'bo@team.test'}]},
      subject: 'C++ help',
      body: 'Why?\n100%',
    });
  });
});

describe('createResponseDraft', () => {
  it.each([
    ['reply', 'Lunch', 'Re: Lunch'],
    ['reply', 'RE: Lunch', 'RE: Lunch'],
    ['forward', 'Re: Lunch', 'Fwd: Re: Lunch'],
  ] as const)(
    'gives a %s to %j the subject %j',
    (mode, subject, expectedSubject) => {
      expect(
        createResponseDraft('draft', mode, createMessage({subject})).subject,
      ).toBe(expectedSubject);
    },
  );

  it("does not put the sender's name on a different Reply-To address", () => {
    const message = {...createMessage(), replyToAddresses: ['list@other.test']};

    expect(
      createResponseDraft('draft', 'reply', message).to.recipients,
    ).toEqual([{name: '', address: 'list@other.test'}]);
  });
});

describe('validateDraft', () => {
  it('refuses more than 500 recipients', () => {
    const addresses = Array.from(
      {length: 501},
      (_, index) => `user${index}@team.test`,
    );

    expect(
      validateDraft(createNewDraft('draft', `mailto:${addresses.join()}`)),
    ).toEqual({to: 'An email can go to at most 500 people'});
  });
});
