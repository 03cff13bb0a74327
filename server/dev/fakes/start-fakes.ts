import cors from 'cors';
import express, {type ErrorRequestHandler, type Express} from 'express';
import path from 'node:path';

import {openHttpListener} from '../http-listener.js';
import {createControlRouter} from './control-router.js';
import {type Fakes, type FakesOptions, createFakes} from './create-fakes.js';
import {createExpoRouter} from './expo/expo-router.js';
import {toErrorResult} from './gmail/call-executor.js';
import {createGmailRouter} from './gmail/gmail-router.js';
import {createConsentRouter} from './google/consent-router.js';
import {createOAuthRouter} from './google/oauth-router.js';
import {
  createAppStoreRouter,
  createPlayRouter,
} from './stores/store-api-routers.js';
import {createStoreControlRouter} from './stores/store-control-router.js';

export interface RunningFakes extends Fakes {
  url: string;
  requestHandler: Express;
  close(): Promise<void>;
}

/** Fits a message with a 25 MB attachment, which is base64-encoded twice. */
const BODY_LIMIT = '64mb';

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const {status, body} = toErrorResult(error);
  response.status(status).json(body);
};

function createRequestHandler(fakes: Fakes): Express {
  const {clock, latency, signer, gmail, oauth, expo} = fakes;
  return express()
    .disable('etag')
    .use(cors(), express.json({limit: BODY_LIMIT}), express.urlencoded())
    .use(createGmailRouter(oauth, clock, latency))
    .use(createAppStoreRouter(fakes.appStore))
    .use(createPlayRouter(fakes.play))
    .use(createOAuthRouter(oauth, signer, latency))
    .use(createConsentRouter(oauth, gmail))
    .use(createExpoRouter(expo, latency))
    .use(fakes.analysisModel.createRouter())
    .use(createControlRouter(fakes))
    .use('/control/stores/appStore', createStoreControlRouter(fakes.appStore))
    .use('/control/stores/play', createStoreControlRouter(fakes.play))
    .use(express.static(path.join(import.meta.dirname, 'console')))
    .use(sendError);
}

/** Serves every provider fake on one port: by default a free one on loopback. */
export async function startFakes(
  options: FakesOptions & {port?: number; host?: string},
): Promise<RunningFakes> {
  const fakes = createFakes(options);
  const requestHandler = createRequestHandler(fakes);
  const listener = await openHttpListener(options.port, options.host);
  listener.setHandler(requestHandler);
  return {
    ...fakes,
    url: listener.url,
    requestHandler,
    close: () => {
      fakes.pubSub.unsubscribeAll();
      return listener.close();
    },
  };
}
