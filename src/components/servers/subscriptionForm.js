import { z } from 'zod';
import { isHttpUrl } from '../../formats/rules/destination';
import { parseServerList } from '../../formats/servers';
import { runToCompletion } from '../../utils/timeSlicing';

/** Android's HTTP client refuses any other character in a header value. */
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Takes the URL out of another client's add-subscription link, or of a message. */
export function extractSubscriptionUrl(text) {
  if (isHttpUrl(text)) {
    return text;
  }
  return runToCompletion(parseServerList(text)).subscriptions[0]?.url ?? text;
}

export const SUBSCRIPTION_FORM_SCHEMA = z.object({
  url: z
    .string()
    .trim()
    .transform(extractSubscriptionUrl)
    .refine(isHttpUrl, 'common.invalidUrl'),
  name: z.string().trim(),
  intervalHours: z.number().nullable(),
  fetchDirectly: z.boolean(),
  deviceId: z.string().nullable(),
  userAgent: z
    .string()
    .trim()
    .regex(PRINTABLE_ASCII, 'servers.subscriptionEditor.invalidUserAgent')
    .transform(text => text || null),
});

/** @param {Partial<import('../../types/configuration').Subscription>} subscription */
export function toSubscriptionFormValues(subscription) {
  return {
    url: subscription.url ?? '',
    name: subscription.name ?? '',
    intervalHours: subscription.intervalHours ?? null,
    fetchDirectly: subscription.fetchDirectly ?? false,
    deviceId: subscription.deviceId ?? null,
    userAgent: subscription.userAgent ?? '',
  };
}
