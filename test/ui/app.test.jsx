// These tests run the Android code paths, which the browser tests cannot reach.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { createApp } from '../../src/App';
import RatesCard from '../../src/components/home/RatesCard';
import { FAB_HEIGHT } from '../../src/components/MainFab';
import { TAB_BAR_HEIGHT } from '../../src/utils/theme';
import { createTestDevice, createTestStore } from '../support/createTestStore';
import { openSqlDatabase } from '../support/openSqlDatabase';
import { addServers } from '../support/serverFixtures';

beforeEach(() => {
  // A real timer could update a component outside act().
  jest.useFakeTimers();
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

async function openTab(name) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

/** @returns a function that counts the elements in `root` that the update rendered */
async function trackNextRateUpdate() {
  const listElements = root => root.findAll(() => true);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const propsByElement = new Map(
    listElements(screen.root).map(element => [element, element.props]),
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
  // A component that renders gives each of its children a new props object.
  return root =>
    listElements(root).filter(
      element => element.props !== propsByElement.get(element),
    ).length;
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
    renderApp(device);
    await connectTunnel();
    setAppState(appState);
    jest.spyOn(device.tunnel, 'stats');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(device.tunnel.stats).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a rate update renders only the rates card', async () => {
  renderApp(await createDeviceWithServer());
  await connectTunnel();

  const countRenderedElements = await trackNextRateUpdate();

  const countInCard = countRenderedElements(screen.root.findByType(RatesCard));
  expect(countInCard).toBeGreaterThan(0);
  expect(countRenderedElements(screen.root)).toBe(countInCard);
});

test('a rate update renders nothing while another tab is shown', async () => {
  renderApp(await createDeviceWithServer());
  await connectTunnel();
  await openTab('Servers');

  const countRenderedElements = await trackNextRateUpdate();

  expect(countRenderedElements(screen.root)).toBe(0);
});

test('Data calls the log empty only after it has read the journal', async () => {
  const device = await createDeviceWithServer();
  let resolveRead;
  jest
    .spyOn(device.tunnel, 'readSessions')
    .mockReturnValueOnce(new Promise(resolve => (resolveRead = resolve)));
  renderApp(device);
  await openTab('Data');
  await waitFor(() => expect(device.tunnel.readSessions).toHaveBeenCalled());
  expect(screen.queryByText('No connections yet')).toBeNull();

  resolveRead({ sessions: [], cursor: '', hasMore: false });

  expect(await screen.findByText('No connections yet')).toBeVisible();
});

test('while hidden on Data, the app makes no call to the tunnel', async () => {
  const device = await createDeviceWithServer();
  renderApp(device);
  await connectTunnel();
  await openTab('Data');
  setAppState('background');
  const spies = Object.keys(device.tunnel).map(name =>
    jest.spyOn(device.tunnel, name),
  );

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('while hidden, the app listens to no tunnel event', async () => {
  const device = await createDeviceWithServer();
  const listeners = new Set();
  device.tunnel.addListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  renderApp(device);
  await screen.findByText('Not connected');
  expect(listeners.size).toBeGreaterThan(0);

  setAppState('background');

  expect(listeners.size).toBe(0);
});

test('a tunnel that the tile stopped while the app was hidden shows as stopped', async () => {
  const device = await createDeviceWithServer();
  renderApp(device);
  await connectTunnel();
  setAppState('background');
  await device.tunnel.runCommand('stop');

  setAppState('active');

  expect(await screen.findByText('Not connected')).toBeVisible();
});

describe('the snackbar', () => {
  /** A rejected config shows a message at launch. */
  async function renderAppWithMessage(device) {
    jest.spyOn(device.tunnel, 'setConfig').mockRejectedValue(new Error('EIO'));
    renderApp(device);
    await screen.findByTestId('message-bar');
  }

  function getBottomOffset() {
    return screen.root.findByType(Snackbar).props.wrapperStyle.bottom;
  }

  test('is above the FAB of the open tab', async () => {
    await renderAppWithMessage(await createDeviceWithServer());

    await openTab('Servers');

    expect(getBottomOffset()).toBe(TAB_BAR_HEIGHT + FAB_HEIGHT);
  });

  test('ignores the FAB of a hidden tab', async () => {
    await renderAppWithMessage(await createDeviceWithServer());
    await openTab('Servers');

    await openTab('Home');

    expect(getBottomOffset()).toBe(TAB_BAR_HEIGHT);
  });

  test('leaves no gap on an empty Servers tab, which has no FAB', async () => {
    await renderAppWithMessage(createTestDevice());

    await openTab('Servers');

    expect(getBottomOffset()).toBe(TAB_BAR_HEIGHT);
  });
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
  await openTab('Settings');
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

test.each([
  ['Servers', 'Test all'],
  ['Data', 'No connections yet'],
  ['Rules', 'Block ads/trackers'],
  ['Settings', 'Back up'],
])('the %s tab renders on Android', async (name, expectedText) => {
  renderApp(await createDeviceWithServer());

  await openTab(name);

  expect(await screen.findByText(expectedText)).toBeVisible();
});
