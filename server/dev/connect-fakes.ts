import type {Config} from '../src/config/config.js';
import {type DevConfigOptions, createDevConfig} from './dev-config.js';
import {GMAIL_TOPIC_NAME} from './fakes/gmail/fake-gmail.js';
import type {RunningFakes} from './fakes/start-fakes.js';
import {PLAY_TOPIC_NAME} from './fakes/stores/fake-play.js';

/** Points the webhooks of `fakes` at `apiUrl`, and returns a server configuration that uses `fakes`. */
export async function connectFakes(
  fakes: RunningFakes,
  options: Omit<DevConfigOptions, 'fakesUrl'>,
): Promise<Config> {
  const {apiUrl} = options;
  fakes.pubSub.subscribe(GMAIL_TOPIC_NAME, `${apiUrl}/webhooks/gmail`);
  fakes.pubSub.subscribe(PLAY_TOPIC_NAME, `${apiUrl}/webhooks/play`);
  fakes.appStore.webhookUrl = `${apiUrl}/webhooks/app-store`;
  return createDevConfig({
    ...options,
    fakesUrl: fakes.url,
    environment: {
      ...(await fakes.appStore.getEnvironment()),
      ...(await fakes.play.getEnvironment()),
      ...options.environment,
    },
  });
}
