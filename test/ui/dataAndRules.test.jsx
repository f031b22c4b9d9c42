import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApp } from '../../src/App';
import { createTestDevice } from '../support/createTestStore';
import { createSession } from '../support/sessionFixtures';

configure({ asyncUtilTimeout: 20_000 });

let device;

async function openTab(name) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// Fake timers would expire a query while sql.js compiles its WebAssembly.
beforeAll(() => createTestDevice().openDatabase());

beforeEach(async () => {
  AppState.currentState = 'active';
  device = createTestDevice();
  await device.openDatabase();
  device.tunnel.addSessions([createSession(1)]);
  jest.useFakeTimers();
  const App = createApp(device);
  render(<App />);
  await openTab('Data');
  await screen.findByText('site1.example');
});

afterEach(() => jest.useRealTimers());

test.each([
  ['Data', 5],
  ['Rules', 0],
])(
  'on the %s tab, the journal is read %d times in 5 s',
  async (tabName, expectedCount) => {
    await openTab(tabName);
    jest.spyOn(device.tunnel, 'readSessions');

    await advanceTime(5000);

    expect(device.tunnel.readSessions).toHaveBeenCalledTimes(expectedCount);
  },
);

test('new connections wait while a finger is on the list', async () => {
  const touchEvent = { nativeEvent: { touches: [] } };
  fireEvent(screen.getByText('site1.example'), 'touchStart', touchEvent);
  device.tunnel.addSessions([createSession(2)]);
  await advanceTime(2000);
  expect(screen.queryByText('site2.example')).toBeNull();

  fireEvent(screen.getByText('site1.example'), 'touchEnd', touchEvent);

  expect(await screen.findByText('site2.example')).toBeOnTheScreen();
});

test('a paused list counts the new connections', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Pause the list' }));

  device.tunnel.addSessions([createSession(2), createSession(3)]);

  expect(await screen.findByText('2 new connections')).toBeOnTheScreen();
});

test('a journal that cannot be read is reported', async () => {
  jest
    .spyOn(device.tunnel, 'readSessions')
    .mockRejectedValue(new Error('core process died'));

  expect(await screen.findByText(/Couldn’t read the latest/)).toBeOnTheScreen();
});

test('the config editor reports an error without a save', async () => {
  await openTab('Rules');
  await pressText('Advanced');
  await pressText('Write or paste a config');

  fireEvent.changeText(
    await screen.findByPlaceholderText(/\[Rule\]/),
    '[Rule]\nDOMAIN,example.org',
  );

  expect(
    await screen.findByText(/^Line 2: The rule needs a policy/),
  ).toBeOnTheScreen();
});
