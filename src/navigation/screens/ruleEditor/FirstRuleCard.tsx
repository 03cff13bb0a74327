import {StyleSheet} from 'react-native';

import Card from 'src/components/ui/Card';
import Text from 'src/components/ui/Text';
import {FIRST_RULE_NOTICE} from 'src/helpers/firstRuleNotice';
import {spacing} from 'src/theme';

import ToggleField from './ToggleField';

type FirstRuleCardProps = {
  includesSignInCodes: boolean;
  onIncludesSignInCodesChange: (includesSignInCodes: boolean) => void;
};

const FirstRuleCard = ({
  includesSignInCodes,
  onIncludesSignInCodesChange,
}: FirstRuleCardProps) => (
  <Card tone="daily" style={styles.card}>
    <Text variant="subjectStrong">Your first rule starts sorting</Text>
    <Text variant="secondary" color="textSecondary">
      {FIRST_RULE_NOTICE}
    </Text>
    <ToggleField
      label="Also send sign-in codes to Now"
      variant="secondaryStrong"
      value={includesSignInCodes}
      onValueChange={onIncludesSignInCodesChange}
    />
  </Card>
);

export default FirstRuleCard;

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginBottom: spacing.lg,
    padding: 14,
    paddingBottom: spacing.xs,
  },
});
