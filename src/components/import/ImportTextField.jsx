import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import IconAction from '../IconAction';
import Panel from '../Panel';
import Row from '../Row';

/** Android lays out a text field's whole content on the UI thread. */
const MAX_EDITABLE_LENGTH = 10_000;

/** The text to import or, if it is too long to edit, its size. */
export default function ImportTextField({ text, onChangeText, onOverflow }) {
  const { t } = useTranslation();

  // A value past the limit is a paste that `maxLength` truncated.
  function handleChangeText(value) {
    if (value.length > MAX_EDITABLE_LENGTH) {
      onOverflow();
    } else {
      onChangeText(value);
    }
  }

  if (text.length > MAX_EDITABLE_LENGTH) {
    return (
      <Panel>
        <Row
          icon="text-box-outline"
          subtitle={t('import.longTextSize', { count: text.length })}
          title={t('import.longText')}
          trailing={
            <IconAction
              icon="close"
              label={t('import.clear')}
              onPress={() => onChangeText('')}
            />
          }
        />
      </Panel>
    );
  }
  return (
    <TextInput
      aria-label={t('import.text')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      label={t('import.text')}
      maxLength={MAX_EDITABLE_LENGTH + 1}
      mode="outlined"
      multiline
      onChangeText={handleChangeText}
      style={styles.field}
      value={text}
    />
  );
}

const styles = StyleSheet.create({
  field: { height: 112, fontSize: 14 },
});
