import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/controls/Button.jsx';
import { IconButton } from '../../../../components/controls/IconButton.jsx';
import { TrackMap } from '../../../../components/map/TrackMap.jsx';
import { QueryView } from '../../../../components/status/QueryView.jsx';
import { useGetMapQuery, useGetPathRowsQuery } from '../../../../data/list/listApi.js';
import { useListView } from '../../../../data/list/listView.js';
import { spacing } from '../../../../theme/tokens.js';
import { ActivityRowsSheet, useRowLimit } from '../ActivityRows.jsx';
import { useActivityCountText } from '../useActivityCountText.js';
import { HeatSummary } from './HeatSummary.jsx';

// Keeps the routes clear of the search button.
const MAP_PADDING = { top: 60, right: 20, bottom: 24, left: 20 };

function PathSheet({ pathIds, onClose }) {
  const { t } = useTranslation('views');
  const getCountText = useActivityCountText();
  const [limit, raiseLimit] = useRowLimit();
  return (
    <ActivityRowsSheet
      title={t('map.here', { activities: getCountText(pathIds.length) })}
      query={useGetPathRowsQuery({ pathIds, limit })}
      onMorePress={raiseLimit}
      onClose={onClose}
    />
  );
}

function HeatMap({ contents, onRetry }) {
  const { t } = useTranslation('views');
  const navigation = useNavigation();
  const { filter, changeFilter } = useListView();
  const { pathIds, busiestArea } = contents;
  const [fittedArea, setFittedArea] = useState(filter.area ?? busiestArea);
  const [view, setView] = useState(null);
  const [pressedPathIds, setPressedPathIds] = useState(null);
  const currentView = view?.pathIds === pathIds ? view : null;
  // A copy, because the map moves only when the identity changes.
  const showBusiestArea = () => setFittedArea({ ...busiestArea });

  // Another filter keeps the view, unless that leaves nothing to see.
  function handleDrawn(drawnView) {
    if (!currentView && drawnView.visibleCount === 0 && busiestArea) showBusiestArea();
    setView({ ...drawnView, pathIds });
  }

  const heat = {
    pathIds,
    area: fittedArea,
    onDrawn: handleDrawn,
    onPress: setPressedPathIds,
    onError: () => setView({ hasFailed: true, pathIds }),
  };
  return (
    <>
      <TrackMap
        isInteractive
        hasZoomButtons
        label={t('map.label')}
        heat={heat}
        padding={MAP_PADDING}
        onStreetMapsPress={() => navigation.navigate('StreetMaps')}
        style={styles.map}
      >
        {view?.area && !isEqual(view.area, filter.area) && (
          <View style={styles.searchRow}>
            <Button
              isCompact
              icon="magnify"
              label={t('map.searchArea')}
              onPress={() => changeFilter({ area: view.area })}
            />
          </View>
        )}
        {busiestArea && (
          <IconButton
            icon="crosshairs-gps"
            label={t('map.recenter')}
            onPress={showBusiestArea}
            style={styles.recenter}
          />
        )}
      </TrackMap>
      <HeatSummary contents={contents} view={currentView} onRetry={onRetry} />
      {pressedPathIds && (
        <PathSheet pathIds={pressedPathIds} onClose={() => setPressedPathIds(null)} />
      )}
    </>
  );
}

export function HeatMapView() {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <QueryView query={useGetMapQuery(useListView().filter)}>
      {contents => (
        <HeatMap
          key={retryCount}
          contents={contents}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.xxs },
  searchRow: {
    position: 'absolute',
    top: 10,
    left: 58,
    right: 58,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  recenter: { position: 'absolute', top: 10, right: 10 },
});
