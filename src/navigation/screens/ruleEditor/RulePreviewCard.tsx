import type {RuleDefinition} from 'src/apis/generatedApi';
import Banner from 'src/components/ui/Banner';
import type {RuleSource} from 'src/helpers/ruleDrafts';
import {useRulePreview} from 'src/hooks/rules/useRulePreview';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';

import RulePreviewDetails from './RulePreviewDetails';

type RulePreviewCardProps = {draft: RuleDefinition; source: RuleSource};

const RulePreviewCard = ({draft, source}: RulePreviewCardProps) => {
  const isOnline = useAppSelector(selectIsOnline);
  const {preview, isIncomplete, isError, refetch} = useRulePreview(
    draft,
    source,
  );

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline"
        title="You’re offline"
        description="Previews and saving need a connection."
      />
    );
  }
  if (isIncomplete) {
    return (
      <Banner
        icon="eye-outline"
        tone="neutral"
        title="Finish the conditions to see what matches"
      />
    );
  }
  if (isError) {
    return (
      <Banner
        icon="alert-circle"
        title="The preview didn’t load"
        action={{label: 'Retry', onPress: refetch}}
      />
    );
  }
  if (!preview) {
    return (
      <Banner
        icon="eye-outline"
        tone="neutral"
        title="Checking your recent mail…"
      />
    );
  }
  return (
    <RulePreviewDetails preview={preview} targetIntray={draft.targetIntray} />
  );
};

export default RulePreviewCard;
