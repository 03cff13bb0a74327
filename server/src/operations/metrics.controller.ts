import {Controller, Get, Header, UseGuards} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import {prometheusContentType} from 'prom-client';

import {Public} from '../auth/auth.decorators.js';
import {MetricsGuard} from './metrics.guard.js';
import {MetricsService} from './metrics.service.js';

@Controller('metrics')
@ApiExcludeController()
export class MetricsController {
  constructor(private readonly metricsService: MetricsService) {}

  @Get()
  @Public()
  @UseGuards(MetricsGuard)
  @Header('Content-Type', prometheusContentType)
  getMetrics(): Promise<string> {
    return this.metricsService.formatMetrics();
  }
}
