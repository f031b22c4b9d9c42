import { randomUUID } from 'expo-crypto';
import tunnel from '../../modules/tunnel';
import { registerBackgroundTask } from './backgroundTask';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { openDatabase } from './database';
import { files } from './files';
import { haptics } from './haptics';
import { createHttpClient } from './http';
import { links } from './links';
import { createNetworkAdapter } from './network';
import { system } from './system';

/** @type {import('../types/device').Device} */
export const androidDevice = {
  tunnel,
  openDatabase,
  http: createHttpClient(),
  createId: randomUUID,
  camera,
  clipboard,
  files,
  haptics,
  links,
  network: createNetworkAdapter(tunnel),
  system,
  registerBackgroundTask,
};
