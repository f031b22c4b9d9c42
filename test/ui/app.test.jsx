// These tests run the Android code paths, which the browser tests cannot reach.
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApp } from '../../src/App';
import { createTestDevice, createTestStore } from '../support/createTestStore';
import { openSqlDatabase } from '../support/openSqlDatabase';
import { addServers } from '../support/serverFixtures';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

afterEach(() => jest.useRealTimers());

function renderApp(device) {
  const App = createApp(device);
  render(<App />);
}

async function createDeviceWithServer(overrides) {
  const { store, device, unsubscribe } = await createTestStore(overrides);
  await addServers(store, ['Oslo']);
  unsubscribe();
  return device;
}

async function connectTunnel() {
  const connectSwitch = await screen.findByRole('switch', { name: 'Connect' });
  await act(async () => fireEvent.press(connectSwitch));
  await screen.findByText('Connected');
}

function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

test('the connect switch gives haptic feedback', async () => {
  const haptics = { playToggle: jest.fn() };
  renderApp(await createDeviceWithServer({ haptics }));

  await connectTunnel();

  expect(haptics.playToggle.mock.calls).toEqual([[true]]);
});

test.each([
  ['active', 5],
  ['background', 0],
])(
  'in the %s state, rates are read %d times in 5 s',
  async (appState, expectedCount) => {
    const device = await createDeviceWithServer();
    jest.useFakeTimers();
    renderApp(device);
    await connectTunnel();
    setAppState(appState);
    jest.spyOn(device.tunnel, 'stats');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(device.tunnel.stats).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a tunnel that the tile stopped while the app was hidden shows as stopped', async () => {
  const device = await createDeviceWithServer();
  renderApp(device);
  await connectTunnel();
  setAppState('background');
  await device.tunnel.runCommand('stop');

  setAppState('active');

  expect(await screen.findByText('Not connected')).toBeVisible();
});

test('a database that fails to open can be retried', async () => {
  const openDatabase = jest
    .fn(() => openSqlDatabase())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  renderApp(createTestDevice({ openDatabase }));

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No servers yet')).toBeVisible();
});

test('a screen that throws offers a way back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = await createDeviceWithServer();
  renderApp(device);
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  const getAppInfo = jest
    .spyOn(device.system, 'getAppInfo')
    .mockReturnValue(null);
  fireEvent.press(await screen.findByText('About'));
  await screen.findByText('This screen stopped working');
  getAppInfo.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Not connected')).toBeVisible();
  consoleError.mockRestore();
});

test.each(['Servers', 'Data', 'Rules', 'Settings'])(
  'the %s tab renders on Android',
  async name => {
    renderApp(await createDeviceWithServer());

    fireEvent.press(await screen.findByRole('tab', { name }));

    expect(await screen.findByRole('header', { name })).toBeVisible();
  },
);
