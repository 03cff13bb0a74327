import {randomBytes, randomUUID} from 'node:crypto';
import type {z} from 'zod';

import {type ApiClient, requireSuccess} from '../../dev/api-client.js';
import type {DevStack} from '../../dev/dev-stack.js';
import type {ReceivedPush} from '../../dev/fakes/expo/fake-expo.js';
import type {
  FakeMailbox,
  MessageInput,
} from '../../dev/fakes/gmail/fake-mailbox.js';
import type {
  MailboxProfile,
  MessageReference,
} from '../../dev/fakes/gmail/mailbox-state.js';
import {DEFAULT_SETUP, signIn} from '../../dev/sign-in.js';
import {type IdleOptions, waitUntilIdle} from '../../dev/wait-for-work.js';
import {HOUR_MS, addMilliseconds} from '../../src/common/durations.js';
import type {Intray} from '../../src/messages/intray.js';
import type {MessageDto} from '../../src/messages/message.dto.js';
import type {RuleDto, ruleCreationSchema} from '../../src/rules/rule.dto.js';
import type {SettingsChanges} from '../../src/settings/settings.dto.js';

export interface TestAccountOptions extends Partial<MailboxProfile> {
  timezone?: string;
  /** Overrides the defaults of Setup and Settings. */
  settings?: SettingsChanges;
  /** Mail that the mailbox holds before sign-in. */
  existingMessages?: MessageInput[];
  skipSetup?: boolean;
}

export type TestRuleInput = Omit<z.input<typeof ruleCreationSchema>, 'name'> & {
  name?: string;
};

export class TestAccount {
  readonly pushToken = `ExponentPushToken[${randomUUID()}]`;
  private createdRuleCount = 0;

  private constructor(
    private readonly stack: DevStack,
    readonly id: string,
    readonly api: ApiClient,
    readonly mailbox: FakeMailbox,
    private readonly timezone: string,
  ) {}

  /** Signs in to a new mailbox, completes Setup, registers a push token and waits for the import. */
  static async create(
    stack: DevStack,
    options: TestAccountOptions,
  ): Promise<TestAccount> {
    const {
      timezone = 'UTC',
      settings,
      existingMessages = [],
      skipSetup,
      ...profile
    } = options;
    const mailbox = stack.fakes.gmail.createMailbox({
      emailAddress: `user-${randomBytes(4).toString('hex')}@mailbox.test`,
      ...profile,
    });
    const oneHourAgo = addMilliseconds(stack.fakes.clock.now(), -HOUR_MS);
    for (const message of existingMessages) {
      await mailbox.deliverMessage({receivedAt: oneHourAgo, ...message});
    }

    const api = await signIn(stack, mailbox.emailAddress, timezone);
    const {id} = await requireSuccess(api.get<{id: string}>('/account'));
    const account = new TestAccount(stack, id, api, mailbox, timezone);
    if (!skipSetup) {
      await account.completeSetup(settings);
      await account.waitUntilIdle();
    }
    return account;
  }

  get emailAddress(): string {
    return this.mailbox.emailAddress;
  }

  /** Does not wait for the import. */
  async completeSetup(settings: SettingsChanges = {}): Promise<void> {
    await requireSuccess(
      this.api.post('/account/setup', {...DEFAULT_SETUP, ...settings}),
    );
    await requireSuccess(
      this.api.patch('/settings', {pushToken: this.pushToken, ...settings}),
    );
  }

  /** Grants access again and replaces the session of `api`. */
  async reconnect(): Promise<void> {
    const {sessionToken} = await signIn(
      this.stack,
      this.emailAddress,
      this.timezone,
    );
    this.api.sessionToken = sessionToken;
    await this.waitUntilIdle();
  }

  /** Also waits for the sync that the notification starts. `mailbox.deliverMessage` does not wait. */
  async deliverMessage(input?: MessageInput): Promise<MessageReference> {
    const message = await this.mailbox.deliverMessage(input);
    await this.waitUntilIdle();
    return message;
  }

  createTestRule(rule: TestRuleInput): Promise<RuleDto> {
    this.createdRuleCount += 1;
    return requireSuccess(
      this.api.post<RuleDto>('/rules', {
        name: `Rule ${this.createdRuleCount}`,
        ...rule,
      }),
    );
  }

  async sync(): Promise<void> {
    await requireSuccess(this.api.post('/account/sync'));
    await this.waitUntilIdle();
  }

  waitUntilIdle(options: Omit<IdleOptions, 'accountId'> = {}): Promise<void> {
    return waitUntilIdle(this.stack, {...options, accountId: this.id});
  }

  /** The first page of an intray. */
  async listMessages(intray: Intray): Promise<MessageDto[]> {
    const {items} = await requireSuccess(
      this.api.get<{items: MessageDto[]}>(
        `/messages?intray=${intray}&limit=100`,
      ),
    );
    return items;
  }

  getPushes(): ReceivedPush[] {
    return this.stack.fakes.expo.getPushes(this.pushToken);
  }

  /** Omits silent pushes, which have no title. */
  getPushTitles(): string[] {
    return this.getPushes().flatMap(push => push.title ?? []);
  }
}
