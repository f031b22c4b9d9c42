import { once } from 'node:events';
import { createServer } from 'node:http';
import axios from 'axios';
import { millisecondsInHour } from 'date-fns/constants';
import {
  loadParsedRuleConfig,
  selectRuleConfig,
  selectRuleLists,
} from '../../../src/store/parsedRuleConfig';
import {
  chooseGroupMember,
  deleteRuleConfig,
  loadRemoteRuleConfig,
  refreshDueRuleConfig,
  refreshRuleConfig,
  saveRuleText,
  updateRuleConfig,
} from '../../../src/store/ruleConfig';
import { MAX_INPUT_BYTES, MAX_RULE_COUNT } from '../../../src/utils/limits';
import { createTestStore } from '../../support/createTestStore';

const FIRST_TEXT = '[Rule]\nDOMAIN,first.example,DIRECT';
const SECOND_TEXT = '[Rule]\nDOMAIN,second.example,DIRECT';

const bodiesByPath = new Map();
const server = createServer((request, response) => {
  response.statusCode = bodiesByPath.has(request.url) ? 200 : 404;
  response.end(bodiesByPath.get(request.url));
});

let store;
let device;

function getUrl(path) {
  return `http://127.0.0.1:${server.address().port}${path}`;
}

function getConfig() {
  return selectRuleConfig(store.getState());
}

