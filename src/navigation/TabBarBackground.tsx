import {BlurView} from 'expo-blur';
import {Platform, StyleSheet, View} from 'react-native';

import {useTheme} from 'src/theme';

const TabBarBackground = () => {
  const {colors} = useTheme();

  return Platform.OS === 'ios' ? (
    <BlurView
      tint="systemChromeMaterial"
      intensity={100}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.background}]}
    />
  );
};

export default TabBarBackground;
