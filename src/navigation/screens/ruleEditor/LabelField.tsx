import {View} from 'react-native';

import type {Condition} from 'src/apis/generatedApi';
import FieldError from 'src/components/input/FieldError';
import {useSheet} from 'src/contexts/SheetProvider';
import {useLabelNames} from 'src/hooks/rules/useLabelNames';
import {createThemedStyles, radii, spacing} from 'src/theme';

import LabelOptions from './LabelOptions';
import SelectButton from './SelectButton';

type LabelFieldProps = {
  condition: Condition;
  error?: string;
  onChange: (labelId: string) => void;
};

const LabelField = ({condition, error, onChange}: LabelFieldProps) => {
  const styles = useStyles();
  const {openSheet} = useSheet();
  const {getLabelName} = useLabelNames([condition]);
  const labelId = condition.value;

  const openLabelSheet = () =>
    openSheet({
      title: 'Gmail label',
      subtitle: 'Matches mail that arrives with this label.',
      content: <LabelOptions selectedValue={labelId} onChange={onChange} />,
    });

  return (
    <View style={styles.field}>
      <SelectButton
        label="Label"
        value={labelId ? getLabelName(labelId) : 'Choose…'}
        variant="body"
        color={labelId ? 'text' : 'textSecondary'}
        onPress={openLabelSheet}
        style={[styles.button, error ? styles.invalid : undefined]}
      />
      <FieldError error={error} />
    </View>
  );
};

export default LabelField;

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: 6},
  button: {
    justifyContent: 'space-between',
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  invalid: {borderColor: colors.error},
}));
