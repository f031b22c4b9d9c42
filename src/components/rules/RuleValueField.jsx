import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCountryName } from '../../utils/countryNames';
import FieldError from '../FieldError';
import FormField from '../FormField';
import Panel from '../Panel';
import AppPickerRow from './AppPickerRow';
import {
  createCountryOptions,
  createListOptions,
  getListName,
} from './pickerOptions';
import PickerRow from './PickerRow';

/** The form's `value`: typed, or picked from a list, depending on `matchType`. */
export default function RuleValueField({ control, matchType }) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'value' });
  const label = t(`rules.editor.valueLabels.${matchType}`);

  function renderPicker(icon, valueName, createOptions) {
    return (
      <View>
        <Panel>
          <PickerRow
            createOptions={createOptions}
            icon={icon}
            onChange={field.onChange}
            subtitle={field.value ? valueName : t('rules.editor.choose')}
            title={label}
            value={field.value}
          />
        </Panel>
        <FieldError error={fieldState.error} />
      </View>
    );
  }

  if (matchType === 'geoip') {
    return renderPicker(
      'flag-outline',
      getCountryName(field.value, i18n.language),
      () => createCountryOptions(i18n.language),
    );
  }
  if (matchType === 'ruleSet') {
    return renderPicker(
      'format-list-bulleted',
      getListName(t, field.value),
      () => createListOptions(t),
    );
  }
  return (
    <>
      {matchType === 'app' && (
        <AppPickerRow onChange={field.onChange} value={field.value} />
      )}
      <FormField
        control={control}
        hint={t(`rules.editor.valueHints.${matchType}`)}
        inputMode="url"
        label={label}
        name="value"
      />
    </>
  );
}
