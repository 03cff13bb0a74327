import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';
import {ImportModule} from '../import/import.module.js';
import {IntraysController} from './intrays.controller.js';
import {IntraysService} from './intrays.service.js';
import {MailboxController} from './mailbox.controller.js';
import {MailboxService} from './mailbox.service.js';
import {MessagesController} from './messages.controller.js';
import {MessagesService} from './messages.service.js';

@Module({
  imports: [GmailModule, ImportModule],
  controllers: [IntraysController, MailboxController, MessagesController],
  providers: [IntraysService, MailboxService, MessagesService],
})
export class MessagesModule {}
