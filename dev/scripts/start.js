// `npm run dev`: runs the app in a browser, on the real core and the testbed.
import { once } from 'node:events';
import { isGoInstalled } from '../../scripts/go/toolchain';
import { formatInstructions, NO_GO_NOTICE } from './formatInstructions';
import { startBackend } from './startBackend';
import { startPreview } from './startPreview';

/**
 * @typedef {Object} Supervisor
 * @prop {AbortSignal} signal - aborted when everything is to stop
 * @prop {(name: string, service: {exited: Promise, stop: Function}) => void} addService
 */

async function runDevEnvironment() {
  const controller = new AbortController();
  const { signal } = controller;
  const aborted = once(signal, 'abort');
  const services = [];

  function abortWithError(message) {
    if (!signal.aborted) {
      console.error(`\n${message}`);
      process.exitCode = 1;
      controller.abort();
    }
  }

  function addService(name, service) {
    services.unshift(service);
    service.exited.then(status =>
      abortWithError(`${name} exited with ${status}.`),
    );
  }

  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }

  try {
    const supervisor = { signal, addService };
    const backend = isGoInstalled() ? await startBackend(supervisor) : null;
    if (!backend) {
      console.log(NO_GO_NOTICE);
    }
    const appUrl = await startPreview(supervisor, backend);
    console.log(formatInstructions(appUrl, backend));
  } catch (error) {
    abortWithError(error.message);
  }

  await aborted;
  for (const service of services) {
    await service.stop();
  }
}

runDevEnvironment();
