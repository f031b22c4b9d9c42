import { stringifyInSteps } from '../../src/utils/stringifyInSteps';
import { runInSlices } from '../../src/utils/timeSlicing';
import { createEventEmitter } from './createEventEmitter';
import { openEventStream } from './openEventStream';
import { postJsonToDaemon } from './postToDaemon';

const CONFIG_CALL_NAMES = ['start', 'setConfig'];
const CALL_NAMES = [
  ...CONFIG_CALL_NAMES,
  'stop',
  'switchTarget',
  'stats',
  'testLatency',
  'testLatencies',
  'cancelLatencyTests',
  'getState',
  'readSessions',
  'clearSessions',
  'explainRoute',
  'signInTailscale',
  'signOutTailscale',
  'requestPermission',
  'runCommand',
  'pinShortcut',
  'listApps',
  'openVpnSettings',
];

/** Serializes a config in slices, as modules/tunnel/index.js does. */
async function serializeArguments(name, callArguments) {
  return CONFIG_CALL_NAMES.includes(name)
    ? `[${await runInSlices(stringifyInSteps(callArguments[0]))}]`
    : JSON.stringify(callArguments);
}

/**
 * The tunnel interface on the dev daemon, for the browser and Node.
 * @param {import('./postToDaemon').DaemonEndpoint} endpoint
 * @returns {import('../../src/types/tunnel').Tunnel}
 */
export function createDaemonTunnel(endpoint) {
  const emitter = createEventEmitter();
  let eventStream = null;

  async function callDaemon(name, callArguments) {
    // A listener that was added before a call gets every event of that call.
    await eventStream?.opened;
    const json = await serializeArguments(name, callArguments);
    return postJsonToDaemon(endpoint, `/call/${name}`, json);
  }

  async function emitCurrentState() {
    const state = await callDaemon('getState', []);
    for (const [eventName, payload] of Object.entries(state)) {
      emitter.emitEvent(eventName, payload);
    }
  }

  function addListener(eventName, listener) {
    const subscription = emitter.addListener(eventName, listener);
    eventStream ??= openEventStream(endpoint, {
      onEvent: ({ name, payload }) => emitter.emitEvent(name, payload),
      onReconnect: emitCurrentState,
    });
    return {
      remove() {
        subscription.remove();
        if (!emitter.hasListeners()) {
          eventStream?.close();
          eventStream = null;
        }
      },
    };
  }

  const calls = CALL_NAMES.map(name => [
    name,
    (...callArguments) => callDaemon(name, callArguments),
  ]);
  return { ...Object.fromEntries(calls), addListener };
}
