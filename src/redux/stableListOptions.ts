import {lruMemoize} from '@reduxjs/toolkit';

import {hasSameItems} from 'src/helpers/arrays';

/** Makes a selector return its previous array while the items are the same. */
export const STABLE_LIST_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: hasSameItems},
};
