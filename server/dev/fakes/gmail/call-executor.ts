import {once} from 'es-toolkit';
import type {Response} from 'express';
import {ZodError, prettifyError} from 'zod';

import type {AdjustableClock} from '../../adjustable-clock.js';
import type {FaultKind} from './fault-injector.js';
import {isWriteMethod} from './gmail-call.js';
import {FakeGmailError, type GmailErrorReason} from './gmail-error.js';
import type {GmailMethod, MethodContext} from './methods/gmail-method.js';

export interface CallResult {
  status: number;
  body?: unknown;
}

const ERROR_REASONS_BY_FAULT_KIND: Partial<
  Record<FaultKind, GmailErrorReason>
> = {
  unauthorized: 'authError',
  rateLimited: 'tooManyRequests',
  quotaExceeded: 'rateLimitExceeded',
  serverError: 'backendError',
  notFound: 'notFound',
};

/** Rethrows anything that is not an error of the Gmail API. */
export function toErrorResult(error: unknown): CallResult {
  const gmailError =
    error instanceof ZodError
      ? new FakeGmailError('invalidArgument', prettifyError(error))
      : error;
  if (!(gmailError instanceof FakeGmailError)) {
    throw error;
  }
  return {status: gmailError.statusCode, body: gmailError.toResponseBody()};
}

export async function executeMethod(
  method: GmailMethod,
  context: MethodContext,
): Promise<CallResult> {
  try {
    const body = await method.execute(context);
    return {status: body === undefined ? 204 : 200, body};
  } catch (error) {
    return toErrorResult(error);
  }
}

/** Executes the calls of the Stillpost server, subject to pauses, quota and faults. */
export class ClientCallExecutor {
  private readonly timedOutWrites = new Set<() => Promise<void>>();

  constructor(clock: AdjustableClock) {
    clock.onBeforeAdvance(async () => {
      for (const applyWrite of this.timedOutWrites) {
        await applyWrite();
      }
    });
  }

  /** Returns null when the call gets no response. */
  async executeCall(
    method: GmailMethod,
    context: MethodContext,
    response: Response,
  ): Promise<CallResult | null> {
    const {faults, quota} = context.mailbox;
    await faults.waitWhilePaused(context, 'request');
    quota.chargeCall(context.quotaUnits);

    const faultKind = faults.consumeCallFault(context);
    const errorReason = faultKind && ERROR_REASONS_BY_FAULT_KIND[faultKind];
    if (errorReason) {
      throw new FakeGmailError(errorReason);
    }
    const applyCall = () => executeMethod(method, {...context, faultKind});
    switch (faultKind) {
      case 'timeout':
        if (isWriteMethod(method.name)) {
          this.scheduleTimedOutWrite(applyCall, response);
        }
        return null;
      case 'writeDeferred':
        faults.deferWrite(applyCall);
        return null;
      case 'responseDropped':
        await applyCall();
        response.destroy();
        return null;
      default: {
        const result = await applyCall();
        await faults.waitWhilePaused(context, 'response');
        return result;
      }
    }
  }

  /** The write takes effect when the client disconnects or before the clock advances, whichever is first. */
  private scheduleTimedOutWrite(
    applyCall: () => Promise<unknown>,
    response: Response,
  ): void {
    const applyWrite: () => Promise<void> = once(async () => {
      await applyCall();
      this.timedOutWrites.delete(applyWrite);
    });
    this.timedOutWrites.add(applyWrite);
    response.once('close', () => void applyWrite());
  }
}
