import {z} from 'zod';

import {
  GMAIL_METHOD_NAMES,
  type GmailCall,
  isWriteMethod,
} from './gmail-call.js';

export const faultSchema = z.object({
  kind: z.enum([
    'unauthorized',
    'rateLimited',
    'quotaExceeded',
    'serverError',
    'notFound',
    'timeout',
    'writeDeferred',
    'responseDropped',
    'notificationDropped',
    'historyExpired',
    'emptyHistoryPage',
    'grantRevoked',
  ]),
  count: z.int().positive().optional(),
  method: z.enum(GMAIL_METHOD_NAMES).optional(),
  messageId: z.string().optional(),
});

export type Fault = z.infer<typeof faultSchema>;
export type FaultKind = Fault['kind'];
type CallFilter = Pick<Fault, 'method' | 'messageId'>;

/** `request` pauses before the call takes effect; `response` pauses after it. */
export type PauseStage = 'request' | 'response';

export interface PausedCall {
  /** Resolves when a matching call is waiting. */
  reached: Promise<GmailCall>;
  resume(): void;
}

interface Pause extends CallFilter {
  stage: PauseStage;
  waitForResume(call: GmailCall): Promise<void>;
}

function matchesCall(
  {method, messageId}: CallFilter,
  call: GmailCall,
): boolean {
  return (
    (!method || method === call.method) &&
    (!messageId || call.messageIds.includes(messageId))
  );
}

function canAffectCall(kind: FaultKind, call: GmailCall): boolean {
  switch (kind) {
    case 'notificationDropped':
      return false;
    case 'historyExpired':
    case 'emptyHistoryPage':
      return call.method === 'history.list';
    case 'responseDropped':
    case 'writeDeferred':
      return isWriteMethod(call.method);
    default:
      return true;
  }
}

/** The pending faults of one mailbox. Each affects the next `count` client calls that it matches. */
export class FaultInjector {
  private readonly faults = new Set<Fault & {count: number}>();
  private readonly pauses = new Set<Pause>();
  private readonly deferredWrites: (() => Promise<unknown>)[] = [];

  constructor(private readonly revokeGrant: () => void) {}

  inject(fault: Fault): void {
    if (fault.kind === 'grantRevoked') {
      this.revokeGrant();
    } else {
      this.faults.add({...fault, count: fault.count ?? 1});
    }
  }

  clear(): void {
    this.faults.clear();
  }

  pauseCall({
    stage = 'request',
    ...filter
  }: CallFilter & {stage?: PauseStage}): PausedCall {
    const reached = Promise.withResolvers<GmailCall>();
    const resumed = Promise.withResolvers<void>();
    this.pauses.add({
      ...filter,
      stage,
      waitForResume: call => {
        reached.resolve(call);
        return resumed.promise;
      },
    });
    return {reached: reached.promise, resume: resumed.resolve};
  }

  /** Applies the writes that `writeDeferred` faults intercepted, in order. */
  async applyDeferredWrites(): Promise<void> {
    for (const applyWrite of this.deferredWrites.splice(0)) {
      await applyWrite();
    }
  }

  deferWrite(applyWrite: () => Promise<unknown>): void {
    this.deferredWrites.push(applyWrite);
  }

  async waitWhilePaused(call: GmailCall, stage: PauseStage): Promise<void> {
    const pause = [...this.pauses].find(
      candidate => candidate.stage === stage && matchesCall(candidate, call),
    );
    if (pause) {
      this.pauses.delete(pause);
      await pause.waitForResume(call);
    }
  }

  consumeCallFault(call: GmailCall): FaultKind | undefined {
    return this.consumeFault(
      fault => canAffectCall(fault.kind, call) && matchesCall(fault, call),
    );
  }

  consumeNotificationFault(): FaultKind | undefined {
    return this.consumeFault(fault => fault.kind === 'notificationDropped');
  }

  private consumeFault(
    predicate: (fault: Fault) => boolean,
  ): FaultKind | undefined {
    const fault = [...this.faults].find(predicate);
    if (!fault) {
      return undefined;
    }
    fault.count -= 1;
    if (fault.count === 0) {
      this.faults.delete(fault);
    }
    return fault.kind;
  }
}
