import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { runScheduledRefresh } from '../store/lifecycle';
import { sampleRates } from '../store/rates';
import { selectTunnelStatus } from '../store/selectors';
import { subscribeToTunnel } from '../store/tunnel';
import useDevice from './useDevice';
import useIsAppVisible from './useIsAppVisible';
import usePolling from './usePolling';
import useRunThunk from './useRunThunk';

const RATE_INTERVAL_MS = 1000;
const REFRESH_CHECK_INTERVAL_MS = 60_000;

/** Keeps the store current while the app is visible, and is idle otherwise. */
export default function useForegroundSync() {
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const { network } = useDevice();
  const isVisible = useIsAppVisible();
  const isConnected = useSelector(
    state => selectTunnelStatus(state).status === 'connected',
  );

  useEffect(() => {
    if (isVisible) {
      return dispatch(subscribeToTunnel());
    }
  }, [dispatch, isVisible]);

  useEffect(() => {
    if (isVisible) {
      return network.subscribe(isOnline => {
        if (isOnline) {
          runThunk(runScheduledRefresh());
        }
      });
    }
  }, [isVisible, network, runThunk]);

  usePolling(() => runThunk(runScheduledRefresh()), REFRESH_CHECK_INTERVAL_MS);
  usePolling(() => dispatch(sampleRates()), RATE_INTERVAL_MS, isConnected);
}
