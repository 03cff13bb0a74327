import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';

import {useTheme} from 'src/theme';

const SheetBackdrop = ({style, ...backdropProps}: BottomSheetBackdropProps) => {
  const {colors} = useTheme();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Close sheet"
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, {backgroundColor: colors.scrim}]}
    />
  );
};

export default SheetBackdrop;
