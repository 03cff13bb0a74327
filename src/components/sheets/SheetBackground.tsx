import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {View} from 'react-native';

import {createThemedStyles, radii} from 'src/theme';

const SheetBackground = ({style}: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);

export default SheetBackground;

const useStyles = createThemedStyles(({colors}) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.elevated,
    pointerEvents: 'none',
  },
}));
