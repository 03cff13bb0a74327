import {Module} from '@nestjs/common';

import {SentMailService} from './sent-mail.service.js';

@Module({providers: [SentMailService], exports: [SentMailService]})
export class SentMailModule {}
