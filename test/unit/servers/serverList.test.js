import {
  filterSections,
  flattenSections,
  selectSections,
  sortSectionsByLatency,
} from '../../../src/store/serverList';
import { createTestStore } from '../../support/createTestStore';
import { addGroup, addServers } from '../../support/serverFixtures';

let servers;
let sections;

beforeAll(async () => {
  const { store } = await createTestStore();
  servers = await addServers(store, ['Oslo', 'Paris', 'Rome', 'Tokyo']);
  await addGroup(store, 'Europe', servers.slice(0, 3));
  sections = selectSections(store.getState());
});

function listLabels(...flattenArguments) {
  return flattenSections(...flattenArguments).map(item => item.name ?? item.id);
}

test('a collapsed section lists only its header', () => {
  expect(listLabels(sections, ['manual'])).toEqual([
    'groups',
    'Europe',
    'manual',
  ]);
});

test('a search needs every word, in the name, address or protocol', () => {
  expect(listLabels(filterSections(sections, ' TROJAN  ro.example'))).toEqual(
    [],
  );
  expect(listLabels(filterSections(sections, ' TROJAN  me.example'))).toEqual([
    'manual',
    'Rome',
  ]);
});

test('sorting puts the fastest first, then the untested, then the failed', () => {
  const [oslo, , rome, tokyo] = servers;
  const latencies = {
    [oslo.id]: { latencyMs: null },
    [rome.id]: { latencyMs: 120 },
    [tokyo.id]: { latencyMs: 0 },
  };
  expect(
    listLabels(sortSectionsByLatency(sections, latencies)).slice(3),
  ).toEqual(['Tokyo', 'Rome', 'Paris', 'Oslo']);
});
