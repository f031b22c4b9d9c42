import { millisecondsInHour } from 'date-fns/constants';
import { AppError, toErrorData } from '../utils/AppError';
import { yieldToEventLoop } from '../utils/timeSlicing';
import { saveChange } from './configuration';
import { downloadText } from './downloadText';
import {
  cacheParsedText,
  checkRuleText,
  loadParsedText,
  selectRuleConfig,
  selectRuleLists,
} from './parsedRuleConfig';
import { hasIntervalElapsed, refreshRuleLists } from './ruleConfigLists';

const NEW_CONFIG_FIELDS = {
  remoteUrl: null,
  autoUpdateHours: null,
  lastAttemptAt: null,
  active: true,
  groupSelections: {},
};

/** Whether a download would overwrite text that the user wrote. */
export function hasLocalEdits(config) {
  return Boolean(config?.text) && config.lastFetchedAt === null;
}

/** @param {Partial<import('../types/configuration').RuleConfig>} patch */
export function updateRuleConfig(patch) {
  return (dispatch, getState) => {
    const config = { ...selectRuleConfig(getState()), ...patch };
    return dispatch(saveChange({ ruleConfigs: { upsert: [config] } }));
  };
}

export function chooseGroupMember(groupName, memberLabel) {
  return (dispatch, getState) => {
    const { groupSelections } = selectRuleConfig(getState());
    return dispatch(
      updateRuleConfig({
        groupSelections: { ...groupSelections, [groupName]: memberLabel },
      }),
    );
  };
}

/** Stores a text without errors, and deletes the lists that it no longer names. */
function saveCheckedText({ text, parsedConfig }, fields) {
  return (dispatch, getState, { device }) => {
    const storedConfig = selectRuleConfig(getState()) ?? {
      id: device.createId(),
      ...NEW_CONFIG_FIELDS,
    };
    const config = { ...storedConfig, text, lastError: null, ...fields };
    const usedIds = new Set(parsedConfig.lists.map(list => list.id));
    const remove = selectRuleLists(getState())
      .map(list => list.id)
      .filter(id => !usedIds.has(id));
    cacheParsedText(text, parsedConfig);
    return dispatch(
      saveChange({ ruleConfigs: { upsert: [config] }, ruleLists: { remove } }),
    );
  };
}

/**
 * Saves the editor's text unless it has errors. Automatic updates are turned
 * off, since they would overwrite the edits.
 * @param {{onProgress?: (progress: number) => void}} [options]
 * @returns a thunk that resolves to the ParsedRuleConfig
 */
export function saveRuleText(text, options) {
  return async dispatch => {
    // The progress bar appears even if the check is cached.
    await yieldToEventLoop();
    const parsedConfig = await dispatch(checkRuleText(text, options));
    if (parsedConfig.errors.length === 0) {
      await dispatch(
        saveCheckedText(
          { text, parsedConfig },
          { autoUpdateHours: null, lastFetchedAt: null },
        ),
      );
    }
    return parsedConfig;
  };
}

function downloadRuleText(url) {
  return async (dispatch, getState, { device }) => {
    const { text } = await downloadText(device, url);
    const isUnchanged = text === selectRuleConfig(getState())?.text;
    const parsedConfig = await dispatch(
      isUnchanged ? loadParsedText(text) : checkRuleText(text),
    );
    assertUsableConfig(parsedConfig);
    return { text, parsedConfig };
  };
}

function assertUsableConfig({ rules, finalRule, errors }) {
  if (errors[0]?.reason === 'html') {
    throw new AppError('rules.errors.html');
  }
  if (rules.length === 0 && !finalRule) {
    throw new AppError('rules.errors.noRules');
  }
  if (errors.length > 0) {
    throw new AppError('rules.errors.malformed', {
      count: errors.length,
      line: errors[0].line,
    });
  }
}

function createFetchTimes() {
  const now = Date.now();
  return { lastFetchedAt: now, lastAttemptAt: now };
}

/** Replaces the text with the one at `remoteUrl`. A failure changes nothing. */
export function loadRemoteRuleConfig({ remoteUrl, autoUpdateHours }) {
  return async dispatch => {
    const download = await dispatch(downloadRuleText(remoteUrl));
    await dispatch(
      saveCheckedText(download, {
        remoteUrl,
        autoUpdateHours,
        active: true,
        ...createFetchTimes(),
      }),
    );
  };
}

/** Updates the remote text. A failure keeps the last good one and is recorded. */
function refreshRuleText() {
  return async (dispatch, getState) => {
    const { remoteUrl, text } = selectRuleConfig(getState());
    const saveResult = await dispatch(downloadRuleText(remoteUrl)).then(
      download => saveCheckedText(download, createFetchTimes()),
      error =>
        updateRuleConfig({
          lastAttemptAt: Date.now(),
          lastError: toErrorData(error),
        }),
    );
    // An edit or deletion during the download wins.
    const currentConfig = selectRuleConfig(getState());
    if (currentConfig?.remoteUrl === remoteUrl && currentConfig.text === text) {
      await dispatch(saveResult);
    }
  };
}

/** Updates the remote text, if there is one, and every list. */
export function refreshRuleConfig() {
  return async (dispatch, getState) => {
    if (selectRuleConfig(getState()).remoteUrl) {
      await dispatch(refreshRuleText());
    }
    await dispatch(refreshRuleLists({ isForced: true }));
  };
}

function isTextDue(config) {
  return (
    Boolean(config?.active && config.remoteUrl && config.autoUpdateHours) &&
    hasIntervalElapsed(
      config.lastAttemptAt,
      config.autoUpdateHours * millisecondsInHour,
    )
  );
}

/** Updates the text and the lists whose interval has elapsed, when online. */
export function refreshDueRuleConfig() {
  return async (dispatch, getState, { device }) => {
    if (
      (await device.network.isOnline()) &&
      isTextDue(selectRuleConfig(getState()))
    ) {
      await dispatch(refreshRuleText());
    }
    await dispatch(refreshRuleLists());
  };
}

export function deleteRuleConfig() {
  return (dispatch, getState) =>
    dispatch(
      saveChange({
        ruleConfigs: { remove: [selectRuleConfig(getState()).id] },
        ruleLists: { remove: selectRuleLists(getState()).map(list => list.id) },
      }),
    );
}
