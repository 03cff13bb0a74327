import {type ComponentType, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import {useSheet} from 'src/contexts/SheetProvider';
import {spacing} from 'src/theme';

export type FieldsProps<Values> = {
  values: Values;
  onChange: (changes: Partial<Values>) => void;
};

type SettingsFormProps<Values> = {
  Fields: ComponentType<FieldsProps<Values>>;
  initialValues: Values;
  onSave: (values: Values) => unknown;
};

/**
 * Sheet content that edits a draft. Saving each intermediate time of a picker
 * would release held mail that the time made overdue.
 */
const SettingsForm = <Values extends object>({
  Fields,
  initialValues,
  onSave,
}: SettingsFormProps<Values>) => {
  const {closeSheet} = useSheet();
  const [values, setValues] = useState(initialValues);

  const saveValues = () => {
    closeSheet();
    onSave(values);
  };

  return (
    <View style={styles.form}>
      <Fields
        values={values}
        onChange={changes => setValues(current => ({...current, ...changes}))}
      />
      <Button label="Save" onPress={saveValues} />
    </View>
  );
};

export default SettingsForm;

const styles = StyleSheet.create({
  form: {gap: spacing.md},
});
