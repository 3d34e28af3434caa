import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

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

/** Runs the timers until taps are accepted, and leaves the clock unchanged. */
export async function waitForTapGuard() {
  const now = Date.now();
  while (screen.queryByTestId('tap-blocker')) await advanceTime(0.2);
  jest.setSystemTime(now);
}

/** Presses at once, also if the element is disabled or taps are blocked. */
export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name) {
  await waitForTapGuard();
  const button = getButton(name);
  expect(button).toBeEnabled();
  await pressElement(button);
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function selectOption(name) {
  await waitForTapGuard();
  await pressElement(screen.getByRole('radio', { name }));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** @param content - a string or bytes. */
export function setPickedFile(services, content, sizeBytes = content.length) {
  const buffer = Buffer.from(content);
  const readText = jest.fn(async () => buffer.toString());
  const readBytes = async (offset, length) =>
    Uint8Array.from(buffer.subarray(offset, offset + length));
  services.files.pickFile.mockResolvedValue({ sizeBytes, readText, readBytes });
  return readText;
}

export function getSharedFile(services) {
  return services.files.shareText.mock.lastCall[0];
}

/** Returns the `name`, `mimeType` and `bytes` of the last completed stream. */
export function getStreamedFile(services) {
  return services.files.streamedFiles.at(-1);
}
