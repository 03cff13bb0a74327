import {screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {createSuggestion} from 'dev/backend/fixtures/suggestions';
import {pressButton, renderTab} from 'dev/testing/interactions';

const REASON = 'You opened 4 recent emails from Dana Okafor within 5 minutes.';

describe('SuggestionsSection', () => {
  it('shows the reason and the match count', async () => {
    await renderTab('Rules');

    expect(screen.getByText(REASON)).toBeOnTheScreen();
    expect(screen.getByText('Would have matched 9 emails')).toBeOnTheScreen();
  });

  it('replaces an accepted card with its rule', async () => {
    await renderTab('Rules');

    await pressButton(/^Accept/);

    expect(screen.queryByText(REASON)).toBeNull();
    expect(screen.getByRole('switch', {name: /Dana Okafor/})).toBeChecked();
  });

  it('asks before a suggestion becomes the first rule', async () => {
    const backend = createBackend();
    backend.state.account.sortingState = 'noRules';
    backend.state.account.entitlement.status = 'none';
    await renderTab('Rules', backend);

    await pressButton(/^Accept/);
    await pressButton('Cancel');

    expect(backend.getRequests('POST /suggestions/:id/accept')).toEqual([]);
  });

  it('accepts the suggestion with the changes made in the editor', async () => {
    const {backend, user} = await renderTab('Rules');

    await pressButton(/^Edit suggestion/);
    await user.press(screen.getByRole('radio', {name: 'Weekly'}));
    await pressButton('Save');

    expect(backend.state.rules.at(-1)).toMatchObject({
      name: 'Dana Okafor',
      targetIntray: 'weekly',
      origin: 'suggestion',
    });
  });

  it('removes a dismissed card before the server responds', async () => {
    const {backend} = await renderTab('Rules');
    backend.setFault('timeout', {route: 'POST /suggestions/:id/dismiss'});

    await pressButton(/^Dismiss suggestion/);

    expect(screen.queryByText(REASON)).toBeNull();
  });

  it('restores the card when the dismissal fails', async () => {
    const {setOnline} = await renderTab('Rules');
    await setOnline(false);

    await pressButton(/^Dismiss suggestion/);

    expect(screen.getByText(REASON)).toBeOnTheScreen();
    expect(screen.getByText(/^Not dismissed/)).toBeOnTheScreen();
  });

  it('shows more than two cards only on request', async () => {
    const backend = createBackend();
    backend.state.suggestions.push(
      createSuggestion('Jo Whitaker', 'jo@team.test'),
      createSuggestion('Kenji Mori', 'kenji@team.test'),
    );
    await renderTab('Rules', backend);

    await pressButton('Show 1 more suggestion');

    expect(screen.getAllByRole('button', {name: /^Accept/})).toHaveLength(3);
  });

  it('retries after a failed load', async () => {
    const backend = createBackend();
    backend.setFault('serverError', {route: 'GET /suggestions'});
    await renderTab('Rules', backend);
    backend.clearFaults();

    await pressButton('Retry');

    expect(screen.getByText(REASON)).toBeOnTheScreen();
  });
});
