import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import BackdropLine from './BackdropLine';
import { CODE_TEXT_STYLE, getGutterWidth } from './editorMetrics';

/** Keeps a few lines in view around the caret or the marked line. */
const CONTEXT_HEIGHT = 3 * CODE_TEXT_STYLE.lineHeight;
const LEFT_TO_RIGHT = { direction: 'ltr' };
const EXAMPLE_TEXT = `[Rule]
DOMAIN-SUFFIX,example.com,DIRECT
DOMAIN-KEYWORD,tracker,REJECT
GEOSITE,netflix,PROXY
FINAL,PROXY`;

/**
 * One page of rule text, with line numbers and the problems marked. On mount,
 * it scrolls to `markedLine`.
 * @param {{check: import('./useRuleTextCheck').RuleTextCheck}} props
 */
export default function CodeInput({
  value,
  firstLine,
  markedLine,
  check,
  isReadOnly,
  onChangeText,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const lineTexts = value.split('\n');
  const gutterWidth = getGutterWidth(
    firstLine + lineTexts.length - 1,
    fontScale,
  );

  const severitiesByLine = useMemo(
    () =>
      new Map([
        ...check.warnings.map(({ line }) => [line, 'warning']),
        ...check.errors.map(({ line }) => [line, 'error']),
      ]),
    [check],
  );

  const scrollToLine = useCallback(({ nativeEvent: { layout } }) => {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current.scrollTo({
        y: layout.y - CONTEXT_HEIGHT,
        animated: false,
      });
    }
  }, []);

  function renderLine(text, index) {
    const line = firstLine + index;
    const isMarked = line === markedLine;
    return (
      <BackdropLine
        key={line}
        gutterWidth={gutterWidth}
        isMarked={isMarked}
        line={line}
        onLayout={isMarked ? scrollToLine : undefined}
        severity={severitiesByLine.get(line)}
        text={text}
      />
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={CONTEXT_HEIGHT}
      contentContainerStyle={styles.fill}
      keyboardShouldPersistTaps="handled">
      <View style={[styles.fill, LEFT_TO_RIGHT]}>
        <View aria-hidden style={styles.backdrop}>
          {lineTexts.map(renderLine)}
        </View>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.inputLayer,
            { paddingStart: gutterWidth },
          ]}>
          <TextInput
            aria-label={t('rules.text.title')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            cursorColor={colors.primary}
            disableFullscreenUI
            multiline
            onChangeText={onChangeText}
            placeholder={firstLine === 1 ? EXAMPLE_TEXT : undefined}
            placeholderTextColor={colors.outline}
            readOnly={isReadOnly}
            spellCheck={false}
            style={[CODE_TEXT_STYLE, styles.input, { color: colors.onSurface }]}
            textBreakStrategy="simple"
            value={value}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  backdrop: { paddingBottom: 2 * CONTEXT_HEIGHT },
  inputLayer: { paddingEnd: 8 },
  input: {
    flex: 1,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    verticalAlign: 'top',
  },
});
