import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { runScheduledRefresh } from '../store/lifecycle';
import { sampleRates } from '../store/rates';
import { selectTunnelStatus } from '../store/selectors';
import { subscribeToTunnel } from '../store/tunnel';
import useIsAppVisible from './useIsAppVisible';
import usePolling from './usePolling';
import useRunThunk from './useRunThunk';

const RATE_INTERVAL_MS = 1000;
const REFRESH_CHECK_INTERVAL_MS = 60_000;

/** Keeps the store current while the app is visible, and is idle otherwise. */
export default function useForegroundSync() {
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const isVisible = useIsAppVisible();
  const isConnected = useSelector(
    state => selectTunnelStatus(state).status === 'connected',
  );
  const isOnline = useSelector(state => selectTunnelStatus(state).online);
  const wasOnlineRef = useRef(isOnline);

  useEffect(() => {
    if (isVisible) {
      return dispatch(subscribeToTunnel());
    }
  }, [dispatch, isVisible]);

  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) {
      runThunk(runScheduledRefresh());
    }
    wasOnlineRef.current = isOnline;
  }, [isOnline, runThunk]);

  usePolling(() => runThunk(runScheduledRefresh()), REFRESH_CHECK_INTERVAL_MS);
  usePolling(() => dispatch(sampleRates()), RATE_INTERVAL_MS, isConnected);
}
