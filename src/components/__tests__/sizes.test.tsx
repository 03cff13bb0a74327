import {render, screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {StyleSheet, type ViewStyle} from 'react-native';

import Button from '../buttons/Button';
import Chip from '../input/Chip';
import TextField from '../input/TextField';
import Toggle from '../input/Toggle';
import SheetOptionRow from '../sheets/SheetOptionRow';
import Banner from '../ui/Banner';
import SettingsRow from '../ui/SettingsRow';
import Text from '../ui/Text';

const LABEL = 'Label';

it.each([
  ['Button', () => <Button small label={LABEL} onPress={noop} />],
  ['Chip', () => <Chip label={LABEL} onPress={noop} />],
  ['Toggle', () => <Toggle label={LABEL} value onValueChange={noop} />],
  ['TextField', () => <TextField label={LABEL} />],
  ['Banner', () => <Banner title={LABEL} onPress={noop} />],
  ['SheetOptionRow', () => <SheetOptionRow title={LABEL} onPress={noop} />],
  [
    'SettingsRow',
    () => <SettingsRow icon="key" label={LABEL} onPress={noop} />,
  ],
])('%s is at least 44 pt high, and can grow', async (_name, Control) => {
  await render(<Control />);

  const style = StyleSheet.flatten(
    screen.getByLabelText(LABEL).props.style as ViewStyle,
  );
  expect(style?.minHeight).toBeGreaterThanOrEqual(44);
  expect(style?.height).toBeUndefined();
});

it('scales text up to 200%', async () => {
  await render(<Text>{LABEL}</Text>);

  expect(screen.getByText(LABEL)).toHaveProp('maxFontSizeMultiplier', 2);
});
