import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldError from '../FieldError';
import OptionRow from '../OptionRow';
import Panel from '../Panel';
import SwitchRow from '../SwitchRow';

/** A protocol's 'boolean' or 'choice' field. */
export default function ServerOptionField({ control, declaration }) {
  const { t } = useTranslation();
  const { key, choices, required, defaultValue } = declaration;
  const { field, fieldState } = useController({
    control,
    name: `params.${key}`,
  });
  const rowProps = {
    title: t(`formats.fields.${key}`),
    value: field.value,
    onChange: field.onChange,
  };

  function listOptions() {
    const options = choices.map(value => ({ value, label: value }));
    return required || defaultValue
      ? options
      : [{ value: '', label: t('servers.serverEditor.none') }, ...options];
  }

  return (
    <View>
      <Panel>
        {choices ? (
          <OptionRow options={listOptions()} {...rowProps} />
        ) : (
          <SwitchRow
            subtitle={
              key === 'insecure' && t('servers.serverEditor.insecureHint')
            }
            {...rowProps}
          />
        )}
      </Panel>
      <FieldError error={fieldState.error} />
    </View>
  );
}
