import type {Intray} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import IconButton from 'src/components/buttons/IconButton';
import ScreenHeader from 'src/components/ui/ScreenHeader';
import {formatNumber} from 'src/helpers/counts';
import {isHeld} from 'src/helpers/messages';
import type {Selection} from 'src/hooks/intray/useSelection';
import {INTRAY_NAMES} from 'src/theme';

type SelectionHeaderProps = {
  intray: Intray;
  selection: Selection;
};

const SelectionHeader = ({intray, selection}: SelectionHeaderProps) => {
  const {selectedMessages, selectAll, clearSelection} = selection;
  const heldCount = selectedMessages.filter(isHeld).length;

  return (
    <ScreenHeader
      title={`${formatNumber(selectedMessages.length)} selected`}
      subtitle={
        heldCount > 0
          ? `${formatNumber(heldCount)} not released yet`
          : `In ${INTRAY_NAMES[intray]}`
      }>
      <Button label="Select all" variant="accent" small onPress={selectAll} />
      <IconButton
        icon="close"
        label="Cancel selection"
        onPress={clearSelection}
      />
    </ScreenHeader>
  );
};

export default SelectionHeader;
