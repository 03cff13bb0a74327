import {NestFactory} from '@nestjs/core';
import type {NestExpressApplication} from '@nestjs/platform-express';
import helmet from 'helmet';
import {Logger} from 'nestjs-pino';

import {AppModule} from './app.module.js';
import type {AppOptions} from './config/config.module.js';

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
  app.use(helmet());
  app.enableCors({origin: options.config.corsOrigins, maxAge: 3600});
  app.useBodyParser('json', {limit: '1mb'});
  return app;
}
