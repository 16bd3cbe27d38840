import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/content/Card.jsx';
import { CardHeading } from '../../components/content/CardHeading.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SwitchRow } from '../../components/controls/SwitchRow.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { RecordCounts } from './RecordCounts.jsx';

export function RestorePreview({ header, backup: { createdAt, recordCounts }, onRestore }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const [restoresSettings, setRestoresSettings] = useState(true);
  return (
    <Screen
      header={header}
      footer={<Button label={t('restore.start')} onPress={() => onRestore({ restoresSettings })} />}
    >
      <Card>
        <CardHeading
          icon="folder-zip-outline"
          title={t('restore.backup')}
          caption={t('restore.createdAt', {
            time: formatDate(Date.parse(createdAt), { style: 'dateTime' }),
          })}
        />
      </Card>
      <RecordCounts countsByTable={recordCounts} />
      <ListCard>
        <SwitchRow
          icon="cog-outline"
          title={t('restore.settings')}
          caption={t('restore.settingsCaption')}
          value={restoresSettings}
          onChange={setRestoresSettings}
        />
      </ListCard>
      <Notice message={t('restore.mergeRule')} />
    </Screen>
  );
}
