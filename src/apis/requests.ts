import {selectSessionToken} from 'src/redux/sessionSlice';
import type {AppThunk} from 'src/redux/store';

/** The result of a query endpoint's `initiate`. */
export type Query<Data> = AppThunk<{
  unwrap: () => Promise<Data>;
  unsubscribe: () => void;
}>;

/** `initiate` options for a query that must reach the server. */
export const UNCACHED = {forceRefetch: true};

/** `initiate` options for a mutation whose result no component reads. */
export const UNTRACKED = {track: false};

/** Runs `query` outside a component. Rejects if it fails or outlives its session. */
export const runQuery =
  <Data>(query: Query<Data>): AppThunk<Promise<Data>> =>
  async (dispatch, getState) => {
    const sessionToken = selectSessionToken(getState());
    const request = dispatch(query);
    const data = await request.unwrap().finally(request.unsubscribe);
    if (selectSessionToken(getState()) !== sessionToken) {
      throw new Error('The session ended before the response arrived.');
    }
    return data;
  };
