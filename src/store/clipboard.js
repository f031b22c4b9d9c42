import { showMessage } from './messages';

export function copyText(text) {
  return async (dispatch, getState, { device }) => {
    await device.clipboard.writeText(text);
    dispatch(showMessage({ code: 'common.copied' }));
  };
}
