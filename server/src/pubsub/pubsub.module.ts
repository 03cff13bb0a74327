import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';

/** Provides the dependencies of `PubsubGuard` to a module with a Pub/Sub webhook. */
@Module({imports: [GmailModule], exports: [GmailModule]})
export class PubsubModule {}
