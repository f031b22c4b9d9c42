// Each scenario prepares its input and returns the action to time, which
// resolves to a figure of what was stored.
import fs from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import axios from 'axios';
import { generateServers } from '../../../bench/inputs/generateServers';
import {
  readBackup,
  restoreBackup,
  shareBackup,
} from '../../../src/store/backup';
import {
  loadConfiguration,
  saveChange,
} from '../../../src/store/configuration';
import { saveRuleText } from '../../../src/store/ruleConfig';
import { selectSubscriptions } from '../../../src/store/selectors';
import {
  previewImport,
  readImportText,
  saveImport,
} from '../../../src/store/serverImport';
import { addSubscriptions } from '../../../src/store/subscriptions';
import { syncTunnelConfig } from '../../../src/store/tunnelConfig';
import { AppError } from '../../../src/utils/AppError';
import {
  MAX_INPUT_BYTES,
  MAX_RULE_COUNT,
  MAX_SERVER_COUNT,
} from '../../../src/utils/limits';
import {
  createConfiguration,
  toConfigurationChange,
} from '../../support/createConfiguration';
import { createTestStore } from '../../support/createTestStore';
import { addGroup, addServers } from '../../support/serverFixtures';
import { startProvider } from '../../support/startProvider';
import { generateLinkList, generateRuleText, padWithComments } from './inputs';

async function readTunnelConfig({ store, device }) {
  await store.dispatch(syncTunnelConfig());
  return device.tunnel.getConfig();
}

async function importText(app, text) {
  const preview = await app.store.dispatch(previewImport(text));
  await app.store.dispatch(saveImport(preview));
  return (await readTunnelConfig(app)).servers.length;
}

async function pasteServers({ serverCount, byteCount }) {
  const app = await createTestStore();
  const text = padWithComments(generateLinkList(serverCount), byteCount);
  return () => importText(app, text);
}

async function importFile({ serverCount, byteCount, isReadable = true }) {
  const { clashYaml } = generateServers({ count: serverCount, seed: 1 });
  const text = padWithComments(clashYaml, byteCount);
  const file = {
    size: byteCount,
    readText: isReadable ? async () => text : null,
  };
  const app = await createTestStore({ files: { pickFile: async () => file } });
  return async () =>
    importText(app, await app.store.dispatch(readImportText('file')));
}

async function downloadServers({ serverCount, byteCount, hasEnd = true }) {
  const text = padWithComments(generateLinkList(serverCount), byteCount);
  const provider = await startProvider();
  provider.setHandler(response =>
    hasEnd ? response.end(text) : response.write(text),
  );
  const app = await createTestStore({ http: axios.create({ proxy: false }) });
  return async () => {
    await app.store.dispatch(addSubscriptions([{ url: provider.url }]));
    await provider.stop();
    const [{ lastError }] = selectSubscriptions(app.store.getState());
    if (lastError) {
      throw new AppError(lastError.code);
    }
    return (await readTunnelConfig(app)).servers.length;
  };
}

async function saveRules({ ruleCount, byteCount }) {
  const app = await createTestStore();
  const text = padWithComments(generateRuleText(ruleCount), byteCount);
  return async () => {
    await app.store.dispatch(saveRuleText(text));
    const { rules } = await readTunnelConfig(app);
    return rules.filter(rule => rule.id === 'config').length;
  };
}

async function nestGroups({ depth }) {
  const app = await createTestStore();
  let [member] = await addServers(app.store, ['Oslo']);
  return async () => {
    for (let level = 1; level <= depth; level++) {
      member = await addGroup(app.store, `Level ${level}`, [member]);
    }
    return (await readTunnelConfig(app)).groups.length;
  };
}

function createLargestConfiguration() {
  const configuration = createConfiguration({
    serverCount: MAX_SERVER_COUNT,
    ruleCount: MAX_RULE_COUNT,
  });
  for (const record of [
    ...configuration.ruleConfigs,
    ...configuration.ruleLists,
  ]) {
    record.text = padWithComments(record.text, MAX_INPUT_BYTES);
  }
  return configuration;
}

async function writeLargestBackup({ filePath }) {
  const { store } = await createTestStore({
    files: { shareJsonFile: (fileName, text) => fs.writeFile(filePath, text) },
  });
  await store.dispatch(
    saveChange(toConfigurationChange(createLargestConfiguration())),
  );
  await store.dispatch(syncTunnelConfig());
  return async () => {
    await store.dispatch(shareBackup());
    return (await fs.stat(filePath)).size;
  };
}

/** The action resolves to whether SQLite then holds the largest configuration. */
async function restoreLargestBackup({ filePath, byteCount }) {
  // The control key is not backed up, so the new install generates an equal one.
  const { store, unsubscribe } = await createTestStore({
    createId: () => createConfiguration().settings.controlKey,
  });
  // Tunnel events would add the detected country.
  unsubscribe();
  const file = {
    size: byteCount,
    readText: async () => (await fs.readFile(filePath)).toString(),
  };
  return async () => {
    await store.dispatch(restoreBackup(await readBackup(file)));
    await store.dispatch(syncTunnelConfig());
    await store.dispatch(loadConfiguration());
    return isDeepStrictEqual(
      store.getState().configuration,
      createLargestConfiguration(),
    );
  };
}

export const SCENARIOS = {
  pasteServers,
  importFile,
  downloadServers,
  saveRules,
  nestGroups,
  writeLargestBackup,
  restoreLargestBackup,
};
