import {Injectable, type OnApplicationShutdown} from '@nestjs/common';
import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import {Pool} from 'undici';

import {Config} from '../config/config.js';

@Injectable()
export class ExpoClient implements OnApplicationShutdown {
  private readonly connectionPool: Pool;
  private readonly expo: Expo;

  constructor(config: Config) {
    // The SDK has no option for a timeout or an origin; its dispatcher sets both.
    this.connectionPool = new Pool(config.providerUrls.expo, {
      connectTimeout: config.providerTimeoutMs,
      headersTimeout: config.providerTimeoutMs,
      bodyTimeout: config.providerTimeoutMs,
    });
    this.expo = new Expo({
      httpAgent: this.connectionPool,
      accessToken: config.expoAccessToken,
      maxConcurrentRequests: config.jobConcurrency,
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.connectionPool.destroy();
  }

  /** Returns one ticket per message, in the order of `messages`. */
  async sendPushes(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]> {
    const tickets: ExpoPushTicket[] = [];
    for (const chunk of this.expo.chunkPushNotifications(messages)) {
      tickets.push(...(await this.expo.sendPushNotificationsAsync(chunk)));
    }
    return tickets;
  }

  /** Returns receipts by ticket id, without those that are not ready. */
  async getReceipts(
    ticketIds: string[],
  ): Promise<Record<string, ExpoPushReceipt>> {
    const receipts: Record<string, ExpoPushReceipt> = {};
    for (const chunk of this.expo.chunkPushNotificationReceiptIds(ticketIds)) {
      Object.assign(
        receipts,
        await this.expo.getPushNotificationReceiptsAsync(chunk),
      );
    }
    return receipts;
  }
}
