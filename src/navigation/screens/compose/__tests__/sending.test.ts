import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {type Backend, createBackend} from 'dev/backend/createBackend';
import {BackendError} from 'dev/backend/routing';
import {REPLY_TEXT, writeResponse} from 'dev/testing/composeInteractions';
import {pressButton} from 'dev/testing/interactions';
import {advanceTime, renderApp} from 'dev/testing/renderApp';
import type {SendStatus} from 'src/apis/generatedApi';

const SEND_ROUTE = 'POST /send';
const MINUTE_MS = 60_000;

const listKeys = (backend: Backend) =>
  backend
    .getRequests(SEND_ROUTE)
    .map(request => request.headers['idempotency-key']);

const setSendStatus = (backend: Backend, status: SendStatus['status']) => {
  backend.routes['GET /send/:idempotencyKey'] = () => ({status});
};

/** Sends a reply that the server refuses once, and reopens its draft. */
const sendRefusedReply = async (error: BackendError) => {
  const backend = createBackend();
  backend.routes[SEND_ROUTE] = jest
    .fn(backend.routes[SEND_ROUTE])
    .mockReturnValueOnce(error.toResponse());
  setSendStatus(backend, 'unconfirmed');
  await renderApp({backend});
  await writeResponse();
  await pressButton('Send');
  await pressButton('Open');
  return backend;
};

const sendReplyOffline = async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await writeResponse();
  await pressButton('Send');
  await pressButton('Back');
  return app;
};

it('confirms a send and keeps no draft', async () => {
  await renderApp();
  await writeResponse();

  await pressButton('Send');
  await pressButton('Back');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText(/unsent draft|waiting to send/)).toBeNull();
});

it('keeps no draft when the closing keyboard commits an autocorrection', async () => {
  await renderApp();
  await writeResponse();
  const bodyInput = screen.getByLabelText('Message');
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));

  await fireEvent.changeText(bodyInput, `${REPLY_TEXT} `);
  await advanceTime(500);
  await pressButton('Back');

  expect(screen.queryByText(/unsent draft/)).toBeNull();
});

describe('offline', () => {
  it('sends once on reconnect, also after a restart', async () => {
    const {backend, setOnline, restartApp} = await sendReplyOffline();
    await restartApp();
    await advanceTime(2 * MINUTE_MS);

    await setOnline(true);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(listKeys(backend)).toHaveLength(1);
  });

  it('sends once after Retry on the queued draft', async () => {
    const {backend, setOnline} = await sendReplyOffline();
    await pressButton('1 email waiting to send');
    await pressButton('Retry');

    await setOnline(true);
    await advanceTime(2000);

    expect(listKeys(backend)).toHaveLength(1);
  });

  it('does not send a queued draft that is edited again', async () => {
    const {backend, setOnline} = await sendReplyOffline();
    await pressButton('1 email waiting to send');
    await pressButton('Edit');

    await setOnline(true);
    await advanceTime(2000);

    expect(listKeys(backend)).toEqual([]);
  });
});

describe('a refused send', () => {
  it("shows the server's error under the field and keeps the text", async () => {
    await sendRefusedReply(
      new BackendError(400, 'validation_failed', 'Invalid.', {
        to: 'Unknown address',
      }),
    );

    expect(screen.getByText('Unknown address')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(REPLY_TEXT);
  });

  it('is retried with the same idempotency key', async () => {
    const backend = await sendRefusedReply(
      new BackendError(422, 'gmail_rejected', 'Rejected.'),
    );
    const [firstKey] = listKeys(backend);

    await pressButton('Retry');

    expect(listKeys(backend)).toEqual([firstKey, firstKey]);
  });

  it('can be sent without an original that was deleted in Gmail', async () => {
    const backend = await sendRefusedReply(
      new BackendError(404, 'message_deleted', 'Deleted.'),
    );

    await pressButton('Send');

    expect(backend.getRequests(SEND_ROUTE)[1]?.body).not.toHaveProperty(
      'replyToMessageId',
    );
  });
});

describe('an unknown outcome', () => {
  const sendUnconfirmedReply = () =>
    sendRefusedReply(new BackendError(409, 'send_unconfirmed', 'Unconfirmed.'));

  it('is explained and not resent', async () => {
    const backend = await sendUnconfirmedReply();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('This may have been sent')).toBeOnTheScreen();
    expect(listKeys(backend)).toHaveLength(1);
  });

  it('closes the draft once the message is in Sent', async () => {
    const backend = await sendUnconfirmedReply();

    setSendStatus(backend, 'sent');
    await advanceTime(5000);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('is resent under a new key when the user asks', async () => {
    const backend = await sendUnconfirmedReply();

    await pressButton('Resend');
    await pressButton('Send again');

    expect(new Set(listKeys(backend)).size).toBe(2);
  });

  it('is not resent when the first copy arrives during the confirmation', async () => {
    const backend = await sendUnconfirmedReply();
    await pressButton('Resend');

    setSendStatus(backend, 'sent');
    await pressButton('Send again');

    expect(listKeys(backend)).toHaveLength(1);
  });
});
