import {StyleSheet, View} from 'react-native';

import {type IconName, type Tone, useTheme} from 'src/theme';

import Icon from './Icon';

type IconTileProps = {
  icon: IconName;
  tone: Tone;
  size?: number;
};

const IconTile = ({icon, tone, size = 44}: IconTileProps) => {
  const backgroundColor = useTheme().tones[tone].background;

  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  );
};

export default IconTile;

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
