import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Fires an event, then runs the promises and immediate timers that it started. */
export async function dispatchEvent(element, eventName, ...eventData) {
  await act(async () => {
    fireEvent(element, eventName, ...eventData);
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function pressByRole(role, name) {
  await dispatchEvent(await screen.findByRole(role, { name }), 'press');
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressTab(name) {
  return pressByRole('tab', name);
}

/** Presses a segment or a filter chip. */
export function pressRadio(name) {
  return pressByRole('radio', name);
}

export function toggleSwitch(name) {
  return pressByRole('switch', name);
}

export async function enterText(label, text) {
  await dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
}

/** Picks an ISO `date` in the DateField labelled `label`. */
export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label},`));
  await enterText('Date picker', date);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

/** Picks the option whose value is `value` in the SelectField labelled `label`. */
export async function pickOption(label, value) {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${label},`));
  }
  await dispatchEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}
