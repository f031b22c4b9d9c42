import { AppError } from '../../utils/AppError';
import { MAX_GROUP_DEPTH } from '../../utils/limits';
import { findGroupProblem } from '../groupGraph';

function collectUniqueIds(records, path) {
  const ids = new Set(records.map(record => record.id));
  if (ids.size < records.length) {
    throw new AppError('errors.backup.duplicateId', { path });
  }
  return ids;
}

/** Throws an AppError unless the records of `backup` refer to each other soundly. */
export function assertValidReferences(backup) {
  const { servers, groups, subscriptions } = backup;
  const targetIds = collectUniqueIds(servers.concat(groups), 'servers');
  const subscriptionIds = collectUniqueIds(subscriptions, 'subscriptions');
  for (const path of ['rules', 'configs', 'lists']) {
    collectUniqueIds(backup[path], path);
  }

  for (const { name, subscriptionId } of servers) {
    if (subscriptionId !== null && !subscriptionIds.has(subscriptionId)) {
      throw new AppError('errors.backup.missingSubscription', { name });
    }
  }
  for (const { name, memberIds } of groups) {
    if (!memberIds.every(memberId => targetIds.has(memberId))) {
      throw new AppError('errors.backup.missingMember', { name });
    }
  }

  const problem = findGroupProblem(groups);
  if (problem) {
    throw new AppError(`errors.backup.groups.${problem.reason}`, {
      name: problem.group.name,
      depth: MAX_GROUP_DEPTH,
    });
  }
}
