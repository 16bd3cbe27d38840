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

const lacksPermission = ({ refusedTrackCount, kindErrors }) =>
  refusedTrackCount > 0 || kindErrors.some(({ code }) => code === 'service_forbidden');

/** The props of each button that the service's `state` calls for. */
function useActions(service, state, redirectUrl) {
  const { id: serviceId, usesOAuth, error } = service;
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const connectService = useConnectService(serviceId);
  const [cancelAuthorization] = useCancelAuthorizationMutation();
  const [importNow] = useImportServiceNowMutation();
  const formParams = { serviceId, redirectUrl: usesOAuth ? redirectUrl : null };
  const openForm = () => navigation.navigate('ConnectService', formParams);
  const reconnectAction = {
    label: t('accounts.reconnect'),
    onPress: usesOAuth ? () => connectService().catch(showErrorToast) : openForm,
  };
  const importAction = {
    label: t('accounts.importNow'),
    isLoading: state === 'importing',
    isDisabled: error?.code === 'service_rate_limited',
    onPress: () => importNow(serviceId).unwrap().catch(showErrorToast),
  };
  const cancelSignIn = () => cancelAuthorization().unwrap().catch(showErrorToast);

  switch (state) {
    case 'disconnected':
      return [{ label: t('accounts.connect'), onPress: openForm }];
    case 'authorizing':
      return [{ label: t('actions.cancel'), onPress: cancelSignIn }];
    case 'expired':
    case 'unlinked':
      return [{ ...reconnectAction, variant: 'primary' }];
    default:
      return lacksPermission(service) ? [importAction, reconnectAction] : [importAction];
  }
}

export function ServiceActions({ service, state, redirectUrl }) {
  const actions = useActions(service, state, redirectUrl);
  return (
    <>
      {actions.map((action, index) => (
        <Button key={index} isCompact variant="tonal" {...action} />
      ))}
      {state !== 'authorizing' && <DisconnectButton service={service} />}
    </>
  );
}
