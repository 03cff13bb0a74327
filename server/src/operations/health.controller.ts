import {Controller, Get} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import {
  HealthCheck,
  type HealthCheckResult,
  HealthCheckService,
  TypeOrmHealthIndicator,
} from '@nestjs/terminus';

import {Public} from '../auth/auth.decorators.js';

const DATABASE_TIMEOUT_MS = 3000;

@Controller('health')
@ApiExcludeController()
@Public()
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseIndicator: TypeOrmHealthIndicator,
  ) {}

  @Get()
  @HealthCheck()
  checkReadiness(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([
      () =>
        this.databaseIndicator.pingCheck('database', {
          timeout: DATABASE_TIMEOUT_MS,
        }),
    ]);
  }

  /** Ignores the database, whose outage a restart would not fix. */
  @Get('live')
  @HealthCheck()
  checkLiveness(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([]);
  }
}
