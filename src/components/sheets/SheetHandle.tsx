import {View} from 'react-native';

import {createThemedStyles, radii} from 'src/theme';

// The library's handle is announced as an adjustable control, but a sheet has one snap point.
const SheetHandle = () => <View style={useStyles().handle} />;

export default SheetHandle;

const useStyles = createThemedStyles(({colors}) => ({
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
    opacity: 0.4,
  },
}));
