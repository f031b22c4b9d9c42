import { useFormState } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { showMessage } from '../store/messages';
import DiscardChangesDialog from './DiscardChangesDialog';
import SaveButton from './SaveButton';
import Screen from './Screen';

/**
 * A Screen for a react-hook-form `form`, which asks before changes are discarded.
 * @param {Object} props
 * @param {(values: Object) => Promise<void>} props.onSave - saves valid values and leaves
 */
export default function EditorScreen({
  title,
  actions,
  form,
  onSave,
  children,
}) {
  const dispatch = useDispatch();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  // The field at fault can be scrolled out of view.
  const reportInvalidForm = () =>
    dispatch(showMessage({ code: 'common.fixFields' }));

  return (
    <Screen
      actions={
        <>
          {actions}
          <SaveButton
            disabled={isSubmitting}
            onPress={form.handleSubmit(onSave, reportInvalidForm)}
          />
        </>
      }
      isLoading={isSubmitting}
      title={title}>
      {children}
      <DiscardChangesDialog hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
