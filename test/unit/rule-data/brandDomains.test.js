import { collectBrandDomains } from '../../../scripts/rule-data/brandDomains';

const BANK = 'brands/amenity/bank';
const SHOP = 'brands/shop/supermarket';

function findCountries(
  category,
  locations,
  website = 'https://www.brand.com/',
) {
  const items = [
    { tags: { 'brand:wikidata': 'Q1' }, locationSet: { include: locations } },
  ];
  const wikidata = { Q1: { officialWebsites: [website] } };
  return collectBrandDomains({ [category]: { items } }, wikidata).get(
    'brand.com',
  );
}

test.each([
  ['one country', SHOP, ['de'], ['DE']],
  ['regions of one country', SHOP, ['us-or.geojson', 'us-wa.geojson'], ['US']],
  ['metropolitan France', SHOP, ['fx'], ['FR']],
  ['three countries, for a bank', BANK, ['gb', 'im', 'je'], ['GB', 'IM', 'JE']],
])('a brand in %s is domestic', (_, category, locations, expectedCountries) => {
  expect(findCountries(category, locations)).toEqual(expectedCountries);
});

test.each([
  ['two countries', SHOP, ['de', 'at']],
  ['four countries, for a bank', BANK, ['de', 'at', 'ch', 'li']],
  ['a country and the world', BANK, ['us', '001']],
])('a brand in %s is not domestic', (_, category, locations) => {
  expect(findCountries(category, locations)).toBeUndefined();
});

test('a page on a site does not make that site domestic', () => {
  expect(
    findCountries(SHOP, ['de'], 'https://www.brand.com/bakery'),
  ).toBeUndefined();
});
