import {Injectable} from '@nestjs/common';
import {sumBy} from 'es-toolkit';
import {DataSource, IsNull} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {Clock} from '../config/clock.js';
import {mapSettings} from '../settings/settings.dto.js';
import {Settings} from '../settings/settings.entity.js';
import {computeNextRelease} from '../triage/compute-next-release.js';
import type {
  IntraySummariesDto,
  IntraySummaryDto,
  ReleasedMessagesDto,
  ReleasedReferenceDto,
} from './intray.dto.js';
import type {MessageIntray, ScheduledIntray} from './intray.js';
import {LISTED_MESSAGE} from './list-sections.js';
import {Message} from './message.entity.js';

const MAX_RELEASED_COUNT = 3000;
/** The format of `Date.prototype.toISOString`. */
const RECEIVED_AT_ISO_SQL = `to_char("receivedAt" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

type MessageCounts = Omit<IntraySummaryDto, 'nextReleaseAt'>;
type CountRow = MessageCounts & {intray: MessageIntray};

function sumCounts(rows: CountRow[], intrays: MessageIntray[]): MessageCounts {
  const matchingRows = rows.filter(row => intrays.includes(row.intray));
  return {
    unreadCount: sumBy(matchingRows, row => row.unreadCount),
    totalCount: sumBy(matchingRows, row => row.totalCount),
    heldCount: sumBy(matchingRows, row => row.heldCount),
  };
}

@Injectable()
export class IntraysService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listIntrays(account: Account): Promise<IntraySummariesDto> {
    const [settings, rows] = await Promise.all([
      this.dataSource.manager.findOneByOrFail(Settings, {
        accountId: account.id,
      }),
      this.countMessages(account.id),
    ]);
    const schedule = mapSettings(settings, account.timezone);
    const summarizeIntray = (intray: ScheduledIntray): IntraySummaryDto => ({
      ...sumCounts(rows, [intray]),
      nextReleaseAt: computeNextRelease(
        intray,
        this.clock.now(),
        schedule,
      ).toISOString(),
    });
    return {
      now: {...sumCounts(rows, ['now', 'unsorted']), nextReleaseAt: null},
      daily: summarizeIntray('daily'),
      weekly: summarizeIntray('weekly'),
    };
  }

  /** The mail that "Archive all" covers: everything that is not held, the latest release first. */
  async listReleasedMessages(
    accountId: string,
    intray: ScheduledIntray,
  ): Promise<ReleasedMessagesDto> {
    const items: ReleasedReferenceDto[] = [];
    // Each query follows an index. It selects the DTO itself, because converting dates in Node would dominate.
    for (const section of ['released', 'earlier'] as const) {
      const sectionItems = await this.dataSource
        .createQueryBuilder(Message, 'message')
        .select(['id', 'unread', 'version'])
        .addSelect(RECEIVED_AT_ISO_SQL, 'receivedAt')
        .addSelect(':section::text', 'section')
        .setParameters({section})
        .where({
          accountId,
          intray,
          inLatestRelease: section === 'released',
          heldUntil: IsNull(),
          ...LISTED_MESSAGE,
        })
        .orderBy('message.receivedAt', 'DESC')
        .limit(MAX_RELEASED_COUNT - items.length)
        .getRawMany<ReleasedReferenceDto>();
      items.push(...sectionItems);
    }
    return {items};
  }

  private countMessages(accountId: string): Promise<CountRow[]> {
    return this.dataSource
      .createQueryBuilder(Message, 'message')
      .select('message.intray', 'intray')
      .addSelect('COUNT(*)::int', 'totalCount')
      .addSelect('COUNT(message.heldUntil)::int', 'heldCount')
      .addSelect(
        'COUNT(*) FILTER (WHERE message.unread AND message.heldUntil IS NULL)::int',
        'unreadCount',
      )
      .where({accountId, ...LISTED_MESSAGE})
      .groupBy('message.intray')
      .getRawMany<CountRow>();
  }
}
