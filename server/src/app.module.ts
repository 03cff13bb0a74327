import {type DynamicModule, Module} from '@nestjs/common';
import {APP_FILTER, APP_PIPE} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {LoggerModule} from 'nestjs-pino';

import {AccountsModule} from './accounts/accounts.module.js';
import {AuthModule} from './auth/auth.module.js';
import {ApiErrorFilter} from './common/api-error.filter.js';
import {createLoggerOptions} from './common/logger.js';
import {validationPipe} from './common/validation.pipe.js';
import {Config} from './config/config.js';
import {type AppOptions, ConfigModule} from './config/config.module.js';
import {createDataSourceOptions} from './database/data-source-options.js';
import {InsightsModule} from './insights/insights.module.js';
import {JobsModule} from './jobs/jobs.module.js';
import {MessagesModule} from './messages/messages.module.js';
import {OperationsModule} from './operations/operations.module.js';
import {PushModule} from './push/push.module.js';
import {ReadingModule} from './reading/reading.module.js';
import {RemovalModule} from './removal/removal.module.js';
import {RulesModule} from './rules/rules.module.js';
import {SendModule} from './send/send.module.js';
import {SettingsModule} from './settings/settings.module.js';
import {SubscriptionsModule} from './subscriptions/subscriptions.module.js';
import {SuggestionsModule} from './suggestions/suggestions.module.js';
import {SyncModule} from './sync/sync.module.js';
import {TriageModule} from './triage/triage.module.js';
import {WatchModule} from './watch/watch.module.js';

@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [Config],
      useFactory: createLoggerOptions,
    }),
    TypeOrmModule.forRootAsync({
      inject: [Config],
      useFactory: (config: Config) =>
        createDataSourceOptions(config.databaseUrl, config.databasePoolSize),
    }),
    JobsModule,
    AccountsModule,
    AuthModule,
    MessagesModule,
    OperationsModule,
    SettingsModule,
    WatchModule,
    PushModule,
    SubscriptionsModule,
    RemovalModule,
    TriageModule,
    SyncModule,
    ReadingModule,
    SendModule,
    InsightsModule,
    SuggestionsModule,
    RulesModule,
  ],
  providers: [
    {provide: APP_FILTER, useClass: ApiErrorFilter},
    {provide: APP_PIPE, useValue: validationPipe},
  ],
})
export class AppModule {
  static forRoot(options: AppOptions): DynamicModule {
    return {module: AppModule, imports: [ConfigModule.forRoot(options)]};
  }
}
