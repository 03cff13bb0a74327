import {Account} from '../accounts/account.entity.js';
import {Session} from '../auth/session.entity.js';
import {ImportItem} from '../import/import-item.entity.js';
import {ImportState} from '../import/import-state.entity.js';
import {Message} from '../messages/message.entity.js';
import {SearchEntry} from '../messages/search-entry.entity.js';
import {PushEntry} from '../push/push-entry.entity.js';
import {Rule} from '../rules/rule.entity.js';
import {SendAttempt} from '../send/send-attempt.entity.js';
import {Correspondent} from '../sent-mail/correspondent.entity.js';
import {SentMessage} from '../sent-mail/sent-message.entity.js';
import {Settings} from '../settings/settings.entity.js';
import {Subscription} from '../subscriptions/subscription.entity.js';
import {Suggestion} from '../suggestions/suggestion.entity.js';
import {LabelWrite} from '../sync/label-write.entity.js';
import {PendingRead} from '../sync/pending-read.entity.js';
import {LabelChange} from '../triage/label-change.entity.js';
import {PendingRelease} from '../triage/pending-release.entity.js';
import {ProcessedAction} from '../triage/processed-action.entity.js';
import {UsageEvent} from '../usage/usage-event.entity.js';

export const ENTITIES = [
  Account,
  Correspondent,
  ImportItem,
  ImportState,
  LabelChange,
  LabelWrite,
  Message,
  PendingRead,
  PendingRelease,
  ProcessedAction,
  PushEntry,
  Rule,
  SearchEntry,
  SendAttempt,
  SentMessage,
  Session,
  Settings,
  Subscription,
  Suggestion,
  UsageEvent,
];
