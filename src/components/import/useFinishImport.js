import { useNavigation } from '@react-navigation/native';
import { showMessage } from '../../store/messages';
import { selectServers } from '../../store/selectors';

/**
 * @returns {(saveThunk: Function) => Function} wraps a thunk that adds servers and
 *   resolves to whether it loaded them all. The first servers lead to Home, where
 *   the user connects. Later ones, and a failed download, lead to Servers
 */
export default function useFinishImport() {
  const navigation = useNavigation();
  return saveThunk => async (dispatch, getState) => {
    const previousCount = selectServers(getState()).length;
    const isComplete = await dispatch(saveThunk);
    const count = selectServers(getState()).length - previousCount;
    if (count > 0) {
      dispatch(showMessage({ code: 'import.added', values: { count } }));
    }
    // The user may have left during a slow download.
    if (navigation.isFocused()) {
      const screen = previousCount === 0 && isComplete ? 'Home' : 'Servers';
      navigation.popTo('Tabs', { screen });
    }
  };
}
