import {useToast} from 'src/contexts/ToastProvider';
import {useAccount} from 'src/hooks/account/useAccount';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {
  presetCardDismissed,
  selectIsPresetCardDismissed,
} from 'src/redux/presetCardSlice';

import PresetOffer from './PresetOffer';

/** Offers the presets in Now while the account has no enabled rule. */
const PresetRulesCard = () => {
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const {sortingState} = useAccount();
  const isDismissed = useAppSelector(selectIsPresetCardDismissed);

  const dismissCard = () => {
    dispatch(presetCardDismissed());
    showToast({message: 'You can add preset rules any time in Rules'});
  };

  return sortingState === 'noRules' && !isDismissed ? (
    <PresetOffer onDismiss={dismissCard} />
  ) : null;
};

export default PresetRulesCard;
