import {addBodyListeners} from './bodies/bodyListeners';
import {addConnectionListeners} from './connectionListeners';
import {addDraftListeners} from './drafts/draftPersistence';
import {addLoadListeners} from './mail/loadListeners';
import {addReplayListeners} from './mail/replayListeners';
import {addPushListeners} from './push/pushListeners';
import {addSessionListeners} from './sessionListeners';
import type {AppStartListening} from './store';

export const addListeners = (startListening: AppStartListening): void => {
  addBodyListeners(startListening);
  addConnectionListeners(startListening);
  addDraftListeners(startListening);
  addLoadListeners(startListening);
  addPushListeners(startListening);
  addReplayListeners(startListening);
  addSessionListeners(startListening);
};
