import type {Intray} from 'src/apis/generatedApi';
import SheetOptionRow from 'src/components/sheets/SheetOptionRow';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {useAppSelector} from 'src/redux/hooks';
import {selectHeldUntilAfterMove} from 'src/redux/mail/selectors';
import {INTRAYS, INTRAY_ICONS, INTRAY_NAMES} from 'src/theme';

type MoveOptionsProps = {
  currentIntray?: Intray;
  onSelect: (intray: Intray) => void;
};

const MoveOption = ({
  intray,
  currentIntray,
  onSelect,
}: MoveOptionsProps & {intray: Intray}) => {
  const heldUntil = useAppSelector(state =>
    selectHeldUntilAfterMove(state, intray),
  );
  const {formatDayAndTime} = useTimeFormat();

  return (
    <SheetOptionRow
      title={INTRAY_NAMES[intray]}
      subtitle={
        heldUntil ? formatDayAndTime(heldUntil) : 'Straight to your inbox'
      }
      icon={INTRAY_ICONS[intray]}
      tone={intray}
      selected={intray === currentIntray}
      onPress={() => onSelect(intray)}
    />
  );
};

const MoveOptions = (props: MoveOptionsProps) =>
  INTRAYS.map(intray => <MoveOption key={intray} intray={intray} {...props} />);

export default MoveOptions;
