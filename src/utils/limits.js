export const MAX_INPUT_MEGABYTES = 20;
export const MAX_INPUT_BYTES = MAX_INPUT_MEGABYTES * 1024 * 1024;
export const MAX_SERVER_COUNT = 20_000;
export const MAX_RULE_COUNT = 200_000;
export const MAX_GROUP_DEPTH = 16;
export const MAX_SESSION_COUNT = 5000;
export const MAX_SESSION_AGE_DAYS = 7;
export const MAX_BACKUP_MEGABYTES = 128;
