import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {ANALYSIS_MODEL_PATH} from '../../dev/fakes/analysis/fake-analysis-model.js';
import {Config} from '../../src/config/config.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  createObservedAccount,
  listSuggestions,
} from './create-observed-account.js';

describe('the analysis model', () => {
  let server: TestServer;
  let account: TestAccount;

  beforeAll(async () => {
    server = await startTestServer();
    // The fakes' port is known only after the start.
    server.app.get(Config).analysisModelUrl =
      server.fakes.url + ANALYSIS_MODEL_PATH;
    account = await createObservedAccount(server);
    await server.advanceClock({days: 8});
  });

  beforeEach(() => {
    server.fakes.analysisModel.override = undefined;
  });

  afterAll(() => server.close());

  it('drafts the reason', async () => {
    await server.advanceClock({days: 1});

    expect(await listSuggestions(account)).toMatchObject([
      {reason: 'You treated 3 emails from dana@team.test as now mail.'},
    ]);
  });

  it('receives only sender addresses and counts', () => {
    const prompt: unknown = JSON.parse(
      server.fakes.analysisModel.prompts[0] ?? 'null',
    );

    expect(prompt).toEqual({
      senders: [
        {
          senderAddress: 'dana@team.test',
          behaviour: 'openedQuickly',
          targetIntray: 'now',
          evidenceCount: 3,
          sampleSize: 3,
        },
      ],
    });
  });

  it.each([
    ['times out', 'timeout'],
    ['fails', 'serverError'],
    ['returns prose', {content: 'Here are my suggestions.'}],
    ['returns JSON of another shape', {content: '{"suggestions": 3}'}],
  ] as const)(
    'leaves the template reason when it %s',
    async (_description, override) => {
      server.fakes.analysisModel.override = override;
      const newAccount = await createObservedAccount(server);

      await server.advanceClock({days: 8});

      expect(await listSuggestions(newAccount)).toMatchObject([
        {
          reason:
            'You opened 3 recent emails from Dana Okafor within a minute.',
        },
      ]);
    },
  );
});
