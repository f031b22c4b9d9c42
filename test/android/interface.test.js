import { createFakeTunnel } from '../../dev/tunnel/createFakeTunnel';
import tunnel from '../../modules/tunnel';
import { KOTLIN_DIRECTORY, findNames, readText } from './support/sources';

const mockCallNative = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: moduleName =>
    new Proxy(
      {},
      {
        get:
          (_, functionName) =>
          (...callArguments) =>
            mockCallNative(moduleName, functionName, ...callArguments),
      },
    ),
}));

const kotlinModule = readText(KOTLIN_DIRECTORY, 'bridge/TunnelModule.kt');

function listTypedefProperties(typedefName) {
  const [typedef] = readText('src/types/tunnel.js')
    .split(`@typedef {Object} ${typedefName}\n`)[1]
    .split(/@typedef|\*\//);
  return findNames(typedef, /@prop \{.*\} (\w+)/g);
}

/** Makes every call of the JavaScript module, and returns what reached Kotlin. */
async function traceNativeCalls() {
  const { start, setConfig, ...otherCalls } = tunnel;
  await Promise.all([
    start({}),
    setConfig({}),
    ...Object.values(otherCalls).map(callTunnel => callTunnel()),
  ]);
  return mockCallNative.mock.calls.map(
    ([moduleName, functionName, coreCallName]) => ({
      moduleName,
      functionName,
      coreCallName,
    }),
  );
}

function listDistinctValues(objects, key) {
  return [...new Set(objects.map(object => object[key]))]
    .filter(Boolean)
    .sort();
}

beforeEach(() => {
  mockCallNative.mockReset().mockResolvedValue('null');
});

describe('call names', () => {
  const declaredNames = listTypedefProperties('Tunnel');
  const goNames = findNames(
    readText('modules/tunnel/core/tunnel/calls.go'),
    /^\t"(\w+)":/gm,
  );

  test('the JavaScript module has the declared calls', () => {
    expect(Object.keys(tunnel).sort()).toEqual(declaredNames);
  });

  test('the fake tunnel has the declared calls', () => {
    expect(Object.keys(createFakeTunnel())).toEqual(
      expect.arrayContaining(declaredNames),
    );
  });

  test('Kotlin defines the module and functions that JavaScript calls', async () => {
    const calls = await traceNativeCalls();

    expect(listDistinctValues(calls, 'moduleName')).toEqual(
      findNames(kotlinModule, / Name\("(\w+)"\)/g),
    );
    expect(listDistinctValues(calls, 'functionName')).toEqual([
      // Every Expo module inherits this one.
      'addListener',
      ...findNames(kotlinModule, /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g),
    ]);
  });

  test('Go serves the calls that JavaScript sends to the core', async () => {
    const calls = await traceNativeCalls();

    expect(listDistinctValues(calls, 'coreCallName')).toEqual(goNames);
  });

  test('Go serves the calls that Kotlin treats as slow', () => {
    const [declaration] = readText(
      KOTLIN_DIRECTORY,
      'logic/CoreRunner.kt',
    ).match(/SLOW_CALL_NAMES = setOf\([^)]+/);

    expect(goNames).toEqual(
      expect.arrayContaining(findNames(declaration, /"(\w+)"/g)),
    );
  });
});

describe('event names', () => {
  const declaredNames = listTypedefProperties('TunnelState');

  test('Kotlin has the declared events', () => {
    const [declaration] = kotlinModule.match(/ Events\([^)]+/);

    expect(findNames(declaration, /"(\w+)"/g)).toEqual(declaredNames);
  });

  test('Go has the declared events', () => {
    const source = readText('modules/tunnel/core/tunnel/events.go');

    expect(findNames(source, /^\tevent\w+ += "(\w+)"/gm)).toEqual(
      declaredNames,
    );
  });

  test('the fake tunnel has the declared events', async () => {
    const state = await createFakeTunnel().getState();

    expect(Object.keys(state).sort()).toEqual(declaredNames);
  });
});

describe('the JavaScript module', () => {
  test('sends arguments as a JSON array and parses the result', async () => {
    mockCallNative.mockResolvedValue('{"action":"direct"}');

    const route = await tunnel.explainRoute('a"b', 443);

    expect(mockCallNative.mock.lastCall.at(-1)).toBe('["a\\"b",443]');
    expect(route).toEqual({ action: 'direct' });
  });

  test('sends a config as a bare JSON object', async () => {
    await tunnel.setConfig({ version: 1 });

    expect(mockCallNative.mock.lastCall.at(-1)).toBe('{"version":1}');
  });

  test('parses the payload of an event', () => {
    const listener = jest.fn();
    tunnel.addListener('groups', listener);

    mockCallNative.mock.lastCall.at(-1)({ json: '[{"id":"a"}]' });

    expect(listener).toHaveBeenCalledWith([{ id: 'a' }]);
  });
});
