import axios from 'axios';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { camera } from '../src/device/camera';
import { clipboard } from '../src/device/clipboard';
import { openDatabase } from '../src/device/database';
import { haptics } from '../src/device/haptics';
import { createNetworkAdapter } from '../src/device/network';
import { createPreview } from './device/createPreview';
import { files } from './device/files';
import { links } from './device/links';
import { configureQrDecoder } from './device/qrDecoder';
import { system } from './device/system';
import { createDaemonHttp } from './tunnel/createDaemonHttp';
import { createDaemonTunnel } from './tunnel/createDaemonTunnel';
import { createFakeTunnel } from './tunnel/createFakeTunnel';

// Playwright sets the global for each test; `npm run dev` sets the variable.
const {
  daemon,
  probeUrl = '',
  testUrl = 'http://localhost/',
} = window.wayforkDev ??
JSON.parse(process.env.EXPO_PUBLIC_WAYFORK_DEV ?? '{}');

const tunnel = daemon ? createDaemonTunnel(daemon) : createFakeTunnel();

/** @type {import('../src/types/device').Device} */
const browserDevice = {
  // These adapters work in a browser as they do on the phone.
  camera,
  clipboard,
  haptics,
  network: createNetworkAdapter(tunnel),
  openDatabase,
  // The rest are stand-ins.
  tunnel,
  http: daemon ? createDaemonHttp(daemon) : axios.create(),
  defaultSettings: { probeUrl, testUrl },
  createId: () => crypto.randomUUID(),
  files,
  links,
  system,
  async registerBackgroundTask(runTask) {
    window.runBackgroundTask = runTask;
  },
};

configureQrDecoder();
registerRootComponent(
  createPreview(createApp(browserDevice), { isFakeTunnel: !daemon }),
);
