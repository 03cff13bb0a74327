import SheetOptionRow from 'src/components/sheets/SheetOptionRow';
import {useSheet} from 'src/contexts/SheetProvider';
import type {IconName} from 'src/theme';

type SheetOptionListProps<Value> = {
  options: {value: Value; title: string; subtitle?: string; icon?: IconName}[];
  selectedValue?: Value;
  /** Not called when the user chooses `selectedValue` again. */
  onChange: (value: Value) => void;
};

/** Sheet content for a single choice, which closes the sheet. */
const SheetOptionList = <Value extends string | boolean>({
  options,
  selectedValue,
  onChange,
}: SheetOptionListProps<Value>) => {
  const {closeSheet} = useSheet();

  return options.map(({value, ...option}) => (
    <SheetOptionRow
      key={String(value)}
      {...option}
      selected={value === selectedValue}
      onPress={() => {
        closeSheet();
        if (value !== selectedValue) onChange(value);
      }}
    />
  ));
};

export default SheetOptionList;
