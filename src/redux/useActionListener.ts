import {
  type UnknownAction,
  addListener,
  removeListener,
} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent} from 'react';

import {useAppDispatch} from './hooks';

/** Calls `onAction` after each matching action has been reduced. `matcher` must be stable. */
export const useActionListener = <Action extends UnknownAction>(
  matcher: (action: unknown) => action is Action,
  onAction: (action: Action) => void,
) => {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent(onAction);

  useEffect(() => {
    const listener = {
      matcher,
      effect: (action: Action) => handleAction(action),
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, matcher]);
};
