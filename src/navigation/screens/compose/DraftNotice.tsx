import {isMissingMessageCode} from 'src/apis/readingApi';
import Banner from 'src/components/ui/Banner';
import type {Draft} from 'src/redux/drafts/draftsSlice';

const FAILURE_REASONS: Record<string, string> = {
  attachments_too_large: 'The attachments are over Gmail’s limit of 25 MB.',
  gmail_rejected: 'Gmail refused it. Check the addresses.',
  gmail_unavailable: 'Gmail isn’t taking email right now.',
  rate_limited: 'You can send up to 20 emails a minute.',
};

type DraftNoticeProps = {
  draft: Draft;
  onRetry: () => void;
  onResend: () => void;
};

const DraftNotice = ({
  draft: {status, errorCode = ''},
  onRetry,
  onResend,
}: DraftNoticeProps) => {
  const retryAction = {label: 'Retry', onPress: onRetry};

  if (status === 'editing') {
    return null;
  }
  if (status === 'queued') {
    return (
      <Banner
        tone="neutral"
        icon="time-outline"
        title="Waiting to send"
        action={retryAction}
      />
    );
  }
  if (status === 'unconfirmed') {
    return (
      <Banner
        title="This may have been sent"
        description="Gmail didn’t confirm it. We’re checking your Sent mail, and won’t resend unless you ask."
        action={{label: 'Resend', onPress: onResend}}
      />
    );
  }
  if (errorCode === 'idempotency_key_reused') {
    return (
      <Banner
        icon="alert-circle"
        title="An earlier version was already sent"
        description="Tap Send to send this version as well."
      />
    );
  }
  if (isMissingMessageCode(errorCode)) {
    return (
      <Banner
        icon="alert-circle"
        title="Not sent. The original was deleted in Gmail."
        description="Tap Send to send your text without it."
      />
    );
  }
  return (
    <Banner
      title="Not sent. Your draft is saved."
      description={FAILURE_REASONS[errorCode]}
      action={retryAction}
    />
  );
};

export default DraftNotice;
