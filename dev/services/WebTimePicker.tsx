import {type CSSProperties, useRef} from 'react';
import {View} from 'react-native';

import TimeButton from 'src/components/input/TimeButton';
import type {TimePickerProps} from 'src/services/timePicker';

/** Shows Android's button, which here opens the browser's own time picker. */
const WebTimePicker = ({label, value, onChange}: TimePickerProps) => {
  const inputRef = useRef<HTMLInputElement>(null);

  return (
    <View>
      <TimeButton
        label={label}
        value={value}
        onPress={() => inputRef.current?.showPicker()}
      />
      <input
        ref={inputRef}
        aria-hidden
        data-testid={label}
        style={hiddenInputStyle}
        tabIndex={-1}
        type="time"
        value={value}
        onChange={event => onChange(event.target.value || value)}
      />
    </View>
  );
};

export default WebTimePicker;

const hiddenInputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  pointerEvents: 'none',
};
