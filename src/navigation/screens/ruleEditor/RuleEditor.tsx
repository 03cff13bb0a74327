import {StyleSheet, View} from 'react-native';

import type {RuleDefinition} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import IconButton from 'src/components/buttons/IconButton';
import IntrayPicker from 'src/components/input/IntrayPicker';
import TextField from 'src/components/input/TextField';
import Screen from 'src/components/ui/Screen';
import SectionHeader from 'src/components/ui/SectionHeader';
import StackHeader from 'src/components/ui/StackHeader';
import type {RuleSource} from 'src/helpers/ruleDrafts';
import {useRuleEditor} from 'src/hooks/rules/useRuleEditor';
import {spacing} from 'src/theme';

import ConditionList from './ConditionList';
import FirstRuleCard from './FirstRuleCard';
import RulePreviewCard from './RulePreviewCard';
import ToggleField from './ToggleField';

type RuleEditorProps = {
  initialDraft: RuleDefinition;
  source: RuleSource;
  onBack: () => void;
};

const RuleEditor = ({initialDraft, source, onBack}: RuleEditorProps) => {
  const {form, ...editor} = useRuleEditor(initialDraft, source);
  const {draft} = form;
  const {ruleId} = source;

  return (
    <Screen
      scrollable
      padded
      header={
        <StackHeader title={ruleId ? 'Edit rule' : 'New rule'} onBack={onBack}>
          {ruleId ? (
            <IconButton
              icon="trash-outline"
              label="Delete rule"
              color="error"
              size={22}
              disabled={editor.isBusy}
              onPress={() => editor.confirmDeletion(ruleId)}
            />
          ) : null}
        </StackHeader>
      }
      footer={
        <Button label="Save" busy={editor.isBusy} onPress={editor.saveRule} />
      }>
      {editor.isFirstRule && (
        <FirstRuleCard
          includesSignInCodes={editor.includesSignInCodes}
          onIncludesSignInCodesChange={editor.setIncludesSignInCodes}
        />
      )}
      <TextField
        label="Name"
        placeholder="Bank, School, Newsletters…"
        value={draft.name}
        error={form.nameError}
        returnKeyType="done"
        onChangeText={form.setName}
      />
      <ConditionList form={form} />
      <SectionHeader title="Put it in" style={styles.targetHeader} />
      <View style={styles.outcome}>
        <IntrayPicker
          label="Put it in"
          value={draft.targetIntray}
          onChange={targetIntray => form.updateOptions({targetIntray})}
        />
        <ToggleField
          label="Rule is on"
          value={draft.enabled}
          onValueChange={enabled => form.updateOptions({enabled})}
        />
        <RulePreviewCard draft={draft} source={source} />
      </View>
    </Screen>
  );
};

export default RuleEditor;

const styles = StyleSheet.create({
  targetHeader: {paddingTop: spacing.xs, paddingBottom: 6},
  outcome: {gap: spacing.sm},
});
