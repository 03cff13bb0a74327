import type {Intray} from 'src/apis/generatedApi';
import Banner from 'src/components/ui/Banner';
import {useListStatus} from 'src/hooks/intray/useListStatus';

type RefreshErrorBannerProps = {
  intray: Intray;
};

/** Says that the cached rows may be stale although the device is online. */
const RefreshErrorBanner = ({intray}: RefreshErrorBannerProps) => {
  const {isOnline, hasFailed, isRetrying, retryLoad} = useListStatus(intray);
  if (!isOnline || !hasFailed) return null;

  return (
    <Banner
      icon="alert-circle"
      title="Couldn’t update this list"
      action={{label: 'Retry', onPress: retryLoad, busy: isRetrying}}
    />
  );
};

export default RefreshErrorBanner;
