import { parseListFile } from '../../../scripts/rule-data/listFiles';
import {
  formatRangeTable,
  formatTable,
} from '../../../scripts/rule-data/tables';

test('a list file holds domains, ranges, apps and a home country', () => {
  const text =
    '# Comment\r\nhome:RU\r\nПочта.рф # mail\r\n\r\n2001:db8::/32\r\napp:com.UCMobile\r\n';
  expect(parseListFile(text, 'list.txt')).toEqual({
    domains: ['xn--80a1acny.xn--p1ai'],
    ranges: ['2001:db8::/32'],
    apps: ['com.UCMobile'],
    homeCountries: ['RU'],
  });
});

test('name.* stands for that name in every country', () => {
  expect(parseListFile('google.*', 'list.txt').domains).toEqual(
    expect.arrayContaining(['google.de', 'google.co.uk', 'google.com.hk']),
  );
});

test.each(['https://a.com/', '*.a.com', '10.0.0.0/33', 'app:single'])(
  'the entry %s is an error that names its line',
  entry => {
    expect(() => parseListFile(`a.com\n${entry}`, 'list.txt')).toThrow(
      'list.txt:2',
    );
  },
);

test('a table sorts a key before the keys that extend it', () => {
  expect(
    formatTable([
      ['a.com-x', '1'],
      ['a.com', '2'],
    ]),
  ).toBe('a.com\t2\na.com-x\t1\n');
});

test('overlapping ranges are an error', () => {
  const ranges = new Map([
    ['20.1.0.0/16', new Set(['a'])],
    ['20.0.0.0/8', new Set(['b'])],
  ]);
  expect(() => formatRangeTable(ranges)).toThrow('20.0.0.0/8 and 20.1.0.0/16');
});
