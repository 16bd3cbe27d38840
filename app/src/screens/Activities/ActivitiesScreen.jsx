import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { OnlySportContext } from '../../data/list/listView.js';
import { LibraryNotice } from '../Backup/LibraryNotice.jsx';
import { AddButton } from './header/AddButton.jsx';
import { ListHeader } from './header/ListHeader.jsx';
import { ListStatus } from './ListStatus.jsx';
import { ActivityList } from './rows/ActivityList.jsx';
import { SelectionBar } from './selection/SelectionBar.jsx';
import { useActivityList } from './useActivityList.js';
import { OTHER_VIEWS } from './views/otherViews.js';

export function ActivitiesScreen() {
  const { t } = useTranslation('list');
  const { status, rowWindow, summary, selection, error, retryLoad } = useActivityList();
  const OtherView = OTHER_VIEWS[status];
  const hasLoaded = status !== 'loading' || summary !== undefined;
  const hasControls = status !== 'empty' && hasLoaded;
  const header = hasControls ? (
    <ListHeader totals={summary?.totals} selection={selection} />
  ) : (
    <Header title={t('tabs.Activities')}>{status === 'empty' && <AddButton />}</Header>
  );
  return (
    <OnlySportContext value={summary?.onlySport}>
      <Screen
        header={
          <>
            {header}
            {hasLoaded && <LibraryNotice />}
          </>
        }
        isScrollable={status !== 'rows' && !OtherView}
      >
        <ListStatus status={status} error={error} onRetry={retryLoad} />
        {OtherView && <OtherView summary={summary} />}
        {status === 'rows' && (
          <ActivityList rowWindow={rowWindow} months={summary?.months} selection={selection} />
        )}
      </Screen>
      {selection.isSelecting && <SelectionBar selection={selection} />}
    </OnlySportContext>
  );
}
