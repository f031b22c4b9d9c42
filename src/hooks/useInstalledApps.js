import { useCallback, useEffect, useState } from 'react';
import useDevice from './useDevice';

const LOADING_STATE = { apps: [], status: 'loading' };

/**
 * The phone's apps, sorted by label.
 * @returns {{apps: {packageName: string, label: string}[], status: 'loading'|'loaded'|'failed', reloadApps: Function}}
 */
export default function useInstalledApps() {
  const { tunnel } = useDevice();
  const [state, setState] = useState(LOADING_STATE);

  const reloadApps = useCallback(async () => {
    setState(LOADING_STATE);
    try {
      const collator = new Intl.Collator();
      const apps = [...(await tunnel.listApps())].sort((first, second) =>
        collator.compare(first.label, second.label),
      );
      setState({ apps, status: 'loaded' });
    } catch {
      setState({ apps: [], status: 'failed' });
    }
  }, [tunnel]);

  useEffect(() => {
    reloadApps();
  }, [reloadApps]);

  return { ...state, reloadApps };
}
