import {useToast} from 'src/contexts/ToastProvider';
import {selectAccount} from 'src/redux/accountSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {
  presetCardDismissed,
  selectIsPresetCardDismissed,
} from 'src/redux/presetCardSlice';

/** Now offers the presets until a rule is enabled or the user dismisses the offer. */
export const usePresetOffer = () => {
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const isOffered = useAppSelector(
    state =>
      selectAccount(state)?.sortingState === 'noRules' &&
      !selectIsPresetCardDismissed(state),
  );

  const dismissOffer = () => {
    dispatch(presetCardDismissed());
    showToast({message: 'You can add preset rules any time in Rules'});
  };

  return {isOffered, dismissOffer};
};
