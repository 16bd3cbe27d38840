import { View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { createStyles } from '../../../theme/createStyles.js';
import { ActivityChart } from './ActivityChart.jsx';
import { ActivityMap } from './ActivityMap.jsx';
import { useTrack } from './trackModel.js';

/** The chart, below a small map so that the cursor and its marker are on screen together. */
export function ChartCard({ isMapMounted }) {
  const styles = useStyles();
  const { hasMap, format } = useTrack();
  return (
    <Card style={styles.card}>
      {hasMap && (
        <View style={styles.map}>
          {isMapMounted && <ActivityMap label={format.t('map.chartLabel')} style={styles.map} />}
        </View>
      )}
      <ActivityChart style={styles.chart} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { overflow: 'hidden', gap: 0, padding: 0 },
  map: { height: 160, backgroundColor: colors.mapLand },
  chart: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
