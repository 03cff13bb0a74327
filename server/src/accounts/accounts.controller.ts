import {Body, Controller, Delete, Get, HttpCode, Post} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';

import {CurrentAccount} from '../auth/auth.decorators.js';
import {AccountRemovalService} from '../removal/account-removal.service.js';
import {SyncRequestsService} from '../sync/sync-requests.service.js';
import {
  type AccountDto,
  type SetupRequest,
  accountSchema,
  setupRequestSchema,
} from './account.dto.js';
import {Account} from './account.entity.js';
import {AccountsService} from './accounts.service.js';
import {SetupService} from './setup.service.js';

@Controller('account')
export class AccountsController {
  constructor(
    private readonly accountsService: AccountsService,
    private readonly setupService: SetupService,
    private readonly syncRequestsService: SyncRequestsService,
    private readonly accountRemovalService: AccountRemovalService,
  ) {}

  @Get()
  @ApiOkResponse({standardSchema: accountSchema})
  getAccount(@CurrentAccount() account: Account): Promise<AccountDto> {
    return this.accountsService.getAccount(account.id);
  }

  @Post('setup')
  @HttpCode(200)
  @ApiOkResponse({standardSchema: accountSchema})
  async completeSetup(
    @CurrentAccount() account: Account,
    @Body({schema: setupRequestSchema}) request: SetupRequest,
  ): Promise<AccountDto> {
    await this.setupService.completeSetup(account, request);
    return this.accountsService.getAccount(account.id);
  }

  @Post('sync')
  @HttpCode(200)
  @ApiOkResponse({standardSchema: accountSchema})
  async syncAccount(@CurrentAccount() account: Account): Promise<AccountDto> {
    await this.syncRequestsService.syncAndWait(account.id);
    return this.accountsService.getAccount(account.id);
  }

  @Delete('labels')
  @ApiOkResponse({standardSchema: accountSchema})
  async removeLabels(@CurrentAccount() account: Account): Promise<AccountDto> {
    await this.accountRemovalService.removeLabels(account.id);
    return this.accountsService.getAccount(account.id);
  }

  @Post('sorting')
  @HttpCode(200)
  @ApiOkResponse({standardSchema: accountSchema})
  async resumeSorting(@CurrentAccount() account: Account): Promise<AccountDto> {
    await this.accountRemovalService.resumeSorting(account.id);
    return this.accountsService.getAccount(account.id);
  }

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteAccount(@CurrentAccount() account: Account): Promise<void> {
    return this.accountRemovalService.deleteAccount(account.id);
  }
}
