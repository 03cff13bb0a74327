import {type Request, type Response, Router, raw} from 'express';
import {z} from 'zod';

import type {AdjustableClock} from '../../adjustable-clock.js';
import {
  type FakeOAuth,
  GMAIL_SCOPE,
  type TokenHolder,
} from '../google/fake-oauth.js';
import type {Latency} from '../latency.js';
import {
  type CallResult,
  ClientCallExecutor,
  executeMethod,
  toErrorResult,
} from './call-executor.js';
import type {GmailCall} from './gmail-call.js';
import {FakeGmailError} from './gmail-error.js';
import type {GmailMethod, MethodContext} from './methods/gmail-method.js';
import {historyMethod} from './methods/history-method.js';
import {mailboxMethods} from './methods/mailbox-methods.js';
import {readMethods} from './methods/read-methods.js';
import {batchBodySchema, writeMethods} from './methods/write-methods.js';

const METHODS = [
  historyMethod,
  ...readMethods,
  ...writeMethods,
  ...mailboxMethods,
];

const pathParametersSchema = z.object({
  id: z.string().default(''),
  attachmentId: z.string().optional(),
});

function describeCall(
  method: GmailMethod,
  request: Request,
): Omit<GmailCall, 'actor' | 'at'> {
  const query = {...request.query};
  const body: unknown = request.body;
  const {id} = pathParametersSchema.parse(request.params);
  return {
    method: method.name,
    messageIds: method.path.startsWith('/messages/:id')
      ? [id]
      : (batchBodySchema.optional().safeParse(body).data?.ids ?? []),
    query,
    body,
    quotaUnits:
      typeof method.quotaUnits === 'number'
        ? method.quotaUnits
        : method.quotaUnits(query),
    status: null,
  };
}

export function createGmailRouter(
  oauth: FakeOAuth,
  clock: AdjustableClock,
  latency: Latency,
): Router {
  const clientCallExecutor = new ClientCallExecutor(clock);

  async function executeAs(
    holder: TokenHolder,
    method: GmailMethod,
    context: MethodContext,
    response: Response,
  ): Promise<CallResult | null> {
    if (holder.actor === 'user') {
      return executeMethod(method, context);
    }
    await latency.wait();
    if (!holder.isValid) {
      throw new FakeGmailError('authError');
    }
    if (!holder.scopes.includes(GMAIL_SCOPE)) {
      throw new FakeGmailError('insufficientPermissions');
    }
    return clientCallExecutor.executeCall(method, context, response);
  }

  async function handleRequest(
    method: GmailMethod,
    request: Request,
    response: Response,
  ): Promise<void> {
    const holder = oauth.findTokenHolder(
      request.headers.authorization?.replace(/^Bearer /, '') ?? '',
    );
    if (!holder) {
      throw new FakeGmailError('authError');
    }
    const {mailbox, actor} = holder;
    const call: GmailCall = {
      ...describeCall(method, request),
      actor,
      at: clock.now(),
    };
    mailbox.calls.push(call);

    const context = {
      ...call,
      ...pathParametersSchema.parse(request.params),
      mailbox,
    };
    const result = await executeAs(holder, method, context, response).catch(
      toErrorResult,
    );
    if (result) {
      call.status = result.status;
      response.status(result.status).json(result.body);
    }
  }

  const router = Router();
  // A media upload is `messages.send` with the MIME source as the request body.
  router.post(
    '/upload/gmail/v1/users/:userId/messages/send',
    raw({type: 'message/rfc822', limit: '35mb'}),
    (request, _response, next) => {
      request.body = {raw: request.body.toString('base64url')};
      request.url = request.url.replace('/upload', '');
      next();
    },
  );
  for (const method of METHODS) {
    router[method.httpMethod](
      `/gmail/v1/users/:userId${method.path}`,
      (request, response) => handleRequest(method, request, response),
    );
  }
  return router;
}
