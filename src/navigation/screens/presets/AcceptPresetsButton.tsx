import Button from 'src/components/buttons/Button';
import Text from 'src/components/ui/Text';
import {FIRST_RULE_NOTICE} from 'src/helpers/firstRuleNotice';
import type {PresetChoice} from 'src/hooks/rules/usePresets';

type AcceptPresetsButtonProps = {choice: PresetChoice; onAccepted?: () => void};

const AcceptPresetsButton = ({
  choice,
  onAccepted,
}: AcceptPresetsButtonProps) => (
  <>
    {choice.startsSorting && (
      <Text variant="caption" color="textSecondary" centered>
        {FIRST_RULE_NOTICE}
      </Text>
    )}
    <Button
      label={choice.startsSorting ? 'Start sorting' : 'Add to my rules'}
      busy={choice.isAccepting}
      disabled={!choice.canAccept}
      onPress={async () => {
        if (await choice.acceptSelection()) onAccepted?.();
      }}
    />
  </>
);

export default AcceptPresetsButton;
