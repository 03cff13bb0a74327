import {type Response, Router} from 'express';
import {z} from 'zod';

import type {Latency} from '../latency.js';
import type {FakeExpo, PushMessage} from './fake-expo.js';

const MAX_MESSAGES_PER_REQUEST = 100;

const messageSchema = z.looseObject({
  to: z.union([z.string(), z.array(z.string())]),
  collapseId: z.string().max(64).optional(),
});
const sendBodySchema = z
  .union([messageSchema, z.array(messageSchema)])
  .transform((body): PushMessage[] =>
    [body]
      .flat()
      .flatMap(message => [message.to].flat().map(to => ({...message, to}))),
  )
  .refine(
    messages => messages.length <= MAX_MESSAGES_PER_REQUEST,
    `A request takes at most ${MAX_MESSAGES_PER_REQUEST} messages`,
  );
const receiptsBodySchema = z.object({ids: z.array(z.string()).max(1000)});

function sendRequestError(
  response: Response,
  status: number,
  code: string,
  message = code,
): void {
  response.status(status).json({errors: [{code, message}]});
}

export function createExpoRouter(expo: FakeExpo, latency: Latency): Router {
  const router = Router();

  router.post('/--/api/v2/push/send', async (request, response) => {
    await latency.wait();
    const {data: messages, error} = sendBodySchema.safeParse(request.body);
    if (error) {
      sendRequestError(
        response,
        400,
        'VALIDATION_ERROR',
        z.prettifyError(error),
      );
      return;
    }
    const acceptMessages = () =>
      messages.map(message => expo.acceptMessage(message));
    const pushTokens = messages.map(message => message.to);
    switch (expo.consumeFault('request', pushTokens)) {
      case 'rateLimited':
        sendRequestError(response, 429, 'TOO_MANY_REQUESTS');
        break;
      case 'serverError':
        sendRequestError(response, 500, 'INTERNAL_SERVER_ERROR');
        break;
      case 'timeout':
        break;
      case 'responseDropped':
        acceptMessages();
        response.destroy();
        break;
      default:
        response.json({data: acceptMessages()});
    }
  });

  router.post('/--/api/v2/push/getReceipts', async (request, response) => {
    await latency.wait();
    response.json({
      data: expo.getReceipts(receiptsBodySchema.parse(request.body).ids),
    });
  });

  return router;
}
