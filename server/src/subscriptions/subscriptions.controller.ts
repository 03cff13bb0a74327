import {Body, Controller, Get, Put} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import type {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  type PurchaseReceipt,
  type SubscriptionDto,
  type SubscriptionOverview,
  purchaseReceiptSchema,
  subscriptionOverviewSchema,
  subscriptionSchema,
} from './subscription.dto.js';
import {SubscriptionsService} from './subscriptions.service.js';

@Controller('subscription')
export class SubscriptionsController {
  constructor(private readonly subscriptionsService: SubscriptionsService) {}

  @Get()
  @ApiOkResponse({standardSchema: subscriptionOverviewSchema})
  getSubscription(
    @CurrentAccount() account: Account,
  ): Promise<SubscriptionOverview> {
    return this.subscriptionsService.getOverview(account.id);
  }

  @Put()
  @ApiOkResponse({standardSchema: subscriptionSchema})
  verifyPurchase(
    @CurrentAccount() account: Account,
    @Body({schema: purchaseReceiptSchema}) receipt: PurchaseReceipt,
  ): Promise<SubscriptionDto> {
    return this.subscriptionsService.verifyPurchase(account.id, receipt);
  }
}
