import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';

import type {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  type RulePreviewDto,
  type RulePreviewRequest,
  rulePreviewRequestSchema,
  rulePreviewSchema,
} from './preview/rule-preview.dto.js';
import {RulePreviewService} from './preview/rule-preview.service.js';
import {
  type HeldMatchesDto,
  type RuleChanges,
  type RuleCreation,
  type RuleDto,
  type RuleListDto,
  type RuleOrder,
  heldMatchesSchema,
  ruleChangesSchema,
  ruleCreationSchema,
  ruleIdSchema,
  ruleListSchema,
  ruleOrderSchema,
  ruleSchema,
} from './rule.dto.js';
import {RulesService} from './rules.service.js';

@Controller('rules')
export class RulesController {
  constructor(
    private readonly rulesService: RulesService,
    private readonly rulePreviewService: RulePreviewService,
  ) {}

  @Get()
  @ApiOkResponse({standardSchema: ruleListSchema})
  listRules(@CurrentAccount() account: Account): Promise<RuleListDto> {
    return this.rulesService.listRules(account.id);
  }

  @Post()
  @ApiCreatedResponse({standardSchema: ruleSchema})
  createRule(
    @CurrentAccount() account: Account,
    @Body({schema: ruleCreationSchema}) creation: RuleCreation,
  ): Promise<RuleDto> {
    return this.rulesService.createRule(account.id, creation);
  }

  @Put('order')
  @ApiOkResponse({standardSchema: ruleListSchema})
  reorderRules(
    @CurrentAccount() account: Account,
    @Body({schema: ruleOrderSchema}) order: RuleOrder,
  ): Promise<RuleListDto> {
    return this.rulesService.reorderRules(account.id, order.ruleIds);
  }

  @Post('preview')
  @HttpCode(200)
  @ApiOkResponse({standardSchema: rulePreviewSchema})
  previewRule(
    @CurrentAccount() account: Account,
    @Body({schema: rulePreviewRequestSchema}) request: RulePreviewRequest,
  ): Promise<RulePreviewDto> {
    return this.rulePreviewService.previewRule(account.id, request);
  }

  @Patch(':id')
  @ApiOkResponse({standardSchema: ruleSchema})
  updateRule(
    @CurrentAccount() account: Account,
    @Param('id', {schema: ruleIdSchema}) id: string,
    @Body({schema: ruleChangesSchema}) changes: RuleChanges,
  ): Promise<RuleDto> {
    return this.rulesService.updateRule(account.id, id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  deleteRule(
    @CurrentAccount() account: Account,
    @Param('id', {schema: ruleIdSchema}) id: string,
  ): Promise<void> {
    return this.rulesService.deleteRule(account.id, id);
  }

  @Get(':id/held-matches')
  @ApiOkResponse({standardSchema: heldMatchesSchema})
  countHeldMatches(
    @CurrentAccount() account: Account,
    @Param('id', {schema: ruleIdSchema}) id: string,
  ): Promise<HeldMatchesDto> {
    return this.rulesService.countHeldMatches(account.id, id);
  }

  @Post(':id/held-matches/move')
  @HttpCode(204)
  @ApiNoContentResponse()
  moveHeldMatches(
    @CurrentAccount() account: Account,
    @Param('id', {schema: ruleIdSchema}) id: string,
  ): Promise<void> {
    return this.rulesService.moveHeldMatches(account.id, id);
  }
}
