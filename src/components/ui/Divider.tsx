import type {StyleProp, ViewStyle} from 'react-native';
import {Divider as PaperDivider} from 'react-native-paper';

type DividerProps = {
  style?: StyleProp<ViewStyle>;
};

const Divider = ({style}: DividerProps) => <PaperDivider bold style={style} />;

export default Divider;
