import {memo} from 'react';
import {View, type ViewProps} from 'react-native';

import type {Message} from 'src/apis/generatedApi';
import Touchable from 'src/components/buttons/Touchable';
import UnreadDot from 'src/components/indicators/UnreadDot';
import Avatar from 'src/components/ui/Avatar';
import Tag from 'src/components/ui/Tag';
import Text from 'src/components/ui/Text';
import {getSenderName, getSubject, isHeld} from 'src/helpers/messages';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {createThemedStyles, spacing} from 'src/theme';

import {getLocationTag, getRuleTag} from './messageTags';

type MessageRowProps = Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
> & {
  message: Message;
  /** Tags the row with its location instead of its rule. */
  showLocation?: boolean;
  /** Defined only in selection mode, where the row is a checkbox. */
  selected?: boolean;
  onPress?: (message: Message) => void;
  onPressIn?: () => void;
  onLongPress?: (message: Message) => void;
};

const LONG_PRESS_DELAY_MS = 350;

const MessageRow = ({
  message,
  showLocation = false,
  selected,
  onPress,
  onPressIn,
  onLongPress,
  ...accessibilityProps
}: MessageRowProps) => {
  const styles = useStyles();
  const time = useTimeFormat().formatRowTime(message.receivedAt);
  const sender = getSenderName(message);
  const subject = getSubject(message);
  const tag = showLocation ? getLocationTag(message) : getRuleTag(message);
  const held = isHeld(message);
  const isEmphasized = message.unread && !held;
  const textColor = held ? 'textSecondary' : 'text';
  const pressableRole = selected === undefined ? 'button' : 'checkbox';
  // Voice control needs the visible text in its visible order.
  const labelParts = [
    isEmphasized && 'Unread',
    held && 'Waiting for release',
    sender,
    time,
    subject,
    message.snippet,
    tag?.label,
  ];

  return (
    <Touchable
      {...accessibilityProps}
      testID="message-row"
      role={onPress ? pressableRole : 'article'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={selected}
      feedback="highlight"
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={onPress && (() => onPress(message))}
      onPressIn={onPressIn}
      onLongPress={onLongPress && (() => onLongPress(message))}
      style={[
        styles.row,
        selected && styles.selected,
        !onPress && styles.inert,
      ]}>
      <Avatar
        name={message.fromName}
        address={message.fromAddress}
        muted={held}
        selected={selected}
      />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant={isEmphasized ? 'bodyStrong' : 'body'}
            color={textColor}
            numberOfLines={1}
            style={[styles.fill, !isEmphasized && styles.medium]}>
            {sender}
          </Text>
          <Text
            variant={isEmphasized ? 'captionStrong' : 'caption'}
            color={isEmphasized ? 'accent' : 'textSecondary'}>
            {time}
          </Text>
          {isEmphasized && <UnreadDot />}
        </View>
        <Text
          variant="subject"
          color={textColor}
          numberOfLines={1}
          style={isEmphasized && styles.medium}>
          {subject}
        </Text>
        <View style={styles.line}>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fill}>
            {message.snippet}
          </Text>
          {tag && <Tag {...tag} style={styles.tag} />}
        </View>
      </View>
    </Touchable>
  );
};

export default memo(MessageRow);

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  selected: {backgroundColor: colors.surface},
  inert: {pointerEvents: 'none'},
  lines: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 21},
  fill: {flex: 1},
  medium: {fontWeight: '500'},
  tag: {flexShrink: 0, maxWidth: '55%'},
}));
