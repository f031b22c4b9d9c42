import { MAX_GROUP_DEPTH } from '../utils/limits';

/**
 * @typedef {import('../types/configuration').Group} Group
 * @typedef {{reason: 'cycle'|'too-deep', group: Group}} GroupProblem
 */

/**
 * Checks how `groups` nest. A group that holds only servers has depth 1.
 * @param {Group[]} groups
 * @returns {?GroupProblem} `group` lies on the cycle, or exceeds the depth limit
 */
export function findGroupProblem(groups) {
  const groupsById = new Map(groups.map(group => [group.id, group]));
  const depthById = new Map();
  for (const group of groups) {
    const problem = measureDepths(group, groupsById, depthById);
    if (problem) {
      return problem;
    }
  }
  return null;
}

/**
 * Fills `depthById` for `root` and its descendants. The traversal keeps its own
 * stack, because a backup file can nest deeper than the call stack allows.
 * @returns {?GroupProblem}
 */
function measureDepths(root, groupsById, depthById) {
  const stack = [{ group: root, memberIndex: 0, depth: 1 }];
  const enteredIds = new Set([root.id]);
  while (stack.length > 0) {
    const frame = stack[stack.length - 1];
    if (frame.memberIndex === frame.group.memberIds.length) {
      if (frame.depth > MAX_GROUP_DEPTH) {
        return { reason: 'too-deep', group: frame.group };
      }
      depthById.set(frame.group.id, frame.depth);
      stack.pop();
      continue;
    }
    const memberId = frame.group.memberIds[frame.memberIndex];
    const member = groupsById.get(memberId);
    if (!member || depthById.has(memberId)) {
      frame.depth = Math.max(frame.depth, (depthById.get(memberId) ?? 0) + 1);
      frame.memberIndex += 1;
    } else if (enteredIds.has(memberId)) {
      return { reason: 'cycle', group: member };
    } else {
      enteredIds.add(memberId);
      stack.push({ group: member, memberIndex: 0, depth: 1 });
    }
  }
  return null;
}
