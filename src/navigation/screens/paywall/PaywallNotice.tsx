import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import Banner from 'src/components/ui/Banner';

import {PAYWALL_NOTICES} from './paywallNotices';

type PaywallNoticeProps = {kind: keyof typeof PAYWALL_NOTICES};

const PaywallNotice = ({kind}: PaywallNoticeProps) => {
  const notice = PAYWALL_NOTICES[kind];

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice]);

  return notice && <Banner plain {...notice} />;
};

export default PaywallNotice;