function advanceClock(hours) {
  const now = Date.now() + hours * millisecondsInHour;
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

async function loadListValues() {
  const { lists } = await store.dispatch(loadParsedRuleConfig());
  return lists[0].conditions?.map(condition => condition.value) ?? null;
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(async () => {
  bodiesByPath.clear();
  ({ store, device } = await createTestStore({
    http: axios.create({ proxy: false }),
  }));
});

afterEach(() => jest.restoreAllMocks());

describe('written text', () => {
  beforeEach(() => store.dispatch(saveRuleText(FIRST_TEXT)));

  test('survives a restart', async () => {
    ({ store } = await createTestStore(device));
    expect(getConfig()).toMatchObject({ text: FIRST_TEXT, active: true });
  });

  test('is not replaced by text with an error', async () => {
    await store.dispatch(saveRuleText(`${SECOND_TEXT}\nnonsense`));
    expect(getConfig().text).toBe(FIRST_TEXT);
  });

  test('keeps its parse result when only a group choice changes', async () => {
    const parsedConfig = await store.dispatch(loadParsedRuleConfig());
    await store.dispatch(chooseGroupMember('Video', 'DIRECT'));
    expect(await store.dispatch(loadParsedRuleConfig())).toBe(parsedConfig);
  });

  test('has no parse result while it is switched off', async () => {
    await store.dispatch(updateRuleConfig({ active: false }));
    expect(await store.dispatch(loadParsedRuleConfig())).toBeNull();
  });
});

describe('a remote config', () => {
  beforeEach(async () => {
    bodiesByPath.set('/config', FIRST_TEXT);
    await store.dispatch(
      loadRemoteRuleConfig({
        remoteUrl: getUrl('/config'),
        autoUpdateHours: 6,
      }),
    );
    bodiesByPath.set('/config', SECOND_TEXT);
  });

  test.each([
    [5, FIRST_TEXT],
    [6, SECOND_TEXT],
  ])(
    'holds the expected text after %i of 6 hours',
    async (hours, expectedText) => {
      advanceClock(hours);
      await store.dispatch(refreshDueRuleConfig());
      expect(getConfig().text).toBe(expectedText);
    },
  );

  test('waits for the network', async () => {
    device.network.isOnline = async () => false;
    advanceClock(6);
    await store.dispatch(refreshDueRuleConfig());
    expect(getConfig()).toMatchObject({ text: FIRST_TEXT, lastError: null });
  });

  test.each([
    ['<html>Sign in</html>', 'rules.errors.html'],
    ['', 'rules.errors.noRules'],
    [`${SECOND_TEXT}\nDOMAIN-SUF`, 'rules.errors.malformed'],
  ])('keeps the last good text when the body is %j', async (body, code) => {
    bodiesByPath.set('/config', body);
    await store.dispatch(refreshRuleConfig());
    expect(getConfig()).toMatchObject({
      text: FIRST_TEXT,
      lastError: { code },
    });
  });

  test('keeps its URL when a new one fails', async () => {
    const loadMissingConfig = loadRemoteRuleConfig({
      remoteUrl: getUrl('/missing'),
      autoUpdateHours: 1,
    });
    await expect(store.dispatch(loadMissingConfig)).rejects.toThrow(
      'errors.download.status',
    );
    expect(getConfig().remoteUrl).toBe(getUrl('/config'));
  });

  test('does not overwrite edits at its interval', async () => {
    await store.dispatch(saveRuleText('FINAL,DIRECT'));
    advanceClock(6);
    await store.dispatch(refreshDueRuleConfig());
    expect(getConfig().text).toBe('FINAL,DIRECT');
  });

  test('stays deleted when an update finishes later', async () => {
    await Promise.all([
      store.dispatch(refreshRuleConfig()),
      store.dispatch(deleteRuleConfig()),
    ]);
    expect(getConfig()).toBeNull();
  });
});

describe('a remote list', () => {
  beforeEach(() =>
    store.dispatch(saveRuleText(`DOMAIN-SET,${getUrl('/list')},PROXY`)),
  );

  async function serveAndRefresh(body) {
    bodiesByPath.set('/list', body);
    await store.dispatch(refreshDueRuleConfig());
  }

  test('is missing until it is downloaded', async () => {
    expect(await loadListValues()).toBeNull();
  });

  test('is updated after a day', async () => {
    await serveAndRefresh('a.example');
    advanceClock(24);
    await serveAndRefresh('b.example');
    expect(await loadListValues()).toEqual(['b.example']);
  });

  test('keeps its last good entries', async () => {
    await serveAndRefresh('a.example');
    advanceClock(24);
    await serveAndRefresh('<html>Blocked</html>');
    expect(await loadListValues()).toEqual(['a.example']);
  });

  test('is retried within minutes while it is missing', async () => {
    await store.dispatch(refreshDueRuleConfig());
    advanceClock(0.1);
    await serveAndRefresh('a.example');
    expect(await loadListValues()).toEqual(['a.example']);
  });

  test('is deleted when the text stops naming it', async () => {
    await serveAndRefresh('a.example');
    await store.dispatch(saveRuleText(FIRST_TEXT));
    expect(selectRuleLists(store.getState())).toEqual([]);
  });

  test('is deleted with its config', async () => {
    await serveAndRefresh('a.example');
    await store.dispatch(deleteRuleConfig());
    expect(selectRuleLists(store.getState())).toEqual([]);
  });

  test('stays missing when its uses exceed the rule limit', async () => {
    await store.dispatch(
      saveRuleText(`DOMAIN-SET,${getUrl('/list')},PROXY\n`.repeat(1000)),
    );
    await serveAndRefresh('a.example\n'.repeat(MAX_RULE_COUNT / 1000 + 1));
    expect(await loadListValues()).toBeNull();
  });

  test('is refused when all lists together exceed the size limit', async () => {
    const body = `a.example\n${`#${'x'.repeat(1023)}\n`.repeat(MAX_INPUT_BYTES / 2048)}`;
    bodiesByPath.set('/other', body);
    await store.dispatch(
      saveRuleText(
        `DOMAIN-SET,${getUrl('/list')},PROXY\nDOMAIN-SET,${getUrl('/other')},PROXY`,
      ),
    );
    await serveAndRefresh(body);
    expect(
      selectRuleLists(store.getState()).map(list => list.lastError?.code),
    ).toEqual([undefined, 'rules.errors.listsTooLarge']);
  });
});
