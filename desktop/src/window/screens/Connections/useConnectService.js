import { useConnectServiceMutation } from '@lapwing/app/src/data/connections/connectionsApi.js';
import { Linking } from 'react-native';

/** Returns `connectService(credentials?)`, which opens the consent page if the service has one. */
export function useConnectService(serviceId) {
  const [connectService] = useConnectServiceMutation();
  return async credentials => {
    const consentUrl = await connectService({ serviceId, credentials }).unwrap();
    if (consentUrl) await Linking.openURL(consentUrl);
  };
}
