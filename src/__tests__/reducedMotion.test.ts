import {CardStyleInterpolators} from '@react-navigation/stack';
import {renderHook} from '@testing-library/react-native';
import {LayoutAnimation} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {swipeRow} from 'dev/testing/mail';
import {renderApp} from 'dev/testing/renderApp';
import {useStackScreenOptions} from 'src/navigation/useStackScreenOptions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

it.each([
  [false, 1],
  [true, 0],
])(
  'with reduced motion %s, archiving a row starts %i layout animations',
  async (isMotionReduced, expectedCount) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    const configureAnimation = jest.spyOn(LayoutAnimation, 'configureNext');
    await renderApp();

    await swipeRow('school', 'right');

    expect(configureAnimation).toHaveBeenCalledTimes(expectedCount);
  },
);

it('fades between screens with reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  const {result} = await renderHook(useStackScreenOptions);

  expect(result.current.cardStyleInterpolator).toBe(
    CardStyleInterpolators.forFadeFromCenter,
  );
});
