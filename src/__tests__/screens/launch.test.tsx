import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

test('nothing shows until stored data has loaded, and a failed read shows the notice', async () => {
  jest.useFakeTimers();
  let failRead;
  const read = new Promise((_, reject) => (failRead = reject));
  AsyncStorage.getItem.mockReturnValue(read);
  const App = require('../../../App').default;

  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.queryByTestId('home-chart')).toBeNull();

  await act(async () => failRead(new Error('The disk is busy')));
  expect(screen.getByTestId('notice')).toHaveTextContent("Progress couldn't be loaded");
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
