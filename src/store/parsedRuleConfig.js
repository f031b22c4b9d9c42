import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  fillRuleLists,
  parseRuleConfig,
  parseRuleList,
} from '../formats/rules';
import { runInSlices } from '../utils/timeSlicing';
import { selectGroups, selectServers } from './selectors';

// Parse results hold up to 200,000 rules, so they are cached here, by their
// text, and stay out of the store.
let configCache = { text: null, promise: null };
let lastCheck = null;
const listCacheById = new Map();

/** The app edits one config, which the user can switch off. */
export function selectRuleConfig(state) {
  const { ruleConfigs } = state.configuration;
  return ruleConfigs.find(config => config.active) ?? ruleConfigs[0] ?? null;
}

export const selectRuleLists = state => state.configuration.ruleLists;

/**
 * Parses `text` against the names of the stored servers and groups. A repeat of
 * the last check, as when the editor opens or saves, shares its result.
 * @param {{onProgress?: (progress: number) => void}} [options]
 * @returns a thunk that resolves to a ParsedRuleConfig, without list contents
 */
export function checkRuleText(text, { onProgress } = {}) {
  return (dispatch, getState) => {
    const input = {
      text,
      groups: selectGroups(getState()),
      servers: selectServers(getState()),
    };
    if (!shallowEqual(input, lastCheck?.input)) {
      lastCheck = startCheck(input);
    }
    lastCheck.onProgress = onProgress ?? lastCheck.onProgress;
    return lastCheck.promise;
  };
}

function startCheck(input) {
  const { text, groups, servers } = input;
  const targetNames = [...groups, ...servers].map(target => target.name);
  const check = { input, onProgress: null };
  check.promise = runInSlices(parseRuleConfig(text, { targetNames }), {
    onProgress: progress => check.onProgress?.(progress),
  });
  return check;
}

/** Spares `loadParsedText` a second parse of a text that is being saved. */
export function cacheParsedText(text, parsedConfig) {
  configCache = { text, promise: Promise.resolve(parsedConfig) };
}

/** Like `checkRuleText`, but its warnings may predate a change of the servers. */
export function loadParsedText(text) {
  return dispatch => {
    if (configCache.text !== text) {
      configCache = { text, promise: dispatch(checkRuleText(text)) };
    }
    return configCache.promise;
  };
}

/**
 * @param {import('../types/formats').RuleListSource} source
 * @returns {Promise<import('../types/formats').RuleCondition[]>}
 */
export async function loadListConditions({ id, behavior }, text) {
  const cached = listCacheById.get(id);
  if (cached?.text === text && cached.behavior === behavior) {
    return cached.conditions;
  }
  const { conditions } = await runInSlices(parseRuleList(text, behavior));
  listCacheById.set(id, { text, behavior, conditions });
  return conditions;
}

/** A restored list that does not parse counts as missing. */
async function loadStoredConditions(source, storedLists) {
  const text = storedLists.find(list => list.id === source.url)?.text;
  return text
    ? loadListConditions(source, text).catch(() => null)
    : source.conditions;
}

function evictUnusedLists(sources) {
  const usedIds = new Set(sources.map(source => source.id));
  [...listCacheById.keys()]
    .filter(id => !usedIds.has(id))
    .forEach(id => listCacheById.delete(id));
}

const fillListsMemoized = lruMemoize(fillRuleLists, shallowEqual);

/**
 * @returns a thunk that resolves to the active config with its downloaded lists,
 *   or null. It is the same object while the text and the lists are unchanged
 */
export function loadParsedRuleConfig() {
  return async (dispatch, getState) => {
    const config = selectRuleConfig(getState());
    const storedLists = selectRuleLists(getState());
    if (!config?.active) {
      evictUnusedLists([]);
      return null;
    }
    const parsedConfig = await dispatch(loadParsedText(config.text));
    const conditionsByIndex = [];
    for (const source of parsedConfig.lists) {
      conditionsByIndex.push(await loadStoredConditions(source, storedLists));
    }
    evictUnusedLists(parsedConfig.lists);
    return fillListsMemoized(parsedConfig, conditionsByIndex);
  };
}
