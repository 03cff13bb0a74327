import {Injectable, type OnApplicationShutdown} from '@nestjs/common';
import {Semaphore} from 'es-toolkit';
import {Piscina} from 'piscina';
import {DataSource} from 'typeorm';

import {ApiError} from '../common/api-error.js';
import {SECOND_MS} from '../common/durations.js';
import type {GmailClient} from '../gmail/gmail-client.js';
import {isGmailError} from '../gmail/gmail-error.js';
import {createMessageNotFoundError} from '../messages/message-errors.js';
import {Message} from '../messages/message.entity.js';
import {PARSER_MODULE_PATH, parseMail} from './mime/parse-mail.js';
import type {ParsedMail} from './mime/parsed-mail.js';

/** Below this size, parsing is quicker than starting a thread. */
const MIN_THREADED_BYTES = 200 * 1024;
/** A message's size is unknown until it is downloaded, so this bounds memory. */
const MAX_CONCURRENT_LOADS = 10;
const MAX_PARSER_THREADS = 2;
const PARSE_TIMEOUT_MS = 60 * SECOND_MS;

/** Rethrows `error`, as `message_deleted` if Gmail answered 404. */
export function rethrowAsDeleted(error: unknown): never {
  throw isGmailError(error, 'notFound')
    ? new ApiError(
        404,
        'message_deleted',
        'The message no longer exists in Gmail',
      )
    : error;
}

/** Downloads and parses messages. It stores nothing. */
@Injectable()
export class MailLoader implements OnApplicationShutdown {
  private readonly loadSemaphore = new Semaphore(MAX_CONCURRENT_LOADS);
  private readonly parserPool = new Piscina<Uint8Array, ParsedMail>({
    filename: PARSER_MODULE_PATH,
    name: parseMail.name,
    minThreads: 0,
    maxThreads: MAX_PARSER_THREADS,
    idleTimeout: 30 * SECOND_MS,
  });

  constructor(private readonly dataSource: DataSource) {}

  async onApplicationShutdown(): Promise<void> {
    await this.parserPool.destroy();
  }

  async getMessageRow(accountId: string, id: string): Promise<Message> {
    const message = await this.dataSource.manager.findOneBy(Message, {
      accountId,
      id,
    });
    if (!message) {
      throw createMessageNotFoundError(id);
    }
    return message;
  }

  async loadMail(gmail: GmailClient, messageId: string): Promise<ParsedMail> {
    await this.loadSemaphore.acquire();
    try {
      const raw = await gmail.getRawMessage(messageId).catch(rethrowAsDeleted);
      return await this.parseRawMessage(raw);
    } finally {
      this.loadSemaphore.release();
    }
  }

  private async parseRawMessage(raw: Buffer): Promise<ParsedMail> {
    try {
      return await (raw.length < MIN_THREADED_BYTES
        ? parseMail(raw)
        : this.parserPool.run(raw, {
            signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
          }));
    } catch (error) {
      throw new ApiError(
        422,
        'message_unreadable',
        `The message cannot be parsed: ${String(error)}`,
      );
    }
  }
}
