import { z } from 'zod';
import {
  normalizeServer,
  PROTOCOLS,
  validateNormalizedServer,
} from '../protocols';

const id = z.string().min(1);
const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();
const optionalInterval = z.number().positive().nullable();
const optionalError = z
  .object({
    code: z.string(),
    values: z.record(z.string(), z.unknown()).optional(),
  })
  .nullable();

/** The schema of one record in each of a backup's arrays. */
export const RECORD_SCHEMAS = {
  servers: z
    .object({
      id,
      name: z.string(),
      protocol: z.enum(Object.keys(PROTOCOLS)),
      host: z.string(),
      port: z.int(),
      params: z.record(z.string(), z.unknown()),
      subscriptionId: id.nullable(),
      position: z.number(),
      stale: z.boolean(),
    })
    .transform(normalizeServer)
    .superRefine((server, context) => {
      for (const field of Object.keys(validateNormalizedServer(server))) {
        context.addIssue({ code: 'custom', path: [field] });
      }
    }),
  subscriptions: z.object({
    id,
    name: z.string(),
    url: z.string(),
    intervalHours: optionalInterval,
    lastRefreshAt: optionalNumber,
    lastAttemptAt: optionalNumber,
    uploadBytes: optionalNumber,
    downloadBytes: optionalNumber,
    totalBytes: optionalNumber,
    expiresAt: optionalNumber,
    lastError: optionalError,
    status: z.enum(['ok', 'failed']),
    fetchDirectly: z.boolean(),
    userAgent: optionalText,
    deviceId: optionalText,
  }),
  groups: z.object({
    id,
    name: z.string(),
    type: z.enum(['select', 'fastest', 'fallback']),
    memberIds: z.array(id),
    selectedId: id.nullable(),
    testUrl: z.string(),
    intervalSec: z.int().positive(),
    toleranceMs: z.int().nonnegative(),
  }),
  rules: z.object({
    id,
    order: z.number(),
    matchType: z.enum([
      'domain',
      'domainSuffix',
      'keyword',
      'ipCidr',
      'geoip',
      'app',
      'ruleSet',
    ]),
    value: z.string().min(1),
    action: z.enum(['proxy', 'direct', 'reject']),
    targetId: id.nullable(),
    source: z.literal('user'),
  }),
  configs: z.object({
    id,
    text: z.string(),
    remoteUrl: optionalText,
    autoUpdateHours: optionalInterval,
    lastFetchedAt: optionalNumber,
    lastAttemptAt: optionalNumber,
    lastError: optionalError,
    active: z.boolean(),
    groupSelections: z.record(z.string(), z.string()),
  }),
  lists: z.object({
    id,
    text: optionalText,
    lastFetchedAt: optionalNumber,
    lastAttemptAt: optionalNumber,
    lastError: optionalError,
  }),
};

/**
 * The settings that move to another phone. Parsing strips the others: the
 * control key, the detected country and Tailscale's state.
 */
export const SETTINGS_SCHEMA = z.object({
  mode: z.enum(['rule', 'global', 'direct']),
  selectedTargetId: id.nullable(),
  alwaysOn: z.boolean(),
  localDirect: z.boolean(),
  streamingProxy: z.boolean(),
  blockAds: z.boolean(),
  pinnedCountry: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  resolverUrl: optionalText,
  probeUrl: z.string(),
  testUrl: z.string(),
  refreshIntervalHours: z.number().positive(),
  automationEnabled: z.boolean(),
  excludedApps: z.array(z.string()),
  tailscaleEnabled: z.boolean(),
  tailscaleControlUrl: optionalText,
  language: optionalText,
  sortServersByLatency: z.boolean(),
  collapsedSectionIds: z.array(z.string()),
});
