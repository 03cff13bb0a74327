import {debounce} from 'es-toolkit';
import {useEffect, useMemo} from 'react';

import type {DraftContent} from 'src/helpers/drafts';
import {selectIsAppActive} from 'src/redux/connectionSlice';
import {draftSaved} from 'src/redux/drafts/draftsSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';

/** Each save rewrites the draft's file, which is too slow for every keystroke. */
const SAVE_DELAY_MS = 250;

/** Returns a debounced save, which is flushed when the screen closes or the app leaves the foreground. */
export const useDraftAutosave = () => {
  const dispatch = useAppDispatch();
  const isAppActive = useAppSelector(selectIsAppActive);
  const scheduleSave = useMemo(
    () =>
      debounce(
        (content: DraftContent) => dispatch(draftSaved(content)),
        SAVE_DELAY_MS,
      ),
    [dispatch],
  );

  useEffect(() => () => scheduleSave.flush(), [scheduleSave, isAppActive]);

  return scheduleSave;
};
