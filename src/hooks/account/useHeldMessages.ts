import {useListIntraysQuery, useListMessagesQuery} from 'src/apis/generatedApi';

const QUERY_OPTIONS = {refetchOnMountOrArgChange: true};

/** Returns the first page of held messages, and how many are held in total. */
export const useHeldMessages = () => {
  const messagesQuery = useListMessagesQuery(
    {held: 'true', limit: 100},
    QUERY_OPTIONS,
  );
  const {data: intrays} = useListIntraysQuery(undefined, QUERY_OPTIONS);
  const messages = messagesQuery.data?.items ?? [];

  return {
    messages,
    heldCount: intrays
      ? intrays.daily.heldCount + intrays.weekly.heldCount
      : messages.length,
    isLoading: messagesQuery.isLoading,
    isError: messagesQuery.isError,
    refetch: messagesQuery.refetch,
  };
};
