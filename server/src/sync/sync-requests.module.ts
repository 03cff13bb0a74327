import {Module} from '@nestjs/common';

import {SyncRequestsService} from './sync-requests.service.js';

@Module({providers: [SyncRequestsService], exports: [SyncRequestsService]})
export class SyncRequestsModule {}
