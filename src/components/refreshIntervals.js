const INTERVALS_HOURS = [1, 3, 6, 12, 24, 72];

/** Includes `currentHours`, which a provider or a backup can set to any value. */
export function createRefreshIntervalOptions(t, currentHours) {
  return [...new Set([...INTERVALS_HOURS, currentHours])]
    .sort((first, second) => first - second)
    .map(count => ({
      value: count,
      label: t('settings.everyHours', { count }),
    }));
}
