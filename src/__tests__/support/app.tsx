import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Audio } from 'expo-av';
import { AppState, BackHandler } from 'react-native';

import { useStore } from '@/store';

import App from '../../../App';
import { settings } from '../../../e2e/support/samples';

/** What the app has loaded and played, and who listens to the phone. */
export const phone = { sounds: [], heard: [], appState: new Set(), back: new Set() };

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const labels = (id) =>
  screen.queryAllByTestId(id).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

export const values = (id) => labels(id).map((label) => parseInt(label, 10));

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

export const texts = (id) =>
  screen.queryAllByTestId(id).map((node) => textOf(node).replace(/\s/g, ' '));

export const text = (id) => texts(id).at(-1);

export const stored = () => useStore.getState();

/** Every native view on the screen, as `{ type, props, children }`. */
export function views(node = screen.toJSON()) {
  return typeof node === 'string'
    ? []
    : [node, ...(node.children ?? []).flatMap((child) => views(child))];
}

/** A browser shows text that stands outside a Text, but a phone refuses it. */
const bareText = () =>
  views()
    .filter(({ type }) => type !== 'Text')
    .flatMap(({ children }) => (children ?? []).filter((child) => typeof child === 'string'));

export async function press(...ids) {
  for (const id of ids) {
    const target = typeof id === 'string' ? screen.getAllByTestId(id).at(-1) : id;
    fireEvent(target, 'touchStart', { nativeEvent: {} });
    fireEvent(target, 'touchEnd');
    fireEvent.press(target);
    await wait(60);
    expect(bareText()).toEqual([]);
  }
}

export const choose = (a, b) => press('pick-a', `choose-${a}`, 'pick-b', `choose-${b}`);

export function setAppState(state) {
  AppState.currentState = state;
  act(() => phone.appState.forEach((listener) => listener(state)));
}

function listenTo(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** A phone with a fake clock and nothing stored. */
export async function resetPhone() {
  jest.useFakeTimers();
  Object.assign(phone, { sounds: [], heard: [] });
  Audio.Sound.createAsync.mockImplementation(async (file, _status, onStatus) => {
    const sound = {
      replayAsync: () => phone.heard.push(file),
      stopAsync: jest.fn(),
      unloadAsync: jest.fn(),
      onStatus,
    };
    phone.sounds.push(sound);
    return { sound };
  });
  AppState.currentState = 'active';
  listenTo(AppState, phone.appState);
  listenTo(BackHandler, phone.back);
  await stored().clearAttempts();
  await stored().changeSettings(settings());
  for (const { id } of stored().pairs) await stored().deletePair(id);
}

/** Starts the app on Home. */
export async function launch() {
  await resetPhone();
  render(<App />);
  await wait(100);
  await wait(1000);
}

export async function splitBothNumbers() {
  for (let step = 1; step <= 2; step++) {
    while (screen.getByTestId('next').props.accessibilityState.disabled)
      await press('node-composite');
    await press('next');
  }
}
