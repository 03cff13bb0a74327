import {render, screen, userEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import Button from '../buttons/Button';
import TextField from '../input/TextField';
import Toggle from '../input/Toggle';
import WeekdayPicker from '../input/WeekdayPicker';

describe('Button', () => {
  it('ignores presses while busy', async () => {
    const onPress = jest.fn();
    await render(<Button label="Send" busy onPress={onPress} />);

    await userEvent.press(
      screen.getByRole('button', {name: 'Send', busy: true}),
    );

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Toggle', () => {
  it('reports the inverted value', async () => {
    const onValueChange = jest.fn();
    await render(
      <Toggle label="Notifications" value onValueChange={onValueChange} />,
    );

    await userEvent.press(
      screen.getByRole('switch', {name: 'Notifications', checked: true}),
    );

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('WeekdayPicker', () => {
  it('reports Sunday as index 0', async () => {
    const onChange = jest.fn();
    await render(<WeekdayPicker value={5} onChange={onChange} />);

    await userEvent.press(screen.getByRole('radio', {name: 'Sunday'}));

    expect(onChange).toHaveBeenCalledWith(0);
  });
});

describe('TextField', () => {
  it('announces its error to screen readers', async () => {
    const announceMessage = jest.spyOn(
      AccessibilityInfo,
      'announceForAccessibility',
    );

    await render(<TextField label="Name" error="Give the rule a name" />);

    expect(announceMessage).toHaveBeenCalledWith('Give the rule a name');
  });

  it('exposes its error as an alert', async () => {
    await render(<TextField label="Name" error="Give the rule a name" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Give the rule a name');
  });
});
