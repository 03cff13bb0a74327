import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {ApiError} from '../common/api-error.js';
import {Clock} from '../config/clock.js';
import {insertIgnoringConflicts} from '../database/insert-ignoring-conflicts.js';
import {isGmailError} from '../gmail/gmail-error.js';
import type {GoogleAuthorization} from '../gmail/gmail.types.js';
import {GoogleOAuthClient} from '../gmail/google-oauth-client.js';
import {GoogleTokenStore} from '../gmail/google-token-store.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {Settings} from '../settings/settings.entity.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {WatchService} from '../watch/watch.service.js';
import type {SessionDto, SignInRequest} from './auth.dto.js';
import {SessionsService} from './sessions.service.js';

@Injectable()
export class SignInService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly oauthClient: GoogleOAuthClient,
    private readonly tokenStore: GoogleTokenStore,
    private readonly sessionsService: SessionsService,
    private readonly watchService: WatchService,
  ) {}

  /** Creates the account of a new Google user, or reconnects the existing one. */
  async signIn(
    request: SignInRequest,
    currentSessionToken: string | undefined,
  ): Promise<SessionDto> {
    const currentAccount =
      await this.sessionsService.findAccount(currentSessionToken);
    const expectedAccountId = currentAccount?.id ?? request.expectedAccountId;
    const authorization = await this.exchangeCode(request);

    return this.dataSource.transaction(async manager => {
      const account = await this.findOrCreateAccount(
        manager,
        authorization,
        request.timezone,
      );
      if (expectedAccountId && account.id !== expectedAccountId) {
        throw new ApiError(
          409,
          'account_mismatch',
          'The code belongs to a different Google account',
        );
      }
      if (account.deletionRequestedAt) {
        throw new ApiError(
          409,
          'account_deleting',
          'The account is being deleted; retry later',
        );
      }
      await this.storeAuthorization(manager, account, authorization);
      const sessionToken = await this.sessionsService.createSession(
        manager,
        account.id,
      );
      return {sessionToken, accountId: account.id};
    });
  }

  private async exchangeCode({
    code,
    codeVerifier,
  }: SignInRequest): Promise<GoogleAuthorization> {
    const authorization = await this.oauthClient
      .exchangeCode(code, codeVerifier)
      .catch((error: unknown) => {
        throw isGmailError(error, 'grantRevoked')
          ? new ApiError(
              400,
              'invalid_code',
              'The code is used, expired, or does not match codeVerifier',
            )
          : error;
      });
    if (!authorization.hasMailScope) {
      throw new ApiError(
        403,
        'scope_missing',
        'The grant lacks the gmail.modify scope',
      );
    }
    return authorization;
  }

  private async findOrCreateAccount(
    manager: EntityManager,
    authorization: GoogleAuthorization,
    timezone: string,
  ): Promise<Account> {
    const now = this.clock.now();
    await insertIgnoringConflicts(manager, Account, [
      {
        ...authorization.identity,
        ...this.tokenStore.encryptTokens(authorization),
        timezone,
        createdAt: now,
        lastSeenAt: now,
      },
    ]);
    const {id} = await manager.findOneByOrFail(Account, {
      googleSub: authorization.identity.googleSub,
    });
    await insertIgnoringConflicts(manager, Settings, [{accountId: id}]);
    return lockAccount(manager, id);
  }

  private async storeAuthorization(
    manager: EntityManager,
    account: Account,
    authorization: GoogleAuthorization,
  ): Promise<void> {
    await manager.update(Account, account.id, {
      ...authorization.identity,
      ...this.tokenStore.encryptTokens(authorization),
      lastSeenAt: this.clock.now(),
      deviceLostAt: null,
      reconnectRequiredAt: null,
      // Revoking a grant ends its watch.
      watchExpiresAt: null,
    });
    if (account.setupCompletedAt) {
      await enqueueSync(this.jobQueue, account.id, manager);
      await this.watchService.enqueueRenewal(manager, account.id);
    }
  }
}
