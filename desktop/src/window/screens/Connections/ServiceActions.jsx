import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { showErrorToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import {
  useCancelAuthorizationMutation,
  useImportServiceNowMutation,
} from '@lapwing/app/src/data/connections/connectionsApi.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DisconnectButton } from './DisconnectButton.jsx';
import { useConnectService } from './useConnectService.js';

/** The props of the button that the service's `state` calls for. */
function useMainAction({ id: serviceId, usesOAuth }, state, redirectUrl) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const connectService = useConnectService(serviceId);
  const [cancelAuthorization] = useCancelAuthorizationMutation();
  const [importNow] = useImportServiceNowMutation();
  const formParams = { serviceId, redirectUrl: usesOAuth ? redirectUrl : null };
  const openForm = () => navigation.navigate('ConnectService', formParams);

  switch (state) {
    case 'disconnected':
      return { label: t('accounts.connect'), onPress: openForm };
    case 'authorizing':
      return {
        label: t('actions.cancel'),
        onPress: () => cancelAuthorization().unwrap().catch(showErrorToast),
      };
    case 'expired':
      return {
        label: t('accounts.reconnect'),
        variant: 'primary',
        onPress: usesOAuth ? () => connectService().catch(showErrorToast) : openForm,
      };
    default:
      return {
        label: t('accounts.importNow'),
        isLoading: state === 'importing',
        onPress: () => importNow(serviceId).unwrap().catch(showErrorToast),
      };
  }
}

export function ServiceActions({ service, state, redirectUrl }) {
  const mainAction = useMainAction(service, state, redirectUrl);
  const isRateLimited = service.error?.code === 'service_rate_limited';
  return (
    <>
      <Button isCompact variant="tonal" isDisabled={isRateLimited} {...mainAction} />
      {state !== 'authorizing' && <DisconnectButton service={service} />}
    </>
  );
}
