import isEqual from 'fast-deep-equal';
import { getServerIdentity } from '../formats/protocols';

/**
 * @typedef {import('../types/configuration').Server} Server
 * @typedef {import('../types/configuration').ServerDraft} ServerDraft
 */

/** The keys that pair a downloaded server with a stored one, strongest first. */
const MATCH_KEY_GETTERS = [
  getServerIdentity,
  // Providers repeat names, so the address tells namesakes apart where it can.
  server => `${server.host} ${server.port} ${server.name}`,
  server => server.name,
];

/**
 * Compares a subscription's stored servers with its downloaded list.
 * @param {Object} input
 * @param {string} input.subscriptionId
 * @param {Server[]} input.storedServers - of this subscription only
 * @param {ServerDraft[]} input.drafts
 * @param {() => string} input.createId
 * @returns {Generator<undefined, {changedServers: Server[], missingServers: Server[]}>}
 *   `changedServers` includes the new ones, in the provider's order
 */
export function* mergeSubscriptionServers({
  subscriptionId,
  storedServers,
  drafts,
  createId,
}) {
  const { matches, missingServers } = yield* matchServers(
    storedServers,
    drafts,
  );
  const positions = assignPositions(matches.map(match => match?.position));
  const changedServers = [];
  for (const [index, draft] of drafts.entries()) {
    const server = {
      ...draft,
      id: matches[index]?.id ?? createId(),
      subscriptionId,
      position: positions[index],
      stale: false,
    };
    if (!isEqual(server, matches[index])) {
      changedServers.push(server);
    }
    yield;
  }
  return { changedServers, missingServers };
}

/** `matches[index]` is the stored server for `drafts[index]`, if it has one. */
function* matchServers(storedServers, drafts) {
  const matches = drafts.map(() => undefined);
  const unmatchedServers = new Set(
    [...storedServers].sort((left, right) => left.position - right.position),
  );
  for (const getKey of MATCH_KEY_GETTERS) {
    if (unmatchedServers.size === 0) {
      break;
    }
    const serversByKey = yield* groupServers(unmatchedServers, getKey);
    for (const [index, draft] of drafts.entries()) {
      matches[index] ??= serversByKey.get(getKey(draft))?.shift();
      unmatchedServers.delete(matches[index]);
      yield;
    }
  }
  return { matches, missingServers: [...unmatchedServers] };
}

function* groupServers(servers, getKey) {
  const serversByKey = new Map();
  for (const server of servers) {
    const key = getKey(server);
    if (!serversByKey.has(key)) {
      serversByKey.set(key, []);
    }
    serversByKey.get(key).push(server);
    yield;
  }
  return serversByKey;
}

/**
 * Returns ascending positions that reuse each stored one that is still in
 * order, so that one inserted server does not rewrite all those after it.
 * @param {(number|undefined)[]} storedPositions
 */
function assignPositions(storedPositions) {
  const positions = [];
  for (const [index, upperBound] of storedPositions.entries()) {
    if (upperBound === undefined) {
      continue;
    }
    const stepCount = index - positions.length + 1;
    const lowerBound = positions.at(-1) ?? upperBound - stepCount;
    if (upperBound <= lowerBound) {
      continue;
    }
    const stepSize = (upperBound - lowerBound) / stepCount;
    for (let step = 1; step < stepCount; step += 1) {
      positions.push(lowerBound + step * stepSize);
    }
    positions.push(upperBound);
  }
  while (positions.length < storedPositions.length) {
    positions.push((positions.at(-1) ?? -1) + 1);
  }
  return positions;
}
