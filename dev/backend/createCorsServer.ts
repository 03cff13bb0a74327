import {
  type FetchHandler,
  createRequestListener,
} from '@remix-run/node-fetch-server';
import {createServer} from 'node:http';

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, *'],
]);

/** Creates an HTTP server for `handleRequest` that a page of any origin may call. */
export const createCorsServer = (handleRequest: FetchHandler) => {
  const requestListener = createRequestListener((request, client) =>
    request.method === 'OPTIONS'
      ? new Response(null, {status: 204})
      : handleRequest(request, client),
  );

  return createServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    requestListener(request, response);
  });
};
