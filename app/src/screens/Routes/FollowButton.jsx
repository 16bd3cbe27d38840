import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button.jsx';
import { useRouteCommands } from './useRouteCommands.js';

/** Takes `source` to the Record tab, optionally for `sport`. */
export function FollowButton({ source, sport }) {
  const { t } = useTranslation('routes');
  const { followRoute } = useRouteCommands();
  const [isLoading, setIsLoading] = useState(false);

  async function handlePress() {
    setIsLoading(true);
    await followRoute(source, sport);
    setIsLoading(false);
  }

  return (
    <Button
      icon="play"
      label={t('detail.follow', { context: sport })}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}
