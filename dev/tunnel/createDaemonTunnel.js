import { createEventEmitter } from './createEventEmitter';
import { openEventStream } from './openEventStream';
import { postToDaemon } from './postToDaemon';

const CALL_NAMES = [
  'start',
  'stop',
  'setConfig',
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
    return postToDaemon(endpoint, `/call/${name}`, callArguments);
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
