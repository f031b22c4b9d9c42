import {
  createGroupFormSchema,
  toGroupFormValues,
} from '../../../src/components/servers/groupForm';
import {
  changeProtocol,
  toServerFormValues,
} from '../../../src/components/servers/serverForm';
import {
  SUBSCRIPTION_FORM_SCHEMA,
  toSubscriptionFormValues,
} from '../../../src/components/servers/subscriptionForm';
import { normalizeServer } from '../../../src/formats/protocols';
import cases from '../../fixtures/formats/cases.json';
import { parseDrafts } from '../../support/serverFixtures';

describe('the server form', () => {
  test('returns every imported server unchanged', () => {
    const servers = cases.flatMap(({ input }) => parseDrafts(input));
    expect(servers).not.toHaveLength(0);
    expect(
      servers.map(server => normalizeServer(toServerFormValues(server))),
    ).toEqual(servers);
  });

  test("keeps typed text and takes the new protocol's switches", () => {
    const [server] = parseDrafts('http://user:secret@a.example.com:8080');
    expect(changeProtocol(toServerFormValues(server), 'trojan')).toMatchObject({
      host: 'a.example.com',
      params: { password: 'secret', tls: true },
    });
  });
});

describe('the subscription form', () => {
  const SUBSCRIPTION_URL = 'https://provider.example.com/list?token=1';
  const parseForm = fields =>
    SUBSCRIPTION_FORM_SCHEMA.safeParse(toSubscriptionFormValues(fields));

  test.each([
    ` ${SUBSCRIPTION_URL}\n`,
    `Your link: ${SUBSCRIPTION_URL}`,
    `clash://install-config?url=${encodeURIComponent(SUBSCRIPTION_URL)}`,
  ])('finds the URL in %j', url => {
    expect(parseForm({ url }).data.url).toBe(SUBSCRIPTION_URL);
  });

  test('refuses a User-Agent with a line break', () => {
    const { error } = parseForm({
      url: SUBSCRIPTION_URL,
      userAgent: 'a\r\nCookie: b',
    });
    expect(error.issues).toMatchObject([{ path: ['userAgent'] }]);
  });
});

test.each(['', '9', '1.5', '1e3', '86401'])(
  'the group form refuses the interval %j',
  intervalSec => {
    const values = toGroupFormValues({
      name: 'Group',
      memberIds: ['server'],
      testUrl: 'https://test.example.com/',
      intervalSec,
    });
    const { error } = createGroupFormSchema(null, []).safeParse(values);
    expect(error.issues).toMatchObject([{ path: ['intervalSec'] }]);
  },
);
