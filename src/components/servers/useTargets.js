import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectGroupsById, selectServersById } from '../../store/selectors';

/** @returns the servers and groups with `ids`, without those that no longer exist */
export default function useTargets(ids) {
  const serversById = useSelector(selectServersById);
  const groupsById = useSelector(selectGroupsById);
  return useMemo(
    () =>
      ids.map(id => serversById.get(id) ?? groupsById.get(id)).filter(Boolean),
    [groupsById, ids, serversById],
  );
}
