import {
  getErrorCode,
  getErrorMessage,
  isNetworkError,
} from 'src/apis/apiErrors';
import {isMissingMessageCode} from 'src/apis/readingApi';
import Banner from 'src/components/ui/Banner';

type LoadFailureNoticeProps = {error: unknown; onRetry: () => void};

const LoadFailureNotice = ({error, onRetry}: LoadFailureNoticeProps) => {
  const errorCode = getErrorCode(error);
  const action = {label: 'Retry', onPress: onRetry};

  if (isMissingMessageCode(errorCode)) {
    return (
      <Banner
        tone="neutral"
        icon="trash-outline"
        title="This email was deleted in Gmail."
      />
    );
  }
  if (errorCode === 'message_unreadable') {
    return (
      <Banner
        icon="alert-circle"
        title="This email can’t be shown here"
        description="You can still read it in Gmail."
      />
    );
  }
  if (isNetworkError(error)) {
    return (
      <Banner
        icon="cloud-offline"
        title="You’re offline"
        description="The rest of this email loads when you’re back online."
        action={action}
      />
    );
  }
  return (
    <Banner
      icon="alert-circle"
      title="This email didn’t load"
      description={getErrorMessage(error)}
      action={action}
    />
  );
};

export default LoadFailureNotice;
