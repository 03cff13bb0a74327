import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {ImportService} from '../import/import.service.js';
import {SortingService} from '../sorting/sorting.service.js';
import {type AccountDto, mapAccount} from './account.dto.js';
import {Account} from './account.entity.js';

@Injectable()
export class AccountsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sortingService: SortingService,
    private readonly importService: ImportService,
  ) {}

  async getAccount(accountId: string): Promise<AccountDto> {
    const {manager} = this.dataSource;
    const account = await manager.findOneByOrFail(Account, {id: accountId});
    const [context, importProgress] = await Promise.all([
      this.sortingService.loadContext(manager, account),
      this.importService.getProgress(accountId),
    ]);
    return mapAccount(context, importProgress);
  }
}
