import {addConnectionListeners} from './connectionListeners';
import {addSessionListeners} from './sessionListeners';
import type {AppStartListening} from './store';

export const addListeners = (startListening: AppStartListening): void => {
  addConnectionListeners(startListening);
  addSessionListeners(startListening);
};
