import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';

import type {Account} from '../../accounts/account.entity.js';
import {lockAccount} from '../../accounts/lock-account.js';
import {Clock} from '../../config/clock.js';
import {Settings} from '../../settings/settings.entity.js';
import {SortingService} from '../../sorting/sorting.service.js';
import {RuleListService} from '../rule-list.service.js';
import {type RuleListDto, mapRuleList} from '../rule.dto.js';
import {buildPresetPreview} from './build-preset-preview.js';
import {mergePresets} from './merge-presets.js';
import {
  type Preset,
  type PresetKey,
  buildPresets,
  isPresetRule,
} from './preset-definitions.js';
import type {
  PresetListDto,
  PresetPreviewDto,
  PresetSelection,
} from './preset.dto.js';
import {loadPreviewMessages} from './preview-messages.js';
import {resortUnlabelledMessages} from './resort-unlabelled-messages.js';

@Injectable()
export class PresetsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly ruleListService: RuleListService,
    private readonly sortingService: SortingService,
  ) {}

  async listPresets(account: Account): Promise<PresetListDto> {
    const rules = await this.ruleListService.loadRules(
      this.dataSource.manager,
      account.id,
    );
    return {
      items: buildPresets(account.emailAddress).map(preset => ({
        ...preset,
        accepted: rules.some(
          rule => rule.enabled && isPresetRule(rule, preset),
        ),
      })),
    };
  }

  async previewPresets(
    account: Account,
    {presetKeys, senderAddresses}: PresetSelection,
  ): Promise<PresetPreviewDto> {
    const {manager} = this.dataSource;
    const [rules, {unmatchedIntray}, previewMessages] = await Promise.all([
      this.ruleListService.loadRules(manager, account.id),
      manager.findOneByOrFail(Settings, {accountId: account.id}),
      loadPreviewMessages(manager, account.id, this.clock.now()),
    ]);
    const presets = selectPresets(account, presetKeys);
    return buildPresetPreview({
      rules,
      presets,
      senderAddresses,
      unmatchedIntray,
      ...previewMessages,
    });
  }

  acceptPresets(
    accountId: string,
    {presetKeys, senderAddresses}: PresetSelection,
  ): Promise<RuleListDto> {
    return this.dataSource.transaction(async manager => {
      const account = await lockAccount(manager, accountId);
      const rules = await this.ruleListService.loadRules(manager, accountId);
      const mergedRules = mergePresets(
        rules,
        selectPresets(account, presetKeys),
        senderAddresses,
      ).map(rule =>
        'id' in rule
          ? rule
          : this.ruleListService.buildRule(accountId, {
              ...rule,
              origin: 'user',
            }),
      );
      const savedRules = await this.ruleListService.saveRules(
        manager,
        account,
        mergedRules,
      );
      await resortUnlabelledMessages(
        manager,
        await this.sortingService.loadContext(manager, account),
      );
      return mapRuleList(savedRules);
    });
  }
}

function selectPresets(account: Account, presetKeys: PresetKey[]): Preset[] {
  return buildPresets(account.emailAddress).filter(({key}) =>
    presetKeys.includes(key),
  );
}
