import {Injectable} from '@nestjs/common';
import {hash, randomBytes} from 'node:crypto';
import {DataSource, type EntityManager} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {MINUTE_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {Settings} from '../settings/settings.entity.js';
import {Session} from './session.entity.js';

const TOKEN_BYTE_COUNT = 32;
const LAST_SEEN_RESOLUTION_MS = 10 * MINUTE_MS;

function hashToken(sessionToken: string): string {
  return hash('sha256', sessionToken);
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Returns the bearer token. */
  async createSession(
    manager: EntityManager,
    accountId: string,
  ): Promise<string> {
    const sessionToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await manager.insert(Session, {
      tokenHash: hashToken(sessionToken),
      accountId,
      createdAt: this.clock.now(),
    });
    return sessionToken;
  }

  async findAccount(sessionToken: string | undefined): Promise<Account | null> {
    if (!sessionToken) {
      return null;
    }
    return this.dataSource
      .createQueryBuilder(Account, 'account')
      .innerJoin(Session, 'session', 'session.accountId = account.id')
      .where('session.tokenHash = :tokenHash', {
        tokenHash: hashToken(sessionToken),
      })
      .andWhere('account.deletionRequestedAt IS NULL')
      .getOne();
  }

  /** Writes only when `lastSeenAt` is outdated or `deviceLostAt` must be cleared. */
  async recordContact({id, lastSeenAt, deviceLostAt}: Account): Promise<void> {
    const now = this.clock.now();
    if (deviceLostAt) {
      await this.dataSource.manager.update(Account, id, {
        lastSeenAt: now,
        deviceLostAt: null,
      });
    } else if (addMilliseconds(lastSeenAt, LAST_SEEN_RESOLUTION_MS) <= now) {
      await this.dataSource.manager.update(Account, id, {lastSeenAt: now});
    }
  }

  endSession(accountId: string, sessionToken: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await manager.update(Account, accountId, {
        deviceLostAt: this.clock.now(),
      });
      await manager.update(Settings, {accountId}, {pushToken: null});
      await manager.delete(Session, {tokenHash: hashToken(sessionToken)});
    });
  }
}
