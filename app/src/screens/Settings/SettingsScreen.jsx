import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote.jsx';
import { Header } from '../../components/Header.jsx';
import { ListCard, ListRow } from '../../components/ListRow.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SectionLabel } from '../../components/SectionLabel.jsx';
import { ProfileSection } from './ProfileSection.jsx';
import { SettingsRowsContext } from './SettingsRowsContext.js';

function RowSection({ title, rowComponents }) {
  if (rowComponents.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <ListCard>
        {rowComponents.map((Row, index) => (
          <Row key={index} />
        ))}
      </ListCard>
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const rowsBySection = useContext(SettingsRowsContext);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen header={<Header title={t('tabs.Settings')} />} scrollViewProps={{ ref: scrollViewRef }}>
      <ProfileSection />
      {Object.entries(rowsBySection).map(([section, rowComponents]) => (
        <RowSection key={section} title={t(`sections.${section}`)} rowComponents={rowComponents} />
      ))}
      <ListCard>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          value={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <Footnote isCentered icon="lock-outline" message={t('storageNote')} />
    </Screen>
  );
}
