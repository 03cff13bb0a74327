import {useGetAccountQuery, useGetSettingsQuery} from 'src/apis/accountApi';
import SkeletonRows from 'src/components/indicators/SkeletonRows';
import ErrorState from 'src/components/ui/ErrorState';
import Screen from 'src/components/ui/Screen';
import ScreenHeader from 'src/components/ui/ScreenHeader';

import SignOutButton from '../settings/SignOutButton';

/** Shown while a session has no persisted account or settings yet. */
const AccountLoadingScreen = () => {
  const queries = [useGetAccountQuery(), useGetSettingsQuery()];
  const failedQueries = queries.filter(query => query.isError);

  if (failedQueries.length > 0) {
    return (
      <Screen scrollable footer={<SignOutButton />}>
        <ErrorState
          title="Your account didn’t load"
          onRetry={() => failedQueries.forEach(query => void query.refetch())}
        />
      </Screen>
    );
  }

  return (
    <Screen padded header={<ScreenHeader title="Stillpost" />}>
      <SkeletonRows />
    </Screen>
  );
};

export default AccountLoadingScreen;
