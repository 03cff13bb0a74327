import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import type {Intray} from 'src/apis/generatedApi';
import IconButton from 'src/components/buttons/IconButton';
import ScreenHeader from 'src/components/ui/ScreenHeader';
import {formatNumber} from 'src/helpers/counts';
import {selectAccount} from 'src/redux/accountSlice';
import {useAppSelector} from 'src/redux/hooks';
import {selectIntraySummary} from 'src/redux/mail/selectors';
import type {RootState} from 'src/redux/store';
import {INTRAY_NAMES} from 'src/theme';

type IntrayHeaderProps = {
  intray: Intray;
};

const selectSubtitle = (state: RootState, intray: Intray): string => {
  const account = selectAccount(state);
  const summary = selectIntraySummary(state, intray);
  if (!summary) return 'Not synced yet';
  if (summary.unreadCount > 0)
    return `${formatNumber(summary.unreadCount)} unread`;
  if (account?.importProgress?.isComplete === false)
    return 'Importing the last 30 days';
  // A new account's Now is empty because it has no rules, not because its mail is read.
  const isNewAccount =
    intray === 'now' &&
    summary.totalCount === 0 &&
    account?.entitlement.status === 'none';
  return isNewAccount ? 'Last 30 days imported' : 'All caught up';
};

const IntrayHeader = ({intray}: IntrayHeaderProps) => {
  const navigation = useNavigation();
  const subtitle = useAppSelector(state => selectSubtitle(state, intray));

  return (
    <ScreenHeader title={INTRAY_NAMES[intray]} subtitle={subtitle}>
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="create-outline"
        label="New message"
        onPress={() => navigation.navigate('Compose', {mode: 'new'})}
      />
    </ScreenHeader>
  );
};

export default memo(IntrayHeader);
