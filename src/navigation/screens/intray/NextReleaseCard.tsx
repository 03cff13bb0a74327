import type {ScheduledIntray} from 'src/apis/generatedApi';
import Banner from 'src/components/ui/Banner';
import {useToast} from 'src/contexts/ToastProvider';
import {formatCount} from 'src/helpers/counts';
import {formatDay, isToday} from 'src/helpers/time';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {queueRelease} from 'src/redux/mail/queueThunks';
import {selectIntraySummary} from 'src/redux/mail/selectors';
import {INTRAY_ICONS} from 'src/theme';

type NextReleaseCardProps = {
  intray: ScheduledIntray;
};

const NextReleaseCard = ({intray}: NextReleaseCardProps) => {
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const {formatClockTime} = useTimeFormat();
  const summary = useAppSelector(state => selectIntraySummary(state, intray));
  if (!summary?.nextReleaseAt) return null;

  const {nextReleaseAt, heldCount} = summary;
  const heldText =
    heldCount > 0
      ? `${formatCount(heldCount, 'email')} waiting`
      : 'Nothing waiting';

  const releaseMessages = () => {
    dispatch(queueRelease(intray));
    showToast({message: `Released ${formatCount(heldCount, 'email')}`});
  };

  return (
    <Banner
      tone={intray}
      icon={heldCount === 0 ? INTRAY_ICONS[intray] : undefined}
      title={`Next release at ${formatClockTime(nextReleaseAt)}`}
      description={
        isToday(nextReleaseAt)
          ? heldText
          : `${formatDay(nextReleaseAt)} · ${heldText}`
      }
      action={
        heldCount > 0
          ? {label: 'Release now', onPress: releaseMessages}
          : undefined
      }
    />
  );
};

export default NextReleaseCard;
