import {fireEvent, screen} from '@testing-library/react-native';
import {openURL} from 'expo-linking';

import {createBackend} from 'dev/backend/createBackend';
import {createContent} from 'dev/backend/fixtures/messageContents';
import {findMessage} from 'dev/backend/routes/messages';
import {BackendError} from 'dev/backend/routing';
import {pressButton} from 'dev/testing/interactions';
import {renderApp} from 'dev/testing/renderApp';

jest.mock('expo-linking', () => ({openURL: jest.fn()}));

const MESSAGE_ROUTE = 'GET /messages/:id';

const openLeaseMessage = async (backend = createBackend()) => {
  const app = await renderApp({backend});
  await pressButton(/Lease renewal/);
  return {...app, serverMessage: findMessage(backend.state, 'lease')};
};

const pressLink = (url: string) =>
  fireEvent(
    screen.getByTestId('html-view'),
    'message',
    JSON.stringify({type: 'link', url}),
  );

describe('content', () => {
  it('shows the body', async () => {
    await openLeaseMessage();

    expect(screen.getByText(/The landlord agreed/)).toBeOnTheScreen();
  });

  it('names the rule that sorted the message', async () => {
    await openLeaseMessage();

    expect(screen.getByText('Now · Replies to me')).toBeOnTheScreen();
  });

  it('shows the cached row before the body arrives', async () => {
    const backend = createBackend();
    backend.setFault('timeout', {route: MESSAGE_ROUTE});

    await openLeaseMessage(backend);

    expect(
      screen.getByRole('heading', {name: 'Re: Lease renewal'}),
    ).toBeOnTheScreen();
  });

  it('reveals the addresses', async () => {
    await openLeaseMessage();

    await pressButton(/to me, Marco Silva/);

    expect(
      screen.getByText('Marco Silva <marco@silva.test>'),
    ).toBeOnTheScreen();
  });

  it('allows remote images only on request', async () => {
    await openLeaseMessage();
    expect(screen.getByTestId('html-view')).toHaveTextContent(/img-src data:;/);

    await pressButton('Show');

    expect(screen.getByTestId('html-view')).toHaveTextContent(
      /img-src data: https:;.*<img src="https:/,
    );
  });

  it('expands an earlier message of the conversation', async () => {
    await openLeaseMessage();

    await pressButton(/Could you send the final version/);

    expect(
      screen.getByText(/<p>Could you send the final version/),
    ).toBeOnTheScreen();
  });

  it('offers the browser for a body above the size limit', async () => {
    const backend = createBackend();
    backend.routes[MESSAGE_ROUTE] = ({state, params}) => {
      const message = findMessage(state, params.id);
      return {...message, ...createContent(message), html: null};
    };

    await openLeaseMessage(backend);

    expect(screen.getByText('Too large to show')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  const createFailingBackend = () => {
    const backend = createBackend();
    backend.setFault('serverError', {route: MESSAGE_ROUTE});
    return backend;
  };

  it('loads the body on retry', async () => {
    const {backend} = await openLeaseMessage(createFailingBackend());
    backend.clearFaults();

    await pressButton('Retry');

    expect(screen.getByText(/The landlord agreed/)).toBeOnTheScreen();
  });

  it('leaves a message unread when its body could not be shown', async () => {
    const {serverMessage} = await openLeaseMessage(createFailingBackend());

    expect(serverMessage.unread).toBe(true);
  });

  it('says that a message was deleted in Gmail', async () => {
    const backend = createBackend();
    backend.routes[MESSAGE_ROUTE] = () => {
      throw new BackendError(404, 'message_deleted', 'Deleted.');
    };

    await openLeaseMessage(backend);

    expect(
      screen.getByText('This email was deleted in Gmail.'),
    ).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('marks the message read', async () => {
    const {serverMessage} = await openLeaseMessage();

    expect(serverMessage.unread).toBe(false);
  });

  it('marks the message unread again', async () => {
    const {serverMessage} = await openLeaseMessage();

    await pressButton('Mark unread');

    expect(serverMessage.unread).toBe(true);
  });

  it('archives the message and closes it', async () => {
    const {serverMessage} = await openLeaseMessage();

    await pressButton('Archive');

    expect(serverMessage.archived).toBe(true);
    expect(screen.queryByRole('button', {name: 'Reply'})).toBeNull();
  });

  it('moves the message', async () => {
    const {serverMessage} = await openLeaseMessage();

    await pressButton('Move');
    await pressButton(/^Weekly/);

    expect(serverMessage.intray).toBe('weekly');
  });

  it("opens Gmail's page for the message", async () => {
    const {services} = await openLeaseMessage();

    await pressButton('Open in browser');

    expect(services.browser.openUrl).toHaveBeenCalledWith(
      'https://mail.google.com/mail/#all/lease',
    );
  });
});

describe('links', () => {
  it('opens a web link in the in-app browser', async () => {
    const {services} = await openLeaseMessage();

    await pressLink('https://raman.test/lease');

    expect(services.browser.openUrl).toHaveBeenCalledWith(
      'https://raman.test/lease',
    );
  });

  it('opens a mailto link in Compose', async () => {
    await openLeaseMessage();

    await pressLink('mailto:landlord@alder.test?subject=Keys');

    expect(await screen.findByText('landlord@alder.test')).toBeOnTheScreen();
  });

  it('opens a tel link in the dialler', async () => {
    await openLeaseMessage();

    await pressLink('tel:+15550100');

    expect(openURL).toHaveBeenCalledWith('tel:+15550100');
  });

  it('ignores a link into an app', async () => {
    const {services} = await openLeaseMessage();

    await pressLink('stillpost://auth?code=1');

    expect(services.browser.openUrl).not.toHaveBeenCalled();
    expect(openURL).not.toHaveBeenCalled();
  });
});

describe('attachments', () => {
  it.each([
    ['Open', 'openFile'],
    ['Share', 'shareFile'],
  ] as const)('%s hands the file to the system', async (label, methodName) => {
    const {services} = await openLeaseMessage();

    await pressButton(new RegExp(`^${label} Lease 2027.txt`));

    expect(services.fileSharing[methodName].mock.lastCall?.[0].url).toMatch(
      /\/messages\/lease\/attachments\/0$/,
    );
  });

  it('reports a failed download', async () => {
    const {services} = await openLeaseMessage();
    services.fileSharing.openFile.mockRejectedValue(new Error('Timeout'));

    await pressButton(/^Open Lease 2027.txt/);

    expect(screen.getByText(/The file didn’t download/)).toBeOnTheScreen();
  });
});
