import {screen} from '@testing-library/react-native';

import type {Backend} from 'dev/backend/createBackend';
import {REPLY_TEXT, writeResponse} from 'dev/testing/composeInteractions';
import {fillField, pressButton} from 'dev/testing/interactions';
import {advanceTime, renderApp} from 'dev/testing/renderApp';

const listSentBodies = (backend: Backend) =>
  backend.getRequests('POST /send').map(request => request.body);

const openNewMessage = async () => {
  const app = await renderApp();
  await pressButton('New message');
  return app;
};

describe('responses', () => {
  it('sends a reply to the sender', async () => {
    const {backend} = await renderApp();
    await writeResponse();

    await pressButton('Send');

    expect(listSentBodies(backend)).toEqual([
      {
        to: ['"Priya Raman" <priya@raman.test>'],
        cc: [],
        subject: 'Re: Lease renewal',
        body: REPLY_TEXT,
        replyToMessageId: 'lease',
      },
    ]);
  });

  it('shows the quoted message', async () => {
    await renderApp();

    await writeResponse();

    expect(screen.getByText(/, Priya Raman wrote:$/)).toBeOnTheScreen();
  });

  it('copies the other recipients on reply all', async () => {
    const {backend} = await renderApp();
    await writeResponse('Reply all');

    await pressButton('Send');

    expect(listSentBodies(backend)).toMatchObject([
      {cc: ['"Marco Silva" <marco@silva.test>']},
    ]);
  });

  it('forwards to a typed address', async () => {
    const {backend} = await renderApp();
    await writeResponse('Forward');
    await fillField('To', 'ana@team.test');

    await pressButton('Send');

    expect(listSentBodies(backend)).toMatchObject([
      {to: ['ana@team.test'], forwardMessageId: 'lease'},
    ]);
  });
});

describe('recipients', () => {
  it('completes a name', async () => {
    const {backend} = await openNewMessage();
    await fillField('To', 'whit');

    await pressButton('Add Jo Whitaker <jo@team.test>');
    await pressButton('Send');

    expect(listSentBodies(backend)).toMatchObject([
      {to: ['"Jo Whitaker" <jo@team.test>']},
    ]);
  });

  it('removes a chip', async () => {
    const {backend} = await openNewMessage();
    await fillField('To', 'ana@team.test, bo@team.test,');

    await pressButton('ana@team.test');
    await pressButton('Remove ana@team.test');
    await pressButton('Send');

    expect(listSentBodies(backend)).toMatchObject([{to: ['bo@team.test']}]);
  });

  it.each([
    ['', 'Add someone to send this to'],
    ['ana@team', '“ana@team” isn’t an email address'],
  ])('refuses to send to %j', async (text, expectedError) => {
    const {backend} = await openNewMessage();
    await fillField('To', text);

    await pressButton('Send');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listSentBodies(backend)).toEqual([]);
  });
});

describe('drafts', () => {
  it('survives a restart while it is being written', async () => {
    const {restartApp} = await renderApp();
    await writeResponse();
    await advanceTime(500);

    await restartApp();
    await pressButton('1 unsent draft');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(REPLY_TEXT);
  });

  it('is resumed by answering the same message again', async () => {
    await renderApp();
    await writeResponse();
    await pressButton('Close');

    await pressButton('Reply');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(REPLY_TEXT);
  });

  it('is reported as saved on closing', async () => {
    await openNewMessage();
    await fillField('Subject', 'Picnic');

    await pressButton('Close');

    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  it('is not created when nothing was typed', async () => {
    await openNewMessage();

    await pressButton('Close');

    expect(screen.queryByText(/unsent draft/)).toBeNull();
  });

  it('is chosen from a list when there are several', async () => {
    await renderApp();
    for (const subject of ['Picnic', 'Tickets']) {
      await pressButton('New message');
      await fillField('Subject', subject);
      await pressButton('Close');
    }

    await pressButton('2 unsent drafts');
    await pressButton(/^Picnic/);

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Picnic');
  });

  it('is discarded after a confirmation', async () => {
    await openNewMessage();
    await fillField('Subject', 'Picnic');

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.getByRole('button', {name: 'New message'})).toBeOnTheScreen();
    expect(screen.queryByText(/unsent draft/)).toBeNull();
  });
});
