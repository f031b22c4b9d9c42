import { findGroupProblem } from '../formats/groupGraph';
import { AppError } from '../utils/AppError';
import { MAX_GROUP_DEPTH } from '../utils/limits';
import { saveChange } from './configuration';
import { selectGroups, selectGroupsById, selectTarget } from './selectors';

/**
 * @typedef {import('../types/configuration').Group} Group
 * @typedef {Omit<Group, 'id'|'selectedId'>} GroupValues
 */

/**
 * Adds or replaces a group. It drops members that a refresh removed while the
 * editor was open, and rejects a group that is empty, cyclic or nested too deep.
 * @param {?string} groupId - null adds a group
 * @param {GroupValues} values
 */
export function saveGroup(groupId, values) {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    const memberIds = values.memberIds.filter(id => selectTarget(state, id));
    if (memberIds.length === 0) {
      throw new AppError('servers.errors.group.empty');
    }
    const selectedId = selectGroupsById(state).get(groupId)?.selectedId;
    const group = {
      ...values,
      id: groupId ?? device.createId(),
      memberIds,
      selectedId: memberIds.includes(selectedId) ? selectedId : null,
    };
    const nestingError = findNestingError(selectGroups(state), group);
    if (nestingError) {
      throw new AppError(nestingError.code, nestingError.values);
    }
    await dispatch(saveChange({ groups: { upsert: [group] } }));
  };
}

/**
 * @param {Group[]} storedGroups
 * @param {Pick<Group, 'id'|'memberIds'>} group - replaces the stored one with its id
 * @returns {?import('../types/formats').ErrorData}
 */
export function findNestingError(storedGroups, group) {
  const otherGroups = storedGroups.filter(({ id }) => id !== group.id);
  const problem = findGroupProblem([group, ...otherGroups]);
  return (
    problem && {
      code: `servers.errors.group.${problem.reason}`,
      values: { depth: MAX_GROUP_DEPTH },
    }
  );
}

/** Sets the member that a Select group uses. */
export function chooseGroupMember(groupId, selectedId) {
  return (dispatch, getState) => {
    const group = selectGroupsById(getState()).get(groupId);
    return dispatch(
      saveChange({ groups: { upsert: [{ ...group, selectedId }] } }),
    );
  };
}
