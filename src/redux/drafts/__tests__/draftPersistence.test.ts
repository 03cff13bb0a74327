import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen} from '@testing-library/react-native';

import {fillField, pressButton} from 'dev/testing/interactions';
import {
  PERSISTED_STATE_KEY,
  type TestApp,
  advanceTime,
  readPersistedState,
  renderApp,
} from 'dev/testing/renderApp';
import {createNewDraft} from 'src/helpers/drafts';
import {listIds} from 'src/helpers/messages';
import {signedOut} from 'src/redux/sessionSlice';

import {sendDraft} from '../draftThunks';
import {draftSaved, selectDrafts} from '../draftsSlice';

/** 300 KB in UTF-8, and the longest body that can be sent. */
const LONG_BODY = '長'.repeat(100_000);
const DRAFT_IDS = ['a', 'b', 'c', 'd'];

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
  await app.setOnline(false);
});

const saveDraft = async (id: string, body = 'Hello, Jo.') => {
  const content = {...createNewDraft(id, 'mailto:jo@team.test'), body};
  await act(() => app.getStore().dispatch(draftSaved(content)));
  await advanceTime(100);
};

const queueDraft = async (id: string) => {
  await act(() => app.getStore().dispatch(sendDraft(id)));
  await advanceTime(100);
};

const restartOnline = async () => {
  await app.restartApp();
  await app.setOnline(true);
  await advanceTime(1000);
};

const listDraftIds = () => listIds(selectDrafts(app.getStore().getState()));

describe('1.2 MB of queued sends', () => {
  beforeEach(async () => {
    for (const id of DRAFT_IDS) {
      await saveDraft(id, LONG_BODY);
      await queueDraft(id);
    }
  });

  it('adds no text to the persisted state', async () => {
    expect(Buffer.byteLength(await readPersistedState())).toBeLessThan(20_000);
  });

  it('is sent whole and in order after a restart', async () => {
    await restartOnline();

    expect(app.backend.getRequests('POST /send')).toMatchObject(
      DRAFT_IDS.map(id => ({
        headers: {'idempotency-key': id},
        body: {body: LONG_BODY},
      })),
    );
  });
});

describe('a crash between the writes of a draft and of the queue', () => {
  it('does not lose a send', async () => {
    await saveDraft('a');
    const stateWithoutSend = await readPersistedState();
    await queueDraft('a');
    await AsyncStorage.setItem(PERSISTED_STATE_KEY, stateWithoutSend);

    await restartOnline();

    expect(app.backend.getRequests('POST /send')).toHaveLength(1);
  });

  it('does not restore a cancelled send', async () => {
    await saveDraft('a');
    await queueDraft('a');
    const stateWithSend = await readPersistedState();
    await pressButton('1 email waiting to send');
    await pressButton('Edit');
    await AsyncStorage.setItem(PERSISTED_STATE_KEY, stateWithSend);

    await restartOnline();

    expect(app.backend.getRequests('POST /send')).toEqual([]);
  });
});

it('restores the most recently edited draft first', async () => {
  for (const id of ['a', 'b', 'c', 'b']) {
    await saveDraft(id);
  }

  await app.restartApp();

  expect(listDraftIds()).toEqual(['b', 'c', 'a']);
});

it('restores the other drafts when one file is corrupt', async () => {
  await app.services.draftStorage.setItem('a', '{"id":');
  await saveDraft('b');

  await app.restartApp();

  expect(listDraftIds()).toEqual(['b']);
});

it('reports a draft that could not be written', async () => {
  jest
    .spyOn(app.services.draftStorage, 'setItem')
    .mockRejectedValue(new Error('No space left on device'));
  await pressButton('New message');

  await fillField('Subject', 'Picnic');

  expect(await screen.findByText(/^Draft not saved/)).toBeOnTheScreen();
});

it('deletes the files at sign-out', async () => {
  await saveDraft('a');

  await act(() => app.getStore().dispatch(signedOut()));

  expect(await app.services.draftStorage.listKeys()).toEqual([]);
});

it('discards the drafts of an unknown account at sign-in', async () => {
  await saveDraft('a');
  await AsyncStorage.clear();
  await app.services.secureStorage.deleteItem('sessionToken');
  await restartOnline();

  await pressButton('Connect Gmail');

  expect(listDraftIds()).toEqual([]);
});
