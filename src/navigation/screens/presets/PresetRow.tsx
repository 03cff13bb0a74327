import type {Preset, PresetKey} from 'src/apis/generatedApi';
import Toggle from 'src/components/input/Toggle';
import IconTile from 'src/components/ui/IconTile';
import ListRow from 'src/components/ui/ListRow';
import Tag from 'src/components/ui/Tag';
import {formatCount} from 'src/helpers/counts';
import {INTRAY_NAMES, type IconName} from 'src/theme';

type PresetRowProps = {
  preset: Preset;
  selected: boolean;
  /** Absent until the preview includes this preset. */
  messageCount?: number;
  showDescription: boolean;
  onToggle: () => void;
};

const PRESET_DETAILS: Record<PresetKey, {icon: IconName; description: string}> =
  {
    signInCodes: {icon: 'key', description: 'Codes and password resets'},
    repliesToMe: {
      icon: 'arrow-undo',
      description: 'Threads you have written in',
    },
    peopleIWriteTo: {
      icon: 'people',
      description: 'When they write only to you',
    },
    colleagues: {
      icon: 'briefcase',
      description: 'Your domain, sent only to you',
    },
    timeSensitive: {
      icon: 'alarm',
      description: 'Fraud alerts and cancellations',
    },
    promotionsAndSocial: {
      icon: 'pricetag',
      description: 'Offers and social networks',
    },
  };

const PresetRow = ({
  preset,
  selected,
  messageCount = 0,
  showDescription,
  onToggle,
}: PresetRowProps) => {
  const {key, name, targetIntray, accepted} = preset;
  const {icon, description} = PRESET_DETAILS[key];
  const intrayName = INTRAY_NAMES[targetIntray];
  const hasMatches = selected && messageCount > 0;
  const outcome = hasMatches
    ? `${formatCount(messageCount, 'email')} to ${intrayName}`
    : `To ${intrayName}`;
  const shortSubtitle = hasMatches ? outcome : description;

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={targetIntray} size={40} />}
      title={name}
      subtitle={showDescription ? `${description}\n${outcome}` : shortSubtitle}
      trailing={
        accepted ? (
          <Tag label="Added" tone="neutral" />
        ) : (
          <Toggle label={name} value={selected} onValueChange={onToggle} />
        )
      }
    />
  );
};

export default PresetRow;
