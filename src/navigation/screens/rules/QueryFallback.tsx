import SkeletonRows from 'src/components/indicators/SkeletonRows';
import ErrorState from 'src/components/ui/ErrorState';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';

type QueryFallbackProps = {
  query: {isError: boolean; refetch: () => unknown};
};

const OFFLINE_TEXT = {
  title: 'You’re offline',
  description:
    'Sorting carries on without your phone. This loads when you’re back online.',
};

/** The loading, error and offline states of a query that has no data yet. */
const QueryFallback = ({query}: QueryFallbackProps) => {
  const isOnline = useAppSelector(selectIsOnline);

  if (!query.isError) return <SkeletonRows rowCount={5} lineCount={2} />;

  return (
    <ErrorState {...(isOnline ? {} : OFFLINE_TEXT)} onRetry={query.refetch} />
  );
};

export default QueryFallback;
