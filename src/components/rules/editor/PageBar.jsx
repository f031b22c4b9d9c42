import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import {
  countLines,
  openNextPage,
  openPreviousPage,
} from '../../../utils/pagedText';
import { SPACING } from '../../../utils/theme';
import IconAction from '../../IconAction';
import Panel from '../../Panel';

/** Turns the pages of a text that has more than one. */
export default function PageBar({ pagedText, onOpenPage }) {
  const { t } = useTranslation();
  const { before, page, after, firstLine } = pagedText;
  const followingLineCount = useMemo(() => countLines(after) - 1, [after]);
  if (!before && !after) {
    return null;
  }
  const lastLine = firstLine + countLines(page) - 1;
  return (
    <Panel style={styles.bar}>
      <IconAction
        disabled={!before}
        icon="chevron-up"
        label={t('rules.text.previousPage')}
        onPress={() => onOpenPage(openPreviousPage(pagedText))}
      />
      <Text style={styles.range} variant="labelLarge">
        {t('rules.text.lineRange', {
          firstLine,
          lastLine,
          lineCount: lastLine + followingLineCount,
        })}
      </Text>
      <IconAction
        disabled={!after}
        icon="chevron-down"
        label={t('rules.text.nextPage')}
        onPress={() => onOpenPage(openNextPage(pagedText))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', margin: SPACING.medium },
  range: { flex: 1, textAlign: 'center' },
});
