import {Injectable} from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  LessThanOrEqual,
  MoreThanOrEqual,
} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {addMilliseconds} from '../common/durations.js';
import {Rule} from '../rules/rule.entity.js';
import {
  type MessageUsage,
  createMessageUsageQuery,
} from '../usage/message-usage.js';
import {AnalysisClient} from './analysis/analysis-client.js';
import {applyAnalysis} from './analysis/apply-analysis.js';
import {
  SUPPRESSION_MS,
  type SuggestionDraft,
  buildSuggestions,
} from './build-suggestions.js';
import {Suggestion} from './suggestion.entity.js';

const MAX_MESSAGE_COUNT = 10_000;

@Injectable()
export class SuggestionRefreshService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly analysisClient: AnalysisClient,
  ) {}

  /** Replaces the account's pending suggestions with those that its usage supports at `now`. */
  async refreshSuggestions(account: Account, now: Date): Promise<void> {
    const drafts = await this.buildDrafts(account, now);
    await this.dataSource.transaction(async manager => {
      await lockAccount(manager, account.id);
      await replacePendingSuggestions(manager, account.id, drafts, now);
      await manager.delete(Suggestion, {
        accountId: account.id,
        resolvedAt: LessThanOrEqual(addMilliseconds(now, -SUPPRESSION_MS)),
      });
    });
  }

  /** Runs outside the account lock, which must not wait for the analysis model. */
  private async buildDrafts(
    account: Account,
    now: Date,
  ): Promise<SuggestionDraft[]> {
    const {manager} = this.dataSource;
    const accountId = account.id;
    const messages = await createMessageUsageQuery(manager, accountId)
      .limit(MAX_MESSAGE_COUNT)
      .getRawMany<MessageUsage>();
    const drafts = buildSuggestions({
      messages,
      rules: await manager.find(Rule, {
        where: {accountId},
        order: {position: 'ASC'},
      }),
      earlierSuggestions: await manager.findBy(Suggestion, {accountId}),
      observedSince: account.setupCompletedAt ?? now,
      now,
    });
    return applyAnalysis(
      drafts,
      await this.analysisClient.analyzeDrafts(drafts),
      messages,
    );
  }
}

/** A suggestion that still applies keeps its id, so that a card on the user's screen stays valid. */
async function replacePendingSuggestions(
  manager: EntityManager,
  accountId: string,
  drafts: SuggestionDraft[],
  startedAt: Date,
): Promise<void> {
  const pendingSuggestions = await manager.findBy(Suggestion, {
    accountId,
    status: 'pending',
  });
  const resolvedDuringRun = await manager.findBy(Suggestion, {
    accountId,
    resolvedAt: MoreThanOrEqual(startedAt),
  });
  const rows = drafts
    .filter(draft => !findEquivalent(resolvedDuringRun, draft))
    .map(({evidence, ...draft}) => {
      const previous = findEquivalent(pendingSuggestions, draft);
      return manager.create(Suggestion, {
        ...draft,
        id: previous?.id,
        accountId,
        evidenceCount: evidence.messages.length,
        status: 'pending',
        createdAt: previous?.createdAt ?? startedAt,
      });
    });
  await manager.delete(Suggestion, {accountId, status: 'pending'});
  await manager.insert(Suggestion, rows);
}

function findEquivalent(
  suggestions: Suggestion[],
  {senderAddress, proposedRule}: Omit<SuggestionDraft, 'evidence'>,
): Suggestion | undefined {
  return suggestions.find(
    suggestion =>
      suggestion.senderAddress === senderAddress &&
      suggestion.proposedRule.targetIntray === proposedRule.targetIntray,
  );
}
