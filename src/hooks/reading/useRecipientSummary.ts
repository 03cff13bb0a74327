import type {MessageContent} from 'src/apis/generatedApi';
import {summarizeRecipients} from 'src/helpers/recipients';
import {useAccount} from 'src/hooks/account/useAccount';

/** "to me, Ana Lima", or undefined until `content` has loaded. */
export const useRecipientSummary = (
  content: MessageContent | undefined,
): string | undefined => {
  const {emailAddress, aliasAddresses} = useAccount();
  return (
    content &&
    `to ${summarizeRecipients([...content.to, ...content.cc], [emailAddress, ...aliasAddresses])}`
  );
};
