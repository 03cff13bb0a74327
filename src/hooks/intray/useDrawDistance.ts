import {useFocusEffect} from '@react-navigation/native';
import {startTransition, useCallback, useState} from 'react';

/** FlashList's default on iOS and Android. It does not return to its default once the prop was set. */
const DRAW_DISTANCE = 250;

/** Returns 0 until the screen has been shown, so that rows out of view do not delay a preloaded tab. */
export const useDrawDistance = (): number => {
  const [drawDistance, setDrawDistance] = useState(0);

  useFocusEffect(
    useCallback(() => {
      startTransition(() => setDrawDistance(DRAW_DISTANCE));
    }, []),
  );

  return drawDistance;
};
