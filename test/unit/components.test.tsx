import { fireEvent, render, screen } from '@testing-library/react-native';
import { HoldToRecord } from '../../src/components/composer/Recording';
import { CrashGuard } from '../../src/components/CrashGuard';
import { Text } from '../../src/ui';

test('a screen reader starts a recording with a double tap, and nothing is sent until the agent says so', () => {
  const recorder = { start: jest.fn(), send: jest.fn() };
  render(<HoldToRecord recorder={recorder} onHold={jest.fn()} />);
  fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect([recorder.start.mock.calls.length, recorder.send.mock.calls.length]).toEqual([1, 0]);
});

test('a screen that crashes offers to try again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const state = { value: undefined };
  const Fragile = () => <Text>{state.value.text}</Text>;
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  state.value = { text: 'Recovered' };
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Recovered')).toBeTruthy();
});
