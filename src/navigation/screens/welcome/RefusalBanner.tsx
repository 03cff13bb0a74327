import {View} from 'react-native';

import Banner from 'src/components/ui/Banner';
import type {ConnectionRefusal} from 'src/hooks/auth/useGmailConnection';

type RefusalBannerProps = {refusal: ConnectionRefusal};

const EXPLANATIONS = {
  scope_missing: {
    title: 'Mail access is required',
    description:
      'Stillpost can’t sort mail it can’t see. Try again, and tick the Gmail box on Google’s page.',
  },
  account_mismatch: {
    title: 'That’s a different Google account',
    description:
      'Choose the account you connected before. To use another one, sign out first.',
  },
};

const RefusalBanner = ({refusal}: RefusalBannerProps) => (
  <View accessible role="alert" aria-live="polite">
    <Banner icon="alert-circle" tone="error" {...EXPLANATIONS[refusal]} />
  </View>
);

export default RefusalBanner;
