import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header.jsx';
import { Screen } from '../components/Screen.jsx';

export function createTitledScreen(tabName) {
  return function TitledScreen() {
    const { t } = useTranslation();
    return <Screen header={<Header title={t(`tabs.${tabName}`)} />} />;
  };
}
