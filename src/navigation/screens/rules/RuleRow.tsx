import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';

import Touchable from 'src/components/buttons/Touchable';
import Toggle from 'src/components/input/Toggle';
import Icon from 'src/components/ui/Icon';
import IconTile from 'src/components/ui/IconTile';
import ListRow from 'src/components/ui/ListRow';
import {playSelectionHaptic} from 'src/helpers/haptics';
import {formatRuleSummary} from 'src/helpers/ruleSummary';
import {useAppSelector} from 'src/redux/hooks';
import {selectRule} from 'src/redux/ruleSelectors';
import {
  INTRAY_ICONS,
  INTRAY_NAMES,
  MIN_TARGET_SIZE,
  createThemedStyles,
  spacing,
} from 'src/theme';

type RuleRowProps = {
  ruleId: string;
  index: number;
  isLast: boolean;
  getLabelName: (labelId: string) => string;
  onPress: (ruleId: string) => void;
  onEnabledChange: (ruleId: string, enabled: boolean) => void;
  onDragStart: () => void;
  /** The screen reader's equivalent of a drag by one row. */
  onMove: (fromIndex: number, toIndex: number) => void;
};

const MOVE_UP_ACTION = {name: 'moveUp', label: 'Move up'};
const MOVE_DOWN_ACTION = {name: 'moveDown', label: 'Move down'};

const RuleRow = ({
  ruleId,
  index,
  isLast,
  getLabelName,
  onPress,
  onEnabledChange,
  onDragStart,
  onMove,
}: RuleRowProps) => {
  const styles = useStyles();
  const drag = useReorderableDrag();
  const isDragged = useIsActive();
  const rule = useAppSelector(state => selectRule(state, ruleId));
  if (!rule) return null;

  const {id, name, targetIntray, enabled} = rule;
  const summary = formatRuleSummary(rule, getLabelName);

  const startDrag = () => {
    drag();
    onDragStart();
    playSelectionHaptic();
  };

  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <Touchable
        aria-label={`${name}, ${summary}, to ${INTRAY_NAMES[targetIntray]}`}
        accessibilityActions={[
          ...(index === 0 ? [] : [MOVE_UP_ACTION]),
          ...(isLast ? [] : [MOVE_DOWN_ACTION]),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(
            index,
            nativeEvent.actionName === MOVE_UP_ACTION.name
              ? index - 1
              : index + 1,
          )
        }
        onPress={() => onPress(id)}
        onLongPress={startDrag}
        style={styles.summary}>
        <ListRow
          leading={
            <IconTile icon={INTRAY_ICONS[targetIntray]} tone={targetIntray} />
          }
          title={name}
          subtitle={summary}
        />
      </Touchable>
      <Toggle
        label={name}
        value={enabled}
        onValueChange={value => onEnabledChange(id, value)}
      />
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={startDrag}
        style={styles.handle}>
        <Icon name="reorder-two-outline" color="textSecondary" />
      </Pressable>
    </View>
  );
};

export default memo(RuleRow);

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: 6,
    backgroundColor: colors.background,
  },
  dragged: {backgroundColor: colors.surface},
  summary: {flex: 1, paddingEnd: spacing.md},
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
  },
}));
