import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelperText } from 'react-native-paper';
import ChoiceChips from '../ChoiceChips';
import FormField from '../FormField';
import { GROUP_TYPES } from './groupForm';

/** Every field of a group but its members. */
export default function GroupFields({ control }) {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const { errors } = useFormState({ control });
  const typeOptions = GROUP_TYPES.map(value => ({
    value,
    label: t(`common.groupTypes.${value}`),
  }));
  // An invalid tolerance blocks saving, so it stays visible for any type.
  const showsTolerance =
    Boolean(errors.toleranceMs) || typeField.value === 'fastest';

  return (
    <>
      <FormField
        autoCapitalize="sentences"
        control={control}
        label={t('servers.groupEditor.name')}
        name="name"
      />
      <View>
        <ChoiceChips
          label={t('servers.groupEditor.type')}
          onChange={typeField.onChange}
          options={typeOptions}
          value={typeField.value}
        />
        <HelperText type="info">
          {t(`servers.group.hints.${typeField.value}`)}
        </HelperText>
      </View>
      <FormField
        control={control}
        inputMode="url"
        label={t('servers.groupEditor.testUrl')}
        name="testUrl"
      />
      <FormField
        control={control}
        inputMode="numeric"
        label={t('servers.groupEditor.interval')}
        name="intervalSec"
      />
      {showsTolerance && (
        <FormField
          control={control}
          hint={t('servers.groupEditor.toleranceHint')}
          inputMode="numeric"
          label={t('servers.groupEditor.tolerance')}
          name="toleranceMs"
        />
      )}
    </>
  );
}
