import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { PROTOCOLS } from '../formats/protocols';
import { selectGroups, selectServers, selectSubscriptions } from './selectors';

/**
 * @typedef {import('../types/configuration').Server
 *   | import('../types/configuration').Group} Target
 *
 * @typedef {Object} Section
 * @prop {string} id - 'groups', 'manual' or a subscription's id
 * @prop {'groups'|'manual'|'subscription'} kind
 * @prop {import('../types/configuration').Subscription} [subscription]
 * @prop {Target[]} targets
 */

const selectServersBySectionId = createSelector(selectServers, servers => {
  const serversBySectionId = new Map();
  for (const server of servers) {
    const sectionId = server.subscriptionId ?? 'manual';
    if (!serversBySectionId.has(sectionId)) {
      serversBySectionId.set(sectionId, []);
    }
    serversBySectionId.get(sectionId).push(server);
  }
  serversBySectionId.forEach(sectionServers =>
    sectionServers.sort((left, right) => left.position - right.position),
  );
  return serversBySectionId;
});

/**
 * Groups and Manual, unless they are empty, and then each subscription.
 * @type {(state: Object) => Section[]}
 */
export const selectSections = createSelector(
  selectGroups,
  selectSubscriptions,
  selectServersBySectionId,
  (groups, subscriptions, serversBySectionId) => {
    const getServers = sectionId => serversBySectionId.get(sectionId) ?? [];
    const ownSections = [
      { id: 'groups', kind: 'groups', targets: groups },
      { id: 'manual', kind: 'manual', targets: getServers('manual') },
    ];
    return [
      ...ownSections.filter(section => section.targets.length > 0),
      ...subscriptions.map(subscription => ({
        id: subscription.id,
        kind: 'subscription',
        subscription,
        targets: getServers(subscription.id),
      })),
    ];
  },
);

export const selectHasSections = state =>
  selectServers(state).length > 0 ||
  selectSubscriptions(state).length > 0 ||
  selectGroups(state).length > 0;

const getSearchText = weakMapMemoize(target =>
  [target.name, target.host, PROTOCOLS[target.protocol]?.label]
    .join('\n')
    .toLowerCase(),
);

/**
 * Keeps the targets whose name, address or protocol holds every word of `query`.
 * @param {Section[]} sections
 * @returns {Section[]}
 */
export function filterSections(sections, query) {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return sections;
  }
  return keepTargets(sections, target => {
    const searchText = getSearchText(target);
    return words.every(word => searchText.includes(word));
  });
}

const UNTESTED_RANK = Number.MAX_SAFE_INTEGER - 1;
const FAILED_RANK = Number.MAX_SAFE_INTEGER;

/**
 * Orders each section's servers: fastest first, then untested, then failed.
 * @param {Section[]} sections
 * @param {Object<string, import('../types/configuration').ServerLatency>} latencies
 * @returns {Section[]}
 */
export function sortSectionsByLatency(sections, latencies) {
  function sortServers(servers) {
    return servers
      .map(server => {
        const latency = latencies[server.id];
        const rank = latency
          ? (latency.latencyMs ?? FAILED_RANK)
          : UNTESTED_RANK;
        return { server, rank };
      })
      .sort((left, right) => left.rank - right.rank)
      .map(({ server }) => server);
  }
  return sections.map(section =>
    section.kind === 'groups'
      ? section
      : { ...section, targets: sortServers(section.targets) },
  );
}

/**
 * @param {Section[]} sections
 * @returns {(Section|Target)[]} each section, followed by its targets unless it is collapsed
 */
export function flattenSections(sections, collapsedIds = []) {
  return sections.flatMap(section =>
    collapsedIds.includes(section.id)
      ? [section]
      : [section].concat(section.targets),
  );
}

/** @returns {Section['kind']|'group'|'server'} for an item of `flattenSections` */
export function getItemKind(item) {
  return item.kind ?? (item.memberIds ? 'group' : 'server');
}

/** @param {Section[]} sections */
export function getServerIds(sections) {
  return sections
    .filter(section => section.kind !== 'groups')
    .flatMap(section => section.targets.map(server => server.id));
}

/** @returns {Section[]} without the group `groupId` and without empty sections */
export function omitGroup(sections, groupId) {
  return keepTargets(sections, target => target.id !== groupId);
}

function keepTargets(sections, predicate) {
  return sections
    .map(section => ({
      ...section,
      targets: section.targets.filter(predicate),
    }))
    .filter(section => section.targets.length > 0);
}
