import {Module} from '@nestjs/common';

import {PubsubModule} from '../pubsub/pubsub.module.js';
import {PushModule} from '../push/push.module.js';
import {ExpiryWarningsService} from './expiry-warnings.service.js';
import {ReverificationService} from './reverification.service.js';
import {StoreWebhooksController} from './store-webhooks.controller.js';
import {AppStoreClient} from './stores/app-store-client.js';
import {PlayClient} from './stores/play-client.js';
import {SubscriptionsController} from './subscriptions.controller.js';
import {SubscriptionsService} from './subscriptions.service.js';

@Module({
  imports: [PubsubModule, PushModule],
  controllers: [StoreWebhooksController, SubscriptionsController],
  providers: [
    AppStoreClient,
    ExpiryWarningsService,
    PlayClient,
    ReverificationService,
    SubscriptionsService,
  ],
})
export class SubscriptionsModule {}
