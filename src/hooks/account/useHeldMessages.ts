import {useListIntraysQuery} from 'src/apis/generatedApi';
import {useMessageQuery} from 'src/hooks/messages/useMessageQuery';

/** Pages through the held messages of both intrays, and counts them all. */
export const useHeldMessages = () => {
  const query = useMessageQuery({held: true});
  const {data: intrays} = useListIntraysQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const heldCount = intrays
    ? intrays.daily.heldCount + intrays.weekly.heldCount
    : query.messages.length;

  return {...query, heldCount};
};
