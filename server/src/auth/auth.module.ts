import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {ThrottlerModule} from '@nestjs/throttler';

import {MINUTE_MS} from '../common/durations.js';
import {Config} from '../config/config.js';
import {GmailModule} from '../gmail/gmail.module.js';
import {WatchModule} from '../watch/watch.module.js';
import {AuthController} from './auth.controller.js';
import {ConsentService} from './consent.service.js';
import {SessionGuard} from './session.guard.js';
import {SessionsService} from './sessions.service.js';
import {SignInService} from './sign-in.service.js';

@Module({
  imports: [
    GmailModule,
    WatchModule,
    ThrottlerModule.forRootAsync({
      inject: [Config],
      useFactory: (config: Config) => [
        {limit: config.signInRateLimit, ttl: MINUTE_MS},
      ],
    }),
  ],
  controllers: [AuthController],
  providers: [
    ConsentService,
    SessionsService,
    SignInService,
    {provide: APP_GUARD, useClass: SessionGuard},
  ],
})
export class AuthModule {}
