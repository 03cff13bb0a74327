import {openHttpListener} from '../../dev/http-listener.js';

/**
 * expo-server-sdk reads EXPO_BASE_URL once, at import. Vitest runs this module before
 * each test file, so the URL is set first and stays valid for every server of that file.
 */
export const expoListener = await openHttpListener();
process.env.EXPO_BASE_URL = expoListener.url;
