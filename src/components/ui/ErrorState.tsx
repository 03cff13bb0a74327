import ErrorArtwork from 'src/components/artwork/ErrorArtwork';

import EmptyState from './EmptyState';

type ErrorStateProps = {
  title: string;
  description?: string;
  busy?: boolean;
  onRetry: () => void;
};

const ErrorState = ({
  title,
  description = 'Your mail is safe.\nCheck your connection and try again.',
  busy,
  onRetry,
}: ErrorStateProps) => (
  <EmptyState
    artwork={<ErrorArtwork />}
    title={title}
    description={description}
    action={{label: 'Try again', onPress: onRetry, busy}}
  />
);

export default ErrorState;
