import {Module} from '@nestjs/common';

import {SortingService} from './sorting.service.js';

@Module({providers: [SortingService], exports: [SortingService]})
export class SortingModule {}
