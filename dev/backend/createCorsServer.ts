import {createRequestListener} from '@remix-run/node-fetch-server';
import {createServer} from 'node:http';

type RequestHandler = (request: Request) => Response | Promise<Response>;

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, *'],
]);

/** Creates an HTTP server for `handleRequest` that a page of any origin may call. */
export const createCorsServer = (handleRequest: RequestHandler) => {
  const requestListener = createRequestListener(request =>
    request.method === 'OPTIONS'
      ? new Response(null, {status: 204})
      : handleRequest(request),
  );

  return createServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    requestListener(request, response);
  });
};
