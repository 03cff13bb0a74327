import {useState} from 'react';

import {useListRulesQuery} from 'src/apis/rulesApi';
import RulesArtwork from 'src/components/artwork/RulesArtwork';
import EmptyState from 'src/components/ui/EmptyState';
import QueryFallback from 'src/components/ui/QueryFallback';
import Screen from 'src/components/ui/Screen';
import StackHeader from 'src/components/ui/StackHeader';
import {EMPTY_RULE_DRAFT} from 'src/helpers/ruleDrafts';
import type {SignedInScreenProps} from 'src/navigation/types';

import RuleEditor from './RuleEditor';

const RuleEditorScreen = ({
  navigation,
  route,
}: SignedInScreenProps<'RuleEditor'>) => {
  const {draft = EMPTY_RULE_DRAFT, ...source} = route.params;
  // Set once, so that the form stays on screen while the editor of a deleted rule closes.
  const [initialDraft, setInitialDraft] = useState(
    source.ruleId ? undefined : draft,
  );
  const query = useListRulesQuery(undefined, {
    skip: initialDraft !== undefined,
  });
  const savedRule = query.data?.items.find(({id}) => id === source.ruleId);
  const goBack = () => navigation.goBack();

  if (initialDraft) {
    return (
      <RuleEditor initialDraft={initialDraft} source={source} onBack={goBack} />
    );
  }
  if (savedRule) setInitialDraft(savedRule);

  return (
    <Screen
      scrollable
      padded
      header={<StackHeader title="Edit rule" onBack={goBack} />}>
      {query.data && !query.isFetching ? (
        <EmptyState
          artwork={<RulesArtwork />}
          title="This rule was deleted"
          description="Mail that it sorted still shows its name."
        />
      ) : (
        <QueryFallback errorTitle="This rule didn’t load" query={query} />
      )}
    </Screen>
  );
};

export default RuleEditorScreen;
