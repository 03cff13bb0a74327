import Banner from 'src/components/ui/Banner';
import {UNMUTE_GMAIL_ADVICE} from 'src/helpers/gmailNotificationAdvice';
import {useSortingControls} from 'src/hooks/account/useSortingControls';

const SortingOffBanner = () => {
  const {isSortingOff, isResuming, resumeSorting} = useSortingControls();
  if (!isSortingOff) return null;

  return (
    <Banner
      title="Sorting is off"
      description={UNMUTE_GMAIL_ADVICE}
      action={{label: 'Resume', busy: isResuming, onPress: resumeSorting}}
    />
  );
};

export default SortingOffBanner;
