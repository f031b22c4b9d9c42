export const DEFAULT_UPDATE_HOURS = 24;

const UPDATE_HOURS = [1, 6, 24, 168, null];

/** @param {?number} hours - null turns automatic updates off */
function describeUpdateInterval(t, hours) {
  if (hours === null) {
    return t('rules.remote.intervals.never');
  }
  return hours % 24 === 0
    ? t('rules.remote.intervals.days', { count: hours / 24 })
    : t('rules.remote.intervals.hours', { count: hours });
}

/** Includes `currentHours`, which a restored backup can set to any value. */
export function createIntervalOptions(t, currentHours) {
  return [...new Set([...UPDATE_HOURS, currentHours])].map(hours => ({
    value: hours,
    label: describeUpdateInterval(t, hours),
  }));
}
