import {NestFactory} from '@nestjs/core';
import type {NestExpressApplication} from '@nestjs/platform-express';
import type {RequestHandler} from 'express';
import helmet from 'helmet';
import {Logger} from 'nestjs-pino';

import {AppModule} from './app.module.js';
import type {AppOptions} from './config/config.module.js';

/** Keeps mail out of the phone's HTTP cache, which sign-out does not clear. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** Builds the application; the caller starts it with `listen`. */
export async function createApp(
  options: AppOptions,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(options),
    {
      bodyParser: false,
      bufferLogs: true,
      abortOnError: false,
    },
  );
  app.useLogger(app.get(Logger));
  app.set('trust proxy', options.config.trustedProxyCount);
  app.disable('etag');
  app.use(helmet(), disableCaching);
  app.enableCors({origin: options.config.corsOrigins, maxAge: 3600});
  app.useBodyParser('json', {limit: '1mb'});
  return app;
}
