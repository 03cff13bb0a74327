import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';
import {ReadingModule} from '../reading/reading.module.js';
import {ContactsService} from './contacts.service.js';
import {SendAttemptsService} from './send-attempts.service.js';
import {SendController} from './send.controller.js';
import {SendService} from './send.service.js';

@Module({
  imports: [GmailModule, ReadingModule],
  controllers: [SendController],
  providers: [ContactsService, SendAttemptsService, SendService],
})
export class SendModule {}
