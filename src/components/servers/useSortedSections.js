import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import useNextFrameValue from '../../hooks/useNextFrameValue';
import useSetting from '../../hooks/useSetting';
import { selectIsTesting } from '../../store/latencyTests';
import { selectSections, sortSectionsByLatency } from '../../store/serverList';

/**
 * The sections in the user's chosen order. Sorting uses a snapshot of the
 * latencies, so that streamed results never move a row. The snapshot is taken
 * when the tab gains focus, sorting is switched on, or a test ends.
 */
export default function useSortedSections() {
  const store = useStore();
  const sections = useSelector(selectSections);
  const isTesting = useSelector(selectIsTesting);
  const [isSorted] = useSetting('sortServersByLatency');
  const [latencies, setLatencies] = useState(store.getState().latencies);

  useFocusEffect(
    useCallback(() => {
      if (isSorted && !isTesting) {
        setLatencies(store.getState().latencies);
      }
    }, [isSorted, isTesting, store]),
  );

  // The sort button changes before the rows do.
  const sortLatencies = useNextFrameValue(isSorted ? latencies : null);
  return useMemo(
    () =>
      sortLatencies ? sortSectionsByLatency(sections, sortLatencies) : sections,
    [sections, sortLatencies],
  );
}
