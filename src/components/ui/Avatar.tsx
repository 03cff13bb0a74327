import {StyleSheet, View} from 'react-native';

import {getInitials} from 'src/helpers/initials';
import {type Tone, radii, useTheme} from 'src/theme';

import Icon from './Icon';
import Text from './Text';

type AvatarProps = {
  name: string;
  address: string;
  size?: number;
  muted?: boolean;
  selected?: boolean;
};

const AVATAR_TONES: Tone[] = ['now', 'daily', 'weekly', 'warning'];

const getAddressTone = (address: string): Tone => {
  const checksum = Array.from(address.toLowerCase()).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
};

const Avatar = ({
  name,
  address,
  size = 44,
  muted = false,
  selected = false,
}: AvatarProps) => {
  const {colors, tones} = useTheme();
  const tone = tones[muted ? 'neutral' : getAddressTone(address)];
  const backgroundColor = selected ? colors.primary : tone.background;

  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      {selected ? (
        <Icon name="checkmark" size={size / 2} color="onPrimary" />
      ) : (
        <Text
          variant="subjectStrong"
          allowFontScaling={false}
          style={{color: tone.foreground, fontSize: Math.round(size * 0.34)}}>
          {getInitials(name, address)}
        </Text>
      )}
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
