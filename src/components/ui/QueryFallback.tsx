import SkeletonRows from 'src/components/indicators/SkeletonRows';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';

import ErrorState from './ErrorState';

type QueryFallbackProps = {
  query: {isError: boolean; refetch: () => unknown};
  errorTitle: string;
};

const OFFLINE_TEXT = {
  title: 'You’re offline',
  description:
    'Sorting carries on without your phone.\nThis loads when you’re back online.',
};

/** The loading, error and offline states of a query that has no data yet. */
const QueryFallback = ({query, errorTitle}: QueryFallbackProps) => {
  const isOnline = useAppSelector(selectIsOnline);

  if (!query.isError) return <SkeletonRows rowCount={5} lineCount={2} />;

  return (
    <ErrorState
      {...(isOnline ? {title: errorTitle} : OFFLINE_TEXT)}
      onRetry={query.refetch}
    />
  );
};

export default QueryFallback;
