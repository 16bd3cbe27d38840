import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';

export function WatchGuide({ storeName, store }) {
  const { t } = useTranslation('watch');
  const { navigate } = useNavigation();
  const steps = [
    { title: t('guide.share.title', { store }), caption: t(`guide.share.${storeName}`) },
    { title: t('guide.record.title'), caption: t('guide.record.caption') },
    { title: t('guide.sync.title'), caption: t('guide.sync.caption') },
  ];
  return (
    <>
      <SectionLabel title={t('guide.title')} />
      <ListCard>
        {steps.map((step, index) => (
          <ListRow key={step.title} leading={<Badge tone="accent" label={index + 1} />} {...step} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="file-import-outline"
          title={t('guide.noRoute.title')}
          caption={t('guide.noRoute.caption')}
          onPress={() => navigate('Import')}
        />
      </ListCard>
    </>
  );
}
