import { chooseGroupMember, saveGroup } from '../../../src/store/groups';
import { createTestStore } from '../../support/createTestStore';
import {
  addGroup,
  addServers,
  createGroupValues,
  findGroup,
} from '../../support/serverFixtures';

let store;
let serverA;
let serverB;

beforeEach(async () => {
  ({ store } = await createTestStore());
  [serverA, serverB] = await addServers(store, ['A', 'B']);
});

function replaceMembers(group, members) {
  return store.dispatch(
    saveGroup(group.id, createGroupValues(group.name, members, group.type)),
  );
}

test('refuses a cycle and changes nothing', async () => {
  const inner = await addGroup(store, 'Inner', [serverA]);
  const outer = await addGroup(store, 'Outer', [inner]);
  await expect(replaceMembers(inner, [outer])).rejects.toMatchObject({
    code: 'servers.errors.group.cycle',
  });
  expect(findGroup(store, 'Inner')).toBe(inner);
});

test('refuses a 17th level', async () => {
  let member = serverA;
  for (let depth = 1; depth <= 16; depth += 1) {
    member = await addGroup(store, `Level ${depth}`, [member]);
  }
  await expect(addGroup(store, 'Level 17', [member])).rejects.toMatchObject({
    code: 'servers.errors.group.too-deep',
  });
});

test('drops members that no longer exist and keeps the order of the rest', async () => {
  const group = await addGroup(store, 'Group', [
    serverB,
    { id: 'removed' },
    serverA,
  ]);
  expect(group.memberIds).toEqual([serverB.id, serverA.id]);
});

test('refuses a group whose members no longer exist', async () => {
  await expect(
    addGroup(store, 'Group', [{ id: 'removed' }]),
  ).rejects.toMatchObject({ code: 'servers.errors.group.empty' });
});

test("an edit keeps a Select group's choice while it is a member", async () => {
  const group = await addGroup(store, 'Group', [serverA, serverB], 'select');
  await store.dispatch(chooseGroupMember(group.id, serverB.id));
  await replaceMembers(group, [serverB, serverA]);
  expect(findGroup(store, 'Group').selectedId).toBe(serverB.id);
  await replaceMembers(group, [serverA]);
  expect(findGroup(store, 'Group').selectedId).toBeNull();
});
