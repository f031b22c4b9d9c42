import { findGroupProblem } from '../../../src/formats/groupGraph';

/** Groups g0 → g1 → …, where the last one holds `lastMemberId`. */
function createChain(length, lastMemberId = 'server') {
  return Array.from({ length }, (_, index) => ({
    id: `g${index}`,
    memberIds: [index === length - 1 ? lastMemberId : `g${index + 1}`],
  }));
}

test('accepts two groups that share a member group', () => {
  const groups = [
    { id: 'top', memberIds: ['left', 'right'] },
    { id: 'left', memberIds: ['shared'] },
    { id: 'right', memberIds: ['server', 'shared'] },
    { id: 'shared', memberIds: [] },
  ];
  expect(findGroupProblem(groups)).toBeNull();
});

test('reports a group that holds itself', () => {
  const groups = createChain(1, 'g0');
  expect(findGroupProblem(groups)).toEqual({
    reason: 'cycle',
    group: groups[0],
  });
});

test('names a group on the cycle, not one that only leads to it', () => {
  const groups = createChain(4, 'g2');
  expect(findGroupProblem(groups).group.id).toBe('g2');
});

test('reports a cycle longer than the call stack', () => {
  expect(findGroupProblem(createChain(50_000, 'g0')).reason).toBe('cycle');
});

test('accepts 16 levels', () => {
  expect(findGroupProblem(createChain(16))).toBeNull();
});

test('reports 17 levels, in either order of declaration', () => {
  const groups = createChain(17);
  const expected = { reason: 'too-deep', group: groups[0] };
  expect(findGroupProblem(groups)).toEqual(expected);
  expect(findGroupProblem([...groups].reverse())).toEqual(expected);
});
