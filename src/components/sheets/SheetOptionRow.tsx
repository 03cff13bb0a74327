import Icon from 'src/components/ui/Icon';
import IconTile from 'src/components/ui/IconTile';
import ListRow from 'src/components/ui/ListRow';
import type {IconName, Tone} from 'src/theme';

type SheetOptionRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  selected?: boolean;
  onPress: () => void;
};

const SheetOptionRow = ({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  selected = false,
  onPress,
}: SheetOptionRowProps) => (
  <ListRow
    aria-label={[title, subtitle, selected && 'selected']
      .filter(Boolean)
      .join(', ')}
    title={title}
    subtitle={subtitle}
    leading={icon && <IconTile icon={icon} tone={tone} />}
    trailing={selected && <Icon name="checkmark" />}
    onPress={onPress}
  />
);

export default SheetOptionRow;
