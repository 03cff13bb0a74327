import {type DynamicModule, Module} from '@nestjs/common';

import {Clock} from './clock.js';
import {Config} from './config.js';

export interface AppOptions {
  config: Config;
  clock: Clock;
}

@Module({})
export class ConfigModule {
  static forRoot({config, clock}: AppOptions): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        {provide: Config, useValue: config},
        {provide: Clock, useValue: clock},
      ],
      exports: [Config, Clock],
    };
  }
}
