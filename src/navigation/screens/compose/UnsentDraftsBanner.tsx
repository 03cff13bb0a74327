import {useNavigation} from '@react-navigation/native';

import SheetOptionRow from 'src/components/sheets/SheetOptionRow';
import Banner from 'src/components/ui/Banner';
import {useSheet} from 'src/contexts/SheetProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {formatCount} from 'src/helpers/counts';
import {getSubject} from 'src/helpers/messages';
import {
  type Draft,
  type DraftStatus,
  selectDrafts,
} from 'src/redux/drafts/draftsSlice';
import {useAppSelector} from 'src/redux/hooks';
import type {IconName, Tone} from 'src/theme';

const STATUS_STYLES: Record<
  DraftStatus,
  {label: string; icon: IconName; tone: Tone}
> = {
  failed: {label: 'Not sent', icon: 'alert-circle', tone: 'warning'},
  unconfirmed: {label: 'Not confirmed', icon: 'help-circle', tone: 'warning'},
  queued: {label: 'Waiting to send', icon: 'time-outline', tone: 'neutral'},
  editing: {label: 'Draft', icon: 'create-outline', tone: 'neutral'},
};
const STATUSES_BY_PRIORITY: DraftStatus[] = [
  'failed',
  'unconfirmed',
  'queued',
  'editing',
];

const formatTitle = (drafts: Draft[], status: DraftStatus): string => {
  if (status === 'editing') {
    return formatCount(drafts.length, 'unsent draft');
  }
  const count = drafts.filter(draft => draft.status === status).length;
  const title = `${formatCount(count, 'email')} ${STATUS_STYLES[status].label.toLowerCase()}`;
  return count < drafts.length
    ? `${title}, ${formatCount(drafts.length - count, 'other draft')}`
    : title;
};

const describeDraft = ({status, to}: Draft): string => {
  const names = to.recipients
    .map(({name, address}) => name || address)
    .join(', ');
  return `${STATUS_STYLES[status].label} · ${names || 'No recipient'}`;
};

const UnsentDraftsBanner = () => {
  const navigation = useNavigation();
  const {openSheet, closeSheet} = useSheet();
  const {hideToast} = useToast();
  const drafts = useAppSelector(selectDrafts);
  const [firstDraft] = drafts;
  const status = STATUSES_BY_PRIORITY.find(candidate =>
    drafts.some(draft => draft.status === candidate),
  );
  if (!firstDraft || !status) {
    return null;
  }

  const openDraft = (draftId: string) => {
    closeSheet();
    // The editor shows the draft's status itself.
    hideToast();
    navigation.navigate('Compose', {draftId});
  };

  const openDraftList = () =>
    openSheet({
      title: 'Unsent emails',
      content: drafts.map(draft => (
        <SheetOptionRow
          key={draft.id}
          title={getSubject(draft)}
          subtitle={describeDraft(draft)}
          icon={STATUS_STYLES[draft.status].icon}
          tone={STATUS_STYLES[draft.status].tone}
          onPress={() => openDraft(draft.id)}
        />
      )),
    });

  const {icon, tone} = STATUS_STYLES[status];
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={formatTitle(drafts, status)}
      onPress={
        drafts.length === 1 ? () => openDraft(firstDraft.id) : openDraftList
      }
    />
  );
};

export default UnsentDraftsBanner;
