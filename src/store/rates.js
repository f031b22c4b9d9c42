import { createSlice } from '@reduxjs/toolkit';
import { tunnelStateReceived } from './tunnel';

export const RATE_HISTORY_MS = 60_000;

const ZERO_RATES = { upRate: 0, downRate: 0 };

const ratesSlice = createSlice({
  name: 'rates',
  /** @type {{upRate: number, downRate: number, sampledAt: number}[]} oldest first */
  initialState: [],
  reducers: {
    ratesSampled: (samples, { payload: sample }) => [
      ...samples.filter(
        ({ sampledAt }) => sample.sampledAt - sampledAt <= RATE_HISTORY_MS,
      ),
      sample,
    ],
  },
  extraReducers: builder =>
    builder.addCase(tunnelStateReceived, (samples, { payload }) =>
      payload.status?.status === 'disconnected' ? [] : samples,
    ),
});

export function sampleRates() {
  return async (dispatch, getState, { device }) => {
    // The call fails while the tunnel's process restarts, when nothing flows.
    const rates = await device.tunnel.stats().catch(() => ZERO_RATES);
    dispatch(
      ratesSlice.actions.ratesSampled({ ...rates, sampledAt: Date.now() }),
    );
  };
}

export function selectCurrentRates(state) {
  const { status, online } = state.tunnel.status;
  const isFlowing = status === 'connected' && online;
  return (isFlowing && state.rates.at(-1)) || ZERO_RATES;
}

export default ratesSlice.reducer;
