import { useState } from 'react';
import useNextFrameValue from '../../hooks/useNextFrameValue';
import { filterSections } from '../../store/serverList';
import ServerList from './ServerList';
import ServerToolbar from './ServerToolbar';
import useSortedSections from './useSortedSections';

/** The server list with its search and sort. */
export default function ServerBrowser() {
  const sections = useSortedSections();
  const [searchText, setSearchText] = useState('');
  const query = useNextFrameValue(searchText.trim());
  return (
    <>
      <ServerToolbar
        onChangeSearchText={setSearchText}
        searchText={searchText}
      />
      <ServerList query={query} sections={filterSections(sections, query)} />
    </>
  );
}
