import {Router} from 'express';
import {z} from 'zod';

import type {Fakes} from './create-fakes.js';
import type {FakeMailbox} from './gmail/fake-mailbox.js';
import {faultSchema} from './gmail/fault-injector.js';
import {findHeader} from './gmail/mime.js';

const LISTED_MESSAGE_COUNT = 200;

const mailboxSchema = z.object({
  emailAddress: z.email(),
  displayName: z.string().optional(),
  aliasAddresses: z.array(z.email()).optional(),
  isQuotaExempt: z.boolean().default(false),
});
const messageSchema = z
  .object({
    raw: z.string().transform(raw => Buffer.from(raw, 'base64url')),
    labelIds: z.array(z.string()),
    threadId: z.string(),
    receivedAt: z.coerce.date(),
    // Without `raw`, the message is built from the fields below.
    from: z.string(),
    to: z.string(),
    cc: z.string(),
    subject: z.string(),
    text: z.string(),
    html: z.string(),
    messageId: z.string(),
    inReplyTo: z.string(),
    attachments: z.array(
      z.object({
        filename: z.string(),
        content: z.string(),
        encoding: z.string().optional(),
        cid: z.string().optional(),
      }),
    ),
  })
  .partial();
const pushQuerySchema = z.object({to: z.string().optional()});
const clockSchema = z.object({advanceSeconds: z.number().nonnegative()});

function listMessageSummaries(mailbox: FakeMailbox) {
  return mailbox
    .listMessages()
    .slice(0, LISTED_MESSAGE_COUNT)
    .map(({id, threadId, headers, receivedAt, bodyText}) => ({
      id,
      threadId,
      from: findHeader(headers, 'From') ?? '',
      to: findHeader(headers, 'To') ?? '',
      subject: findHeader(headers, 'Subject') ?? '',
      bodyText,
      receivedAt,
      labelNames: mailbox.getLabelNames(id),
    }));
}

function createMailboxRouter({gmail, oauth}: Fakes): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    response.json(
      gmail.listMailboxes().map(({emailAddress}) => ({emailAddress})),
    );
  });

  // An existing mailbox keeps its mail and gets new credentials, which reconnecting needs.
  router.post('/', (request, response) => {
    const {isQuotaExempt, ...profile} = mailboxSchema.parse(request.body);
    const {emailAddress, quota} =
      gmail.findMailbox(profile.emailAddress) ?? gmail.createMailbox(profile);
    quota.isExempt ||= isQuotaExempt;
    response.json({
      ...oauth.grantConsent(emailAddress),
      accessToken: oauth.issueUserToken(emailAddress),
    });
  });

  router.get('/:emailAddress/messages', (request, response) => {
    response.json(
      listMessageSummaries(gmail.getMailbox(request.params.emailAddress)),
    );
  });

  router.post('/:emailAddress/messages', async (request, response) => {
    const mailbox = gmail.getMailbox(request.params.emailAddress);
    const {id, threadId} = await mailbox.deliverMessage(
      messageSchema.parse(request.body),
    );
    response.json({id, threadId});
  });

  router.get('/:emailAddress/label-changes', (request, response) => {
    response.json(gmail.getMailbox(request.params.emailAddress).labelChanges);
  });

  router.post('/:emailAddress/faults', (request, response) => {
    gmail
      .getMailbox(request.params.emailAddress)
      .faults.inject(faultSchema.parse(request.body));
    response.json({});
  });

  router.delete('/:emailAddress/faults', (request, response) => {
    gmail.getMailbox(request.params.emailAddress).faults.clear();
    response.json({});
  });

  router.get('/:emailAddress/usage', (request, response) => {
    response.json(gmail.getMailbox(request.params.emailAddress).quota.usage);
  });

  return router;
}

/** The routes through which the dev console and out-of-process tests operate the fakes. */
export function createControlRouter(fakes: Fakes): Router {
  const {clock, expo} = fakes;
  const router = Router();
  router.use('/control/mailboxes', createMailboxRouter(fakes));

  router.get('/control/pushes', (request, response) => {
    response.json(expo.getPushes(pushQuerySchema.parse(request.query).to));
  });

  router.get('/control/clock', (_request, response) => {
    response.json({currentTime: clock.now()});
  });

  router.post('/control/clock', async (request, response) => {
    await clock.advanceBy(
      Math.round(clockSchema.parse(request.body).advanceSeconds * 1000),
    );
    response.json({currentTime: clock.now()});
  });

  return router;
}
