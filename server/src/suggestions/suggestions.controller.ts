import {Body, Controller, Get, HttpCode, Param, Post} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';

import type {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  type RuleChanges,
  type RuleDto,
  ruleChangesSchema,
  ruleSchema,
} from '../rules/rule.dto.js';
import {
  type SuggestionListDto,
  suggestionIdSchema,
  suggestionListSchema,
} from './suggestion.dto.js';
import {SuggestionsService} from './suggestions.service.js';

@Controller('suggestions')
export class SuggestionsController {
  constructor(private readonly suggestionsService: SuggestionsService) {}

  @Get()
  @ApiOkResponse({standardSchema: suggestionListSchema})
  listSuggestions(
    @CurrentAccount() account: Account,
  ): Promise<SuggestionListDto> {
    return this.suggestionsService.listSuggestions(account.id);
  }

  @Post(':id/accept')
  @ApiCreatedResponse({standardSchema: ruleSchema})
  acceptSuggestion(
    @CurrentAccount() account: Account,
    @Param('id', {schema: suggestionIdSchema}) id: string,
    @Body({schema: ruleChangesSchema.optional()}) changes?: RuleChanges,
  ): Promise<RuleDto> {
    return this.suggestionsService.acceptSuggestion(account.id, id, changes);
  }

  @Post(':id/dismiss')
  @HttpCode(204)
  @ApiNoContentResponse()
  dismissSuggestion(
    @CurrentAccount() account: Account,
    @Param('id', {schema: suggestionIdSchema}) id: string,
  ): Promise<void> {
    return this.suggestionsService.dismissSuggestion(account.id, id);
  }
}
