import {act, screen} from '@testing-library/react-native';

import {pressButton, renderTab} from 'dev/testing/interactions';
import {queueMessageChange} from 'src/redux/mail/queueThunks';

const confirmAction = async (rowLabel: string, confirmLabel: string) => {
  await pressButton(rowLabel);
  await pressButton(confirmLabel);
};

describe('Remove sorting labels', () => {
  it('turns sorting off', async () => {
    await renderTab('Settings');

    await confirmAction('Remove sorting labels', 'Remove labels');

    expect(screen.getByText('Sorting is off')).toBeOnTheScreen();
  });

  it('does nothing when cancelled', async () => {
    const {backend} = await renderTab('Settings');

    await confirmAction('Remove sorting labels', 'Cancel');

    expect(backend.getRequests('DELETE /account/labels')).toEqual([]);
  });

  it('is reversed by Resume', async () => {
    await renderTab('Settings');
    await confirmAction('Remove sorting labels', 'Remove labels');

    await pressButton('Resume');

    expect(screen.queryByText('Sorting is off')).not.toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('revokes the session and returns to Welcome', async () => {
    const {backend} = await renderTab('Settings');

    await confirmAction('Sign out', 'Sign out');

    expect(backend.getRequests('POST /auth/revoke')).toHaveLength(1);
    expect(screen.getByText('Connect Gmail')).toBeOnTheScreen();
  });

  it('says that sorting continues', async () => {
    await renderTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/Sorting continues/)).toBeOnTheScreen();
  });

  it('counts the unsent actions', async () => {
    const {getStore, setOnline} = await renderTab('Settings');
    await setOnline(false);
    await act(
      () =>
        void getStore().dispatch(
          queueMessageChange(['message-1'], {archived: true}),
        ),
    );

    await pressButton('Sign out');

    expect(screen.getByText(/1 unsent action will be lost/)).toBeOnTheScreen();
  });

  it('works offline after a second confirmation', async () => {
    const {setOnline} = await renderTab('Settings');
    await setOnline(false);

    await confirmAction('Sign out', 'Sign out');
    await pressButton('Sign out anyway');

    expect(screen.getByText('Connect Gmail')).toBeOnTheScreen();
  });
});

describe('Delete account data', () => {
  it('warns that billing continues', async () => {
    await renderTab('Settings');

    await pressButton('Delete account data');

    expect(
      screen.getByText(/until you cancel it in the store/),
    ).toBeOnTheScreen();
  });

  it('deletes the account and returns to Welcome', async () => {
    const {backend} = await renderTab('Settings');

    await confirmAction('Delete account data', 'Delete');

    expect(backend.getRequests('DELETE /account')).toHaveLength(1);
    expect(screen.getByText('Connect Gmail')).toBeOnTheScreen();
  });

  it('stays in Settings when the request fails', async () => {
    const {backend} = await renderTab('Settings');
    backend.setFault('serverError', {route: 'DELETE /account'});

    await confirmAction('Delete account data', 'Delete');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });
});
