import {Router} from 'express';
import {z} from 'zod';

import type {Latency} from '../latency.js';
import {
  type FakeOAuth,
  GOOGLE_CLIENT_ID,
  GOOGLE_CLIENT_SECRET,
} from './fake-oauth.js';
import type {IdTokenSigner} from './id-token-signer.js';

const clientSchema = z.object({
  client_id: z.literal(GOOGLE_CLIENT_ID),
  client_secret: z.literal(GOOGLE_CLIENT_SECRET),
});
const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string().optional(),
    redirect_uri: z.string().optional(),
  }),
  z.object({grant_type: z.literal('refresh_token'), refresh_token: z.string()}),
]);
const revokeRequestSchema = z.object({token: z.string()});

export function createOAuthRouter(
  oauth: FakeOAuth,
  signer: IdTokenSigner,
  latency: Latency,
): Router {
  const router = Router();

  router.post('/token', async (request, response) => {
    await latency.wait();
    if (!clientSchema.safeParse(request.body).success) {
      response.status(401).json({error: 'invalid_client'});
      return;
    }
    const body = tokenRequestSchema.parse(request.body);
    const tokens =
      body.grant_type === 'refresh_token'
        ? oauth.refreshAccessToken(body.refresh_token)
        : oauth.exchangeCode(body.code, body.code_verifier, body.redirect_uri);
    if (tokens) {
      response.json(tokens);
    } else {
      response.status(400).json({
        error: 'invalid_grant',
        error_description: 'Token has been expired or revoked.',
      });
    }
  });

  router.post('/revoke', async (request, response) => {
    await latency.wait();
    const {token} = revokeRequestSchema.parse({
      ...request.query,
      ...request.body,
    });
    if (oauth.revokeToken(token)) {
      response.json({});
    } else {
      response.status(400).json({error: 'invalid_token'});
    }
  });

  router.get('/oauth2/v1/certs', (_request, response) => {
    response
      .set('Cache-Control', 'public, max-age=21600')
      .json(signer.getCertificates());
  });

  return router;
}
