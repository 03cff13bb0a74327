import type {Params} from 'nestjs-pino';

import type {Config} from '../config/config.js';

/**
 * Each copies an allow-list of fields: headers, query strings and error
 * properties (SQL parameters, provider responses) can hold tokens or mail text.
 */
export const LOG_SERIALIZERS = {
  req: ({method, url}: {method: string; url: string}) => ({
    method,
    path: url.split('?')[0],
  }),
  res: ({statusCode}: {statusCode: number}) => ({statusCode}),
  err: ({name, message, stack}: Error) => ({name, message, stack}),
};

export function createLoggerOptions(config: Config): Params {
  return {
    pinoHttp: {
      level: config.logLevel,
      wrapSerializers: false,
      serializers: LOG_SERIALIZERS,
    },
  };
}
