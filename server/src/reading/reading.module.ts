import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';
import {MailLoader} from './mail-loader.js';
import {ReadingController} from './reading.controller.js';
import {ReadingService} from './reading.service.js';

@Module({
  imports: [GmailModule],
  controllers: [ReadingController],
  providers: [MailLoader, ReadingService],
  exports: [MailLoader],
})
export class ReadingModule {}
