import type {StyleProp, ViewStyle} from 'react-native';

import Banner from 'src/components/ui/Banner';
import {isToday} from 'src/helpers/time';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';
import {selectLastSyncedAt} from 'src/redux/mail/cacheSlice';

type OfflineBarProps = {
  style?: StyleProp<ViewStyle>;
};

const OfflineBar = ({style}: OfflineBarProps) => {
  const isOnline = useAppSelector(selectIsOnline);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const {formatClockTime, formatDateAndTime} = useTimeFormat();
  if (isOnline) return null;

  const formatSyncTime = (timestamp: number) =>
    isToday(timestamp)
      ? formatClockTime(timestamp)
      : formatDateAndTime(timestamp);
  const title =
    lastSyncedAt === null
      ? 'Offline'
      : `Offline, last synced ${formatSyncTime(lastSyncedAt)}`;

  return <Banner icon="cloud-offline" title={title} style={style} />;
};

export default OfflineBar;
