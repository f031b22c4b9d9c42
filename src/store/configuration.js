import { createAction } from '@reduxjs/toolkit';
import {
  readConfiguration,
  writeChange,
  writeConfiguration,
} from '../db/configuration';
import { AppError } from '../utils/AppError';
import { DEFAULT_SETTINGS, getDefaultSettings } from '../utils/defaultSettings';

/** @type {import('../types/configuration').Configuration} */
const EMPTY_CONFIGURATION = {
  servers: [],
  subscriptions: [],
  groups: [],
  rules: [],
  ruleConfigs: [],
  ruleLists: [],
  settings: DEFAULT_SETTINGS,
};

export const configurationLoaded = createAction('configuration/loaded');
const configurationChanged = createAction('configuration/changed');

function applyCollectionChange(records, { upsert = [], remove = [] }) {
  if (upsert.length === 0 && remove.length === 0) {
    return records;
  }
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  remove.forEach(id => recordsById.delete(id));
  upsert.forEach(record => recordsById.set(record.id, record));
  return Array.from(recordsById.values());
}

function applyChange(configuration, { settings, ...collectionChanges }) {
  const result = { ...configuration };
  for (const [name, change = {}] of Object.entries(collectionChanges)) {
    result[name] = applyCollectionChange(configuration[name], change);
  }
  if (settings) {
    result.settings = { ...configuration.settings, ...settings };
  }
  return result;
}

// A plain reducer: Immer would walk and freeze up to 200,000 records per load.
export default function reduceConfiguration(
  configuration = EMPTY_CONFIGURATION,
  action,
) {
  if (configurationLoaded.match(action)) {
    return action.payload;
  }
  if (configurationChanged.match(action)) {
    return applyChange(configuration, action.payload);
  }
  return configuration;
}

export function loadConfiguration() {
  return async (dispatch, getState, { database, device }) => {
    const configurationBeforeRead = getState().configuration;
    const stored = await readConfiguration(database);
    if (getState().configuration !== configurationBeforeRead) {
      // That change was queued behind the read, so `stored` lacks it.
      return dispatch(loadConfiguration());
    }
    const settings = { ...getDefaultSettings(device), ...stored.settings };
    dispatch(configurationLoaded({ ...stored, settings }));
  };
}

/** Stores `configuration` in place of all records and of the settings that it has. */
export function replaceConfiguration(configuration) {
  return async (dispatch, getState, { database }) => {
    const configurationBeforeWrite = getState().configuration;
    try {
      await writeConfiguration(database, configuration);
    } catch {
      throw new AppError('errors.saveFailed');
    }
    if (getState().configuration !== configurationBeforeWrite) {
      // That change was queued behind the write, so only the database has both.
      return dispatch(loadConfiguration());
    }
    const settings = {
      ...configurationBeforeWrite.settings,
      ...configuration.settings,
    };
    dispatch(configurationLoaded({ ...configuration, settings }));
  };
}

/**
 * Shows `change` at once and stores it in one transaction. If the write fails,
 * the store returns to what the database holds, and the thunk rejects.
 * @param {import('../types/configuration').ConfigurationChange} change
 */
export function saveChange(change) {
  return async (dispatch, getState, { database }) => {
    dispatch(configurationChanged(change));
    try {
      await writeChange(database, change);
    } catch {
      await dispatch(loadConfiguration());
      throw new AppError('errors.saveFailed');
    }
  };
}
