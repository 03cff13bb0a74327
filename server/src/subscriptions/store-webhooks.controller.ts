import {Body, Controller, HttpCode, Post, UseGuards} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';

import {Public} from '../auth/auth.decorators.js';
import {PubsubGuard} from '../pubsub/pubsub.guard.js';
import {
  type AppStoreNotification,
  type PlayNotification,
  appStoreNotificationSchema,
  playNotificationSchema,
} from './subscription.dto.js';
import {SubscriptionsService} from './subscriptions.service.js';

/** Both routes answer 503 while the store's API is down, which makes the store redeliver. */
@ApiExcludeController()
@Controller('webhooks')
export class StoreWebhooksController {
  constructor(private readonly subscriptionsService: SubscriptionsService) {}

  @Public()
  @Post('app-store')
  @HttpCode(204)
  receiveAppStoreNotification(
    @Body({schema: appStoreNotificationSchema})
    notification: AppStoreNotification,
  ): Promise<void> {
    return this.subscriptionsService.handleAppStoreNotification(notification);
  }

  @Public()
  @UseGuards(PubsubGuard)
  @Post('play')
  @HttpCode(204)
  receivePlayNotification(
    @Body({schema: playNotificationSchema}) notification: PlayNotification,
  ): Promise<void> {
    return this.subscriptionsService.handlePlayNotification(notification);
  }
}
