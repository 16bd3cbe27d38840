import { routeNameSchema } from '@lapwing/shared/paths/sameRoute.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { useNameRouteMutation } from '../../data/list/sameRouteApi.js';

const formSchema = z.object({ name: routeNameSchema });

function RouteNameDialog({ title, route, name, onClose }) {
  const { t } = useTranslation('views');
  const [nameRoute, { error, isLoading }] = useNameRouteMutation();
  const { control, handleSubmit } = useZodForm(formSchema, { defaultValues: { name: name ?? '' } });
  const submitForm = handleSubmit(async values => {
    if (!(await nameRoute({ route, ...values })).error) onClose();
  });
  return (
    <ConfirmDialog
      isVisible
      isLoading={isLoading}
      title={title}
      message={t('sameRoute.nameMessage')}
      confirmLabel={t('actions.save')}
      onCancel={onClose}
      onConfirm={submitForm}
    >
      <TextField
        autoFocus
        control={control}
        name="name"
        label={t('sameRoute.nameField')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}

export function RouteNameButton({ route, name, ...buttonProps }) {
  const { t } = useTranslation('views');
  const dialog = useOverlay();
  const label = t(name ? 'sameRoute.rename' : 'sameRoute.name');
  return (
    <>
      <IconButton {...buttonProps} icon="pencil-outline" label={label} onPress={dialog.open} />
      {dialog.isVisible && (
        <RouteNameDialog title={label} route={route} name={name} onClose={dialog.close} />
      )}
    </>
  );
}
