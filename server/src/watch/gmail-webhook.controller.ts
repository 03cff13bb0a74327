import {Body, Controller, HttpCode, Post, UseGuards} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import {z} from 'zod';

import {Public} from '../auth/auth.decorators.js';
import {createPubsubEnvelopeSchema} from '../pubsub/pubsub-envelope.js';
import {PubsubGuard} from '../pubsub/pubsub.guard.js';
import {WatchService} from './watch.service.js';

// `historyId` is ignored: notifications repeat and reorder, so the sync reads from its own cursor.
const notificationSchema = createPubsubEnvelopeSchema(
  z.object({emailAddress: z.string().toLowerCase()}),
);
type Notification = z.infer<typeof notificationSchema>;

@Controller('webhooks/gmail')
@ApiExcludeController()
export class GmailWebhookController {
  constructor(private readonly watchService: WatchService) {}

  @Post()
  @Public()
  @UseGuards(PubsubGuard)
  @HttpCode(204)
  receiveGmailNotification(
    @Body({schema: notificationSchema}) notification: Notification,
  ): Promise<void> {
    return this.watchService.handleNotification(
      notification.message.data.emailAddress,
    );
  }
}
