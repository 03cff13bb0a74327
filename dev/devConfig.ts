import type {AppConfig} from 'src/appConfig';

type DevUrls = {apiUrl: string; fakesUrl: string};

declare global {
  /** Injected by browser tests, whose servers listen on free ports. */
  var stillpostDevConfig: DevUrls | undefined;
}

const devUrls: DevUrls = globalThis.stillpostDevConfig ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000',
  fakesUrl: process.env.EXPO_PUBLIC_FAKES_URL ?? 'http://127.0.0.1:4010',
};

export const devConfig: AppConfig & DevUrls = {
  ...devUrls,
  privacyUrl: 'https://stillpost.example/privacy',
  termsUrl: 'https://stillpost.example/terms',
};
