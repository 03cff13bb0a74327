import {chunk} from 'es-toolkit';
import {useEffect} from 'react';

import type {Message} from 'src/apis/generatedApi';
import {getSearchText} from 'src/helpers/search';

const BATCH_SIZE = 250;

/** Fills the memo of `getSearchText` in short tasks, so that no keystroke has to fold all of `messages`. */
export const useSearchTextPreload = (messages: Message[]) => {
  useEffect(() => {
    const batches = chunk(messages, BATCH_SIZE);
    const preloadBatch = () => {
      batches.shift()?.forEach(message => getSearchText(message));
      if (batches.length > 0) timer = setTimeout(preloadBatch);
    };
    let timer = setTimeout(preloadBatch);
    return () => clearTimeout(timer);
  }, [messages]);
};
