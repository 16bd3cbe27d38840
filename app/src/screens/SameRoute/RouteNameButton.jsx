import { routeNameSchema } from '@lapwing/shared/paths/sameRoute.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { NameDialog } from '../../components/form/NameDialog.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { useNameRouteMutation } from '../../data/list/sameRouteApi.js';

const formSchema = z.object({ name: routeNameSchema });

function RouteNameDialog({ title, route, name, onClose }) {
  const { t } = useTranslation('views');
  const [nameRoute, { error, isLoading }] = useNameRouteMutation();
  const form = useZodForm(formSchema, { defaultValues: { name: name ?? '' } });
  return (
    <NameDialog
      form={form}
      title={title}
      message={t('sameRoute.nameMessage')}
      label={t('sameRoute.nameField')}
      error={error}
      isLoading={isLoading}
      onSubmit={values => nameRoute({ route, ...values })}
      onClose={onClose}
    />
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
