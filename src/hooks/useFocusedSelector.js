import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Like `useSelector`, but keeps its last value while another screen is shown. */
export default function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(
    selector,
    (previous, next) => !isFocused || previous === next,
  );
}
