import fs from 'node:fs';
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import {
  findListIdForGeosite,
  isBundledListId,
  SERVICES,
} from '../../../src/formats/bundledLists';

test('the services and their list files correspond', () => {
  const expectedFileNames = SERVICES.map(service => `${service.id}.txt`);
  expect(fs.readdirSync('rule-data/services').sort()).toEqual(
    expectedFileNames.sort(),
  );
});

test('every service icon exists', () => {
  expect(SERVICES.filter(service => !glyphMap[service.icon])).toEqual([]);
});

test.each([
  ['Netflix', 'netflix'],
  ['google', 'company-google'],
  ['category-ads-all', 'ads'],
  ['private', 'lan'],
  ['CN', 'country-cn'],
  ['geolocation-!cn', 'global'],
])('GEOSITE,%s is the bundled list %s', (name, expectedListId) => {
  expect(findListIdForGeosite(name)).toBe(expectedListId);
  expect(isBundledListId(expectedListId)).toBe(true);
});

test.each(['apple@cn', 'category-scholar-!cn', 'constructor'])(
  'GEOSITE,%s has no bundled list',
  name => {
    expect(findListIdForGeosite(name)).toBeNull();
  },
);
