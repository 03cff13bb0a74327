import {render, screen} from '@testing-library/react-native';

import ListCell from '../messages/ListCell';

/** Returns the handler that a layout event in transit would call. */
const renderCell = async (onLayout: () => void) => {
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout as () => void;
};

it('sends a late layout event to the handler of the current render', async () => {
  const currentHandler = jest.fn();
  const deliverEvent = await renderCell(jest.fn());

  await screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);
  deliverEvent();

  expect(currentHandler).toHaveBeenCalledTimes(1);
});

it('drops a layout event that arrives after it unmounts', async () => {
  const handler = jest.fn();
  const deliverEvent = await renderCell(handler);

  await screen.unmount();
  deliverEvent();

  expect(handler).not.toHaveBeenCalled();
});
