import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFormFields } from '../../formats/protocols';
import FormField from '../FormField';
import ServerOptionField from './ServerOptionField';

/** The protocol's fields that apply to the form's current values. */
export default function ServerParamFields({ control }) {
  const { t } = useTranslation();
  const [protocol, params] = useWatch({
    control,
    name: ['protocol', 'params'],
  });

  return getFormFields({ protocol, params }).map(declaration => {
    const { key, kind } = declaration;
    return kind === 'boolean' || kind === 'choice' ? (
      <ServerOptionField
        key={key}
        control={control}
        declaration={declaration}
      />
    ) : (
      <FormField
        key={key}
        control={control}
        hint={kind === 'list' && t('servers.serverEditor.listHint')}
        inputMode={kind === 'number' ? 'numeric' : 'text'}
        isSecret={kind === 'secret'}
        label={t(`formats.fields.${key}`)}
        name={`params.${key}`}
      />
    );
  });
}
