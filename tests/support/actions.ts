import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

const DOUBLE_TAP_WINDOW_SEC = 0.4;

export async function advanceTime(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0
  );
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener(appState))
  );
  await advanceTime(0);
}

/** Moves the clock by `seconds`, which may be negative, while in the background. */
export async function suspendApp(seconds) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Presses at once, whether or not the element is enabled. */
export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

/** Waits out the double-tap guard of a button that has just appeared. */
export async function pressButton(name) {
  if (getButton(name).props.accessibilityState?.disabled)
    await advanceTime(DOUBLE_TAP_WINDOW_SEC);
  expect(getButton(name)).toBeEnabled();
  await pressElement(getButton(name));
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function selectOption(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function setPickedFile(services, text, sizeBytes = text.length) {
  const readText = jest.fn(async () => text);
  services.files.pickFile.mockResolvedValue({ sizeBytes, readText });
  return readText;
}

export function getSharedFile(services) {
  return services.files.shareText.mock.lastCall[0];
}
