import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ActionButton from '../components/ActionButton';
import EmptyState from '../components/EmptyState';
import FormField from '../components/FormField';
import RouteResult from '../components/rules/RouteResult';
import useExplainedRoute from '../components/rules/useExplainedRoute';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import NoticeCard from '../components/NoticeCard';
import { parseDestination } from '../formats/rules';

function validateDestination(text) {
  return parseDestination(text) !== null || 'rules.check.invalid';
}

export default function RouteCheckScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { text: '' } });
  const [destination, setDestination] = useState(null);
  const { route, hasFailed, isLoading } = useExplainedRoute(destination);

  const checkDestination = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    setDestination(parseDestination(text));
  });

  return (
    <Screen isLoading={isLoading} title={t('rules.check.heading')}>
      <ScrollContent>
        <FormField
          autoFocus
          control={control}
          enterKeyHint="go"
          inputMode="url"
          label={t('rules.check.field')}
          name="text"
          onSubmitEditing={checkDestination}
          rules={{ validate: validateDestination }}
        />
        <ActionButton
          label={t('rules.check.action')}
          mode="contained"
          onPress={checkDestination}
        />
        {!destination && (
          <EmptyState
            icon="map-marker-question-outline"
            message={t('rules.check.emptyHint')}
            title={t('rules.check.empty')}
          />
        )}
        {hasFailed && (
          <NoticeCard message={t('rules.check.failed')} tone="error" />
        )}
        {route && <RouteResult host={destination.host} route={route} />}
      </ScrollContent>
    </Screen>
  );
}
