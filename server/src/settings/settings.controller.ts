import {Body, Controller, Get, Patch} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  type SettingsChanges,
  type SettingsDto,
  settingsChangesSchema,
  settingsSchema,
} from './settings.dto.js';
import {SettingsService} from './settings.service.js';

@Controller('settings')
export class SettingsController {
  constructor(private readonly settingsService: SettingsService) {}

  @Get()
  @ApiOkResponse({standardSchema: settingsSchema})
  getSettings(@CurrentAccount() account: Account): Promise<SettingsDto> {
    return this.settingsService.getSettings(account);
  }

  @Patch()
  @ApiOkResponse({standardSchema: settingsSchema})
  updateSettings(
    @CurrentAccount() account: Account,
    @Body({schema: settingsChangesSchema}) changes: SettingsChanges,
  ): Promise<SettingsDto> {
    return this.settingsService.updateSettings(account.id, changes);
  }
}
