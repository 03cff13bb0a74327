import {readAppConfig} from '../appConfig';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.stillpost.test/',
    EXPO_PUBLIC_PRIVACY_URL: 'https://stillpost.test/privacy',
    EXPO_PUBLIC_TERMS_URL: 'https://stillpost.test/terms',
  });
});

it('removes the trailing slash of the API URL', () => {
  expect(readAppConfig().apiUrl).toBe('https://api.stillpost.test');
});

it('names the variable that is not a URL', () => {
  Object.assign(process.env, {EXPO_PUBLIC_TERMS_URL: ''});

  expect(readAppConfig).toThrow('EXPO_PUBLIC_TERMS_URL');
});
