import { formatControlLink, parseAppLink } from '../../../src/formats/appLinks';

test.each([
  [
    formatControlLink('stop', 'Key-1'),
    { type: 'control', command: 'stop', key: 'Key-1' },
  ],
  ['wayfork://TOGGLE/', { type: 'control', command: 'toggle', key: null }],
  ['wayfork://start?key=', { type: 'control', command: 'start', key: null }],
  ['wayfork://automation', { type: 'automation' }],
  ['wayfork://import?url=https%3A%2F%2Fexample.com%2Flist', { type: 'import' }],
  ['trojan://password@stop:443', { type: 'import' }],
  ['clash://install-config?url=https://example.com/list', { type: 'import' }],
  ['wayfork://stopped', { type: 'unknown' }],
  ['https://example.com/stop', { type: 'unknown' }],
  ['', { type: 'unknown' }],
])('parseAppLink classifies %j', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});
