import { z } from 'zod';
import { isHttpUrl } from '../../formats/rules/destination';
import { findNestingError } from '../../store/groups';

export const GROUP_TYPES = ['select', 'fastest', 'fallback'];

function createIntegerSchema(min, max, message) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** @param {?string} groupId - null for a new group */
export function createGroupFormSchema(groupId, storedGroups) {
  return z.object({
    name: z.string().trim().min(1, 'servers.groupEditor.nameRequired'),
    type: z.enum(GROUP_TYPES),
    testUrl: z.string().trim().refine(isHttpUrl, 'common.invalidUrl'),
    intervalSec: createIntegerSchema(
      10,
      86_400,
      'servers.groupEditor.invalidInterval',
    ),
    toleranceMs: createIntegerSchema(
      0,
      5000,
      'servers.groupEditor.invalidTolerance',
    ),
    memberIds: z
      .array(z.string())
      .min(1, 'servers.errors.group.empty')
      .superRefine((memberIds, context) => {
        const error = findNestingError(storedGroups, {
          id: groupId,
          memberIds,
        });
        if (error) {
          context.addIssue({ code: 'custom', message: error.code });
        }
      }),
  });
}

/** @param {Partial<import('../../types/configuration').Group>} group */
export function toGroupFormValues({
  name = '',
  type = 'fastest',
  memberIds = [],
  testUrl,
  intervalSec = 60,
  toleranceMs = 50,
}) {
  return {
    name,
    type,
    memberIds,
    testUrl,
    intervalSec: String(intervalSec),
    toleranceMs: String(toleranceMs),
  };
}
