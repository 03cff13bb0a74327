import {noop} from 'es-toolkit';
import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects these calls.

export const playThresholdHaptic = (): void => {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
};

export const playSelectionHaptic = (): void => {
  Haptics.selectionAsync().catch(noop);
};
