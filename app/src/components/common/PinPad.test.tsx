import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { PinPad } from './PinPad';

async function press(digits) {
  for (const name of digits) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
}

test('a thumb that runs on does not start the next PIN, however soon the first is refused', async () => {
  jest.useFakeTimers();
  const onComplete = jest.fn();
  await renderScreen(() => <PinPad label="PIN" onComplete={onComplete} />);

  await press('1234567');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press('482913');
  expect(onComplete.mock.calls).toEqual([['123456'], ['482913']]);
});
