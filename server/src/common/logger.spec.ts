import {describe, expect, it} from 'vitest';

import {LOG_SERIALIZERS} from './logger.js';

describe('LOG_SERIALIZERS', () => {
  it("omit a request's headers and query string", () => {
    const request = {
      method: 'GET',
      url: '/messages?query=lease',
      headers: {authorization: 'Bearer token'},
    };

    expect(LOG_SERIALIZERS.req(request)).toEqual({
      method: 'GET',
      path: '/messages',
    });
  });

  it("omit an error's own properties", () => {
    const error = Object.assign(new Error('Query failed'), {
      parameters: ['Lease'],
    });

    expect(LOG_SERIALIZERS.err(error)).toEqual({
      name: 'Error',
      message: 'Query failed',
      stack: error.stack,
    });
  });
});
