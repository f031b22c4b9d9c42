import { createSlice, nanoid } from '@reduxjs/toolkit';
import { toErrorData } from '../utils/AppError';

/**
 * The snackbar's content.
 * @typedef {Object} Message
 * @prop {string} code - a translation key
 * @prop {Object} [values]
 * @prop {import('../types/configuration').ConfigurationChange} [undoChange] - saved by Undo
 */

const messagesSlice = createSlice({
  name: 'messages',
  initialState: { current: null },
  reducers: {
    showMessage: {
      prepare: message => ({ payload: { ...message, id: nanoid() } }),
      reducer: (state, action) => ({ current: action.payload }),
    },
    dismissMessage: () => ({ current: null }),
  },
});

export const { showMessage, dismissMessage } = messagesSlice.actions;

export function showError(error) {
  return showMessage(toErrorData(error));
}

/** Dispatches `thunk` and shows its failure. Resolves to whether it succeeded. */
export function reportFailure(thunk) {
  return async dispatch => {
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      dispatch(showError(error));
      return false;
    }
  };
}

export default messagesSlice.reducer;
