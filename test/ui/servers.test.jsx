import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { createApp } from '../../src/App';
import { createTestDevice, createTestStore } from '../support/createTestStore';
import { addGroup, addServers } from '../support/serverFixtures';

// Fake timers would expire a query while sql.js compiles its WebAssembly.
beforeAll(() => createTestDevice().openDatabase());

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

async function leaveAndReturn() {
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      ),
    );
  }
}

describe('after the camera is denied', () => {
  let requestPermission;

  beforeEach(async () => {
    requestPermission = jest.fn(async () => false);
    const QrScanner = () => <Text>Viewfinder</Text>;
    renderApp(
      createTestDevice({
        camera: { requestPermission, QrScanner },
        links: { subscribe: () => () => {}, openAppSettings: async () => {} },
      }),
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Scan QR' }));
    await screen.findByText('Camera access off');
  });

  test('the return from the permission dialog does not ask again', async () => {
    await leaveAndReturn();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the return from the settings starts a camera that was allowed there', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    requestPermission.mockResolvedValue(true);
    await leaveAndReturn();
    expect(await screen.findByText('Viewfinder')).toBeVisible();
  });
});

test.each([
  [/Trojan/, 'Edit', 'Edit server'],
  [/Trojan/, 'Share', 'Copy link'],
  [/Backup/, 'Edit', 'Members (1)'],
])(
  "a screen reader's long press on %s leads to %s",
  async (name, action, expectedText) => {
    const { store, device, unsubscribe } = await createTestStore();
    await addGroup(store, 'Backup', await addServers(store, ['Oslo']));
    unsubscribe();
    renderApp(device);
    fireEvent.press(await screen.findByRole('tab', { name: 'Servers' }));

    fireEvent(
      await screen.findByRole('radio', { name }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'longpress' } },
    );
    fireEvent.press(await screen.findByRole('button', { name: action }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
