import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinPages } from '../../../utils/pagedText';
import NavigationRow from '../../NavigationRow';
import Panel from '../../Panel';
import SearchableList from '../../SearchableList';
import Sheet from '../../Sheet';

const MAX_MATCH_COUNT = 500;
const MAX_PREVIEW_LENGTH = 200;

/** @returns {number[]} the line numbered `query`, then the lines that contain it */
function findLines(lineTexts, query) {
  const lines = new Set(
    lineTexts[Number(query) - 1] === undefined ? [] : [Number(query)],
  );
  for (
    let index = 0;
    index < lineTexts.length && lines.size < MAX_MATCH_COUNT;
    index++
  ) {
    if (lineTexts[index].toLowerCase().includes(query)) {
      lines.add(index + 1);
    }
  }
  return [...lines];
}

/** Finds a line in the whole text, by its number or its content. */
export default function FindSheet({ pagedText, onSelectLine, onDismiss }) {
  const { t } = useTranslation();
  const lineTexts = useMemo(
    () => joinPages(pagedText).split('\n'),
    [pagedText],
  );

  function renderLine({ item: line }) {
    return (
      <Panel>
        <NavigationRow
          onPress={() => onSelectLine(line)}
          subtitle={lineTexts[line - 1].slice(0, MAX_PREVIEW_LENGTH)}
          subtitleLines={2}
          title={t('rules.text.line', { line })}
        />
      </Panel>
    );
  }

  return (
    <Sheet
      isFullHeight
      onDismiss={onDismiss}
      title={t('rules.text.find')}
      visible>
      <SearchableList
        findItems={query => (query ? findLines(lineTexts, query) : [])}
        keyExtractor={String}
        renderItem={renderLine}
        searchLabel={t('rules.text.findField')}
      />
    </Sheet>
  );
}
