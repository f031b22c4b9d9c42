import { useMemo } from 'react';
import useInstalledApps from './useInstalledApps';

/** @returns {(packageName: string) => string} falls back to the package name */
export default function useAppLabels() {
  const { apps } = useInstalledApps();
  return useMemo(() => {
    const labels = new Map(apps.map(app => [app.packageName, app.label]));
    return packageName => labels.get(packageName) ?? packageName;
  }, [apps]);
}
