import type {Intray, SenderInsight} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import Avatar from 'src/components/ui/Avatar';
import ListRow from 'src/components/ui/ListRow';
import {formatCount} from 'src/helpers/counts';
import {useSenderRuleCreation} from 'src/hooks/insights/useSenderRuleCreation';
import {INTRAY_NAMES} from 'src/theme';

type SenderInsightRowProps = {
  sender: SenderInsight;
  targetIntray: Intray;
};

const SenderInsightRow = ({sender, targetIntray}: SenderInsightRowProps) => {
  const {isCreating, createSenderRule} = useSenderRuleCreation(
    sender,
    targetIntray,
  );
  const label = `To ${INTRAY_NAMES[targetIntray]}`;

  return (
    <ListRow
      title={sender.fromName}
      subtitle={formatCount(sender.messageCount, 'email')}
      leading={<Avatar name={sender.fromName} address={sender.fromAddress} />}
      trailing={
        <Button
          small
          variant="secondary"
          label={label}
          aria-label={`${label}: ${sender.fromName}`}
          busy={isCreating}
          onPress={createSenderRule}
        />
      }
    />
  );
};

export default SenderInsightRow;
