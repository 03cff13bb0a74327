import {Body, Controller, Get, HttpCode, Post} from '@nestjs/common';
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';

import type {Account} from '../../accounts/account.entity.js';
import {CurrentAccount} from '../../auth/auth.decorators.js';
import {type RuleListDto, ruleListSchema} from '../rule.dto.js';
import {
  type PresetListDto,
  type PresetPreviewDto,
  type PresetSelection,
  presetListSchema,
  presetPreviewSchema,
  presetSelectionSchema,
} from './preset.dto.js';
import {PresetsService} from './presets.service.js';

@Controller('rules/presets')
export class PresetsController {
  constructor(private readonly presetsService: PresetsService) {}

  @Get()
  @ApiOkResponse({standardSchema: presetListSchema})
  listPresets(@CurrentAccount() account: Account): Promise<PresetListDto> {
    return this.presetsService.listPresets(account);
  }

  @Post('preview')
  @HttpCode(200)
  @ApiOkResponse({standardSchema: presetPreviewSchema})
  previewPresets(
    @CurrentAccount() account: Account,
    @Body({schema: presetSelectionSchema}) selection: PresetSelection,
  ): Promise<PresetPreviewDto> {
    return this.presetsService.previewPresets(account, selection);
  }

  @Post()
  @ApiCreatedResponse({standardSchema: ruleListSchema})
  acceptPresets(
    @CurrentAccount() account: Account,
    @Body({schema: presetSelectionSchema}) selection: PresetSelection,
  ): Promise<RuleListDto> {
    return this.presetsService.acceptPresets(account.id, selection);
  }
}
