import {Injectable} from '@nestjs/common';
import {Counter} from 'prom-client';

/** The cost of each call. Gmail allows 6,000 units per user per minute. */
export const QUOTA_UNITS = {
  getProfile: 1,
  'history.list': 2,
  'labels.create': 5,
  'labels.delete': 5,
  'labels.list': 1,
  'messages.batchModify': 50,
  'messages.get.metadata': 20,
  'messages.get.raw': 60,
  'messages.list': 5,
  'messages.modify': 5,
  'messages.send': 100,
  'sendAs.list': 1,
  stop: 50,
  'threads.get.metadata': 40,
  watch: 100,
} as const;

export type GmailMethod = keyof typeof QUOTA_UNITS;

@Injectable()
export class GmailQuotaMeter {
  readonly counter = new Counter({
    name: 'stillpost_gmail_quota_units_total',
    help: 'Gmail quota units spent by this process.',
    labelNames: ['method'],
    registers: [],
  });

  recordCall(method: GmailMethod): void {
    this.counter.inc({method}, QUOTA_UNITS[method]);
  }
}
