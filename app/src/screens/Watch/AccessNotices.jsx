import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { useOpenHealthSettingsMutation } from '../../data/watch/healthApi.js';
import { getErrorText } from '../../i18n/getErrorText.js';
import { useFormatter } from '../../i18n/useFormatter.js';

const ACTION_KEYS_BY_ERROR_CODE = {
  health_denied: 'openSettings',
  health_not_installed: 'install',
};

function SettingsNotice({ actionKey = 'openSettings', ...noticeProps }) {
  const { t } = useTranslation('watch');
  const [openSettings] = useOpenHealthSettingsMutation();
  return (
    <Notice
      {...noticeProps}
      hasActionBelow
      actionLabel={t(`access.${actionKey}`)}
      onActionPress={() => openSettings().unwrap().catch(showErrorToast)}
    />
  );
}

function AccessErrorNotice({ error }) {
  const actionKey = ACTION_KEYS_BY_ERROR_CODE[error.code];
  const message = getErrorText(error);
  if (!actionKey) return <Notice tone="warning" message={message} />;
  return <SettingsNotice tone="danger" message={message} actionKey={actionKey} />;
}

/** Explains `error`, if there is one, and whatever the user has withheld in `access`. */
export function AccessNotices({ access, error }) {
  const { t } = useTranslation('watch');
  const { formatDate } = useFormatter();
  const types = access.missingTypes.map(type => t(`access.types.${type}`)).join(', ');
  return (
    <>
      {error && <AccessErrorNotice error={error} />}
      {Boolean(types) && <SettingsNotice tone="warning" message={t('access.partial', { types })} />}
      {access.earliestMs !== null && (
        <SettingsNotice message={t('access.limited', { date: formatDate(access.earliestMs) })} />
      )}
    </>
  );
}

/** Neither system reveals every kind of denial, so an empty result says where to check. */
export function EmptyStoreNotice({ storeName }) {
  const { t } = useTranslation('watch');
  return <SettingsNotice message={t(`access.emptyHint.${storeName}`)} />;
}
