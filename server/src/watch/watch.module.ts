import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';
import {PubsubModule} from '../pubsub/pubsub.module.js';
import {GmailWebhookController} from './gmail-webhook.controller.js';
import {WatchService} from './watch.service.js';

@Module({
  imports: [GmailModule, PubsubModule],
  controllers: [GmailWebhookController],
  providers: [WatchService],
  exports: [WatchService],
})
export class WatchModule {}
