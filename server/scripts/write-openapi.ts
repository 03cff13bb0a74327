import {NestFactory} from '@nestjs/core';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {writeFile} from 'node:fs/promises';

import {AppModule} from '../src/app.module.js';
import {errorResponseSchema} from '../src/common/api-error.js';
import type {AppOptions} from '../src/config/config.module.js';

// Preview mode instantiates no provider, so the options are never read.
const app = await NestFactory.create(AppModule.forRoot({} as AppOptions), {
  preview: true,
  logger: ['error'],
});
const baseDocument = new DocumentBuilder()
  .setTitle('Stillpost API')
  .setVersion('1')
  .addBearerAuth({type: 'http', bearerFormat: 'opaque'})
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: 'default',
    description: 'Error',
    standardSchema: errorResponseSchema,
  })
  .build();
const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
