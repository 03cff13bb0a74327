import type {BrowserContext} from '@playwright/test';
import moment from 'moment';

import type {JsonClient} from './jsonClient';

export type SharedClock = ReturnType<typeof createSharedClock>;

/** The clock of the server and the fakes, mirrored in the browser. The tests of one worker share it. */
export function createSharedClock(
  control: JsonClient,
  context: BrowserContext,
) {
  const getTime = async () =>
    new Date((await control.get<{currentTime: string}>('/clock')).currentTime);
  const syncBrowser = async () => context.clock.setSystemTime(await getTime());

  /** Also waits for the server work that becomes due. */
  const advanceBy = async (duration: moment.DurationInputObject) => {
    await control.post('/clock', {
      advanceSeconds: moment.duration(duration).asSeconds(),
    });
    await syncBrowser();
    await control.post('/due-work');
  };

  /** Advances to the next occurrence of `time` (HH:mm, UTC). */
  const advanceToTime = async (time: string) => {
    const now = moment.utc(await getTime());
    const target = now.clone().startOf('day').add(moment.duration(time));
    await advanceBy({
      milliseconds: target.add(target.isAfter(now) ? 0 : 1, 'day').diff(now),
    });
  };

  return {getTime, syncBrowser, advanceBy, advanceToTime};
}
