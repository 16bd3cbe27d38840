import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { RouteSheet } from '../RouteSheet.jsx';
import { useRouteCommands } from '../useRouteCommands.js';

/** Starts, changes or ends the route of the recording in progress. */
export function RouteMenuButton({ hasRoute, ...buttonProps }) {
  const { t } = useTranslation('routes');
  const { followRoute, returnToStart, stopFollowing } = useRouteCommands();
  const sheet = useOverlay();
  const actions = compact([
    {
      icon: 'arrow-u-left-top',
      title: t('live.backToStart'),
      caption: t('live.backToStartCaption'),
      onPress: returnToStart,
    },
    hasRoute && { icon: 'close', title: t('live.stop'), onPress: stopFollowing },
  ]);
  return (
    <>
      <IconButton
        icon="map-marker-path"
        label={t('live.menu')}
        onPress={sheet.open}
        {...buttonProps}
      />
      {sheet.isVisible && (
        <RouteSheet actions={actions} onSelect={followRoute} onClose={sheet.close} />
      )}
    </>
  );
}
