import { saveChange } from '../../../src/store/configuration';
import {
  addRule,
  deleteRule,
  moveRule,
  updateRule,
} from '../../../src/store/rules';
import { selectRules } from '../../../src/store/selectors';
import { createTestStore } from '../../support/createTestStore';

let store;
let device;

function createDraft(value, action = 'direct') {
  return { matchType: 'domainSuffix', value, action, targetId: null };
}

function getRules() {
  return selectRules(store.getState());
}

async function readStoredRules() {
  const { store: restartedStore } = await createTestStore(device);
  return selectRules(restartedStore.getState()).map(
    ({ value, action }) => `${value} ${action}`,
  );
}

function undoLastChange() {
  return store.dispatch(
    saveChange(store.getState().messages.current.undoChange),
  );
}

beforeEach(async () => {
  ({ store, device } = await createTestStore());
  for (const value of ['c.com', 'b.com', 'a.com']) {
    await store.dispatch(addRule(createDraft(value)));
  }
});

test('a new rule goes above all others', async () => {
  expect(await readStoredRules()).toEqual([
    'a.com direct',
    'b.com direct',
    'c.com direct',
  ]);
});

test('a second rule with the same match replaces the first', async () => {
  await store.dispatch(addRule(createDraft('c.com', 'reject')));
  expect(await readStoredRules()).toEqual([
    'c.com reject',
    'a.com direct',
    'b.com direct',
  ]);
});

test('Undo restores a replaced rule in its position', async () => {
  await store.dispatch(
    addRule(createDraft('b.com', 'reject'), {
      message: { code: 'rules.editor.added' },
    }),
  );
  await undoLastChange();
  expect(await readStoredRules()).toEqual([
    'a.com direct',
    'b.com direct',
    'c.com direct',
  ]);
});

test('an edit keeps the position', async () => {
  await store.dispatch(updateRule(getRules()[1].id, { action: 'proxy' }));
  expect(await readStoredRules()).toEqual([
    'a.com direct',
    'b.com proxy',
    'c.com direct',
  ]);
});

test('a rule that is not a proxy rule keeps no target', async () => {
  await store.dispatch(
    addRule({ ...createDraft('d.com', 'reject'), targetId: 'server-1' }),
  );
  expect(getRules()[0].targetId).toBeNull();
});

test('a move is stored', async () => {
  await store.dispatch(moveRule(0, 2));
  expect(await readStoredRules()).toEqual([
    'b.com direct',
    'c.com direct',
    'a.com direct',
  ]);
});

test('a deletion is stored', async () => {
  await store.dispatch(deleteRule(getRules()[1]));
  expect(await readStoredRules()).toEqual(['a.com direct', 'c.com direct']);
});

test('Undo restores a deleted rule in its position', async () => {
  await store.dispatch(deleteRule(getRules()[1]));
  await undoLastChange();
  expect(await readStoredRules()).toEqual([
    'a.com direct',
    'b.com direct',
    'c.com direct',
  ]);
});
