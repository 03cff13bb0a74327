import {Module} from '@nestjs/common';

import {ExpoClient} from './expo-client.js';
import {PushDeliveryService} from './push-delivery.service.js';
import {PushOutbox} from './push-outbox.js';
import {PushReceiptsService} from './push-receipts.service.js';
import {PushService} from './push.service.js';

@Module({
  providers: [
    ExpoClient,
    PushDeliveryService,
    PushOutbox,
    PushReceiptsService,
    PushService,
  ],
  exports: [PushService],
})
export class PushModule {}
