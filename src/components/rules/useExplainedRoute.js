import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { explainRoute } from '../../store/rules';
import { selectConfiguration } from '../../store/selectors';

/**
 * Asks the core where `destination` goes, and again after each edit.
 * @param {?{host: string, port: number}} destination
 * @returns {{route?: import('../../types/tunnel').Route, hasFailed?: boolean, isLoading?: boolean}}
 */
export default function useExplainedRoute(destination) {
  const dispatch = useDispatch();
  const configuration = useSelector(selectConfiguration);
  const [answer, setAnswer] = useState({ destination: null });

  useEffect(() => {
    if (!destination) {
      return;
    }
    let isCurrent = true;
    dispatch(explainRoute(destination)).then(
      route => isCurrent && setAnswer({ destination, route }),
      () => isCurrent && setAnswer({ destination, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [configuration, destination, dispatch]);

  return answer.destination === destination ? answer : { isLoading: true };
}
