import {useNavigation} from '@react-navigation/native';

import Banner from 'src/components/ui/Banner';
import {usePresetOffer} from 'src/hooks/rules/usePresetOffer';

/** The offer of presets above a list of mail, which the full offer would push out of view. */
const PresetOfferBanner = () => {
  const navigation = useNavigation();
  const {isOffered} = usePresetOffer();
  if (!isOffered) return null;

  return (
    <Banner
      tone="now"
      icon="sparkles"
      title="Start sorting with preset rules"
      onPress={() => navigation.navigate('Presets')}
    />
  );
};

export default PresetOfferBanner;
