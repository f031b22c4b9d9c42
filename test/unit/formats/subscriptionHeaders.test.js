import { readSubscriptionHeaders } from '../../../src/formats/subscriptionHeaders';
import { parseUsageHeader } from '../../../src/formats/usageHeader';
import usageCases from '../../fixtures/formats/userinfo.json';
import { encodeBase64 } from './serverHelpers';

test.each(usageCases)('usage header: $id', ({ input, expect: expected }) => {
  expect(parseUsageHeader(input)).toEqual({
    uploadBytes: expected.upload,
    downloadBytes: expected.download,
    totalBytes: expected.total,
    expiresAt: expected.expire && expected.expire * 1000,
  });
});

test('counts a negative upload as 0', () => {
  expect(parseUsageHeader('upload=-5').uploadBytes).toBe(0);
});

test('reads an expiry past the range of Date as unlimited', () => {
  expect(parseUsageHeader('expire=9223372036854775807').expiresAt).toBeNull();
});

test('finds a header behind the prefix of an object store', () => {
  const headers = { 'X-Amz-Meta-Subscription-Userinfo': 'total=9' };

  expect(readSubscriptionHeaders(headers).usage.totalBytes).toBe(9);
});

test.each([
  ['profile-title', '東京 Plan'],
  ['profile-title', `base64:${encodeBase64('東京 Plan')}`],
  [
    'content-disposition',
    `attachment; filename=a; filename*=UTF-8''${encodeURI('東京 Plan')}`,
  ],
  ['content-disposition', 'attachment; filename="東京 Plan.yaml"'],
])('reads the title from %s: %s', (name, value) => {
  expect(readSubscriptionHeaders({ [name]: value }).title).toBe('東京 Plan');
});

test.each([
  ['6', 6],
  ['0.1', 1],
  ['0', null],
  ['daily', null],
])('reads the interval %s as %s', (value, expected) => {
  const headers = { 'profile-update-interval': value };

  expect(readSubscriptionHeaders(headers).intervalHours).toBe(expected);
});

test('gives null for what the provider does not send', () => {
  expect(readSubscriptionHeaders({})).toEqual({
    usage: null,
    title: null,
    intervalHours: null,
  });
});
