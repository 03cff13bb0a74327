import type {ConditionField} from 'src/apis/generatedApi';
import {
  CONDITION_FIELDS,
  CONDITION_FIELD_DETAILS,
} from 'src/helpers/conditionFields';

import SheetOptionList from './SheetOptionList';

type FieldOptionsProps = {
  selectedValue?: ConditionField;
  onChange: (field: ConditionField) => void;
};

const OPTIONS = CONDITION_FIELDS.map(field => {
  const {label, hint, icon} = CONDITION_FIELD_DETAILS[field];
  return {value: field, title: label, subtitle: hint, icon};
});

const FieldOptions = (props: FieldOptionsProps) => (
  <SheetOptionList {...props} options={OPTIONS} />
);

export default FieldOptions;
