import { BEST_DISTANCES_M, BEST_POWER_DURATIONS_S } from '@lapwing/shared/constants/training.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSportOptions } from '../../components/activity/SportIcon.jsx';
import { ChoiceSectionLabel } from '../../components/analysis/ChoiceSectionLabel.jsx';
import { MissingDataCard } from '../../components/analysis/MissingData.jsx';
import { Badge } from '../../components/content/Badge.jsx';
import { Card } from '../../components/content/Card.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Metric } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { ProgressBar } from '../../components/progress/ProgressBar.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { spacing } from '../../theme/tokens.js';

const KINDS = {
  distance: { defaultSport: 'run', Bests: DistanceBests },
  power: { defaultSport: 'ride', Bests: PowerBests },
};
const POWER_KEYS = Object.keys(BEST_POWER_DURATIONS_S);
// Tiles wrap in pairs, so that none is alone in its row.
const POWER_KEY_PAIRS = [POWER_KEYS.slice(0, 2), POWER_KEYS.slice(2)];

function BestRow({ title, best: { key, sport, value: timeS, localDate, isNew }, onPress }) {
  const { t } = useTranslation('analysis');
  const { formatDate, formatDuration, formatQuantity } = useFormatter();
  const isNarrow = useIsNarrow();
  const speedText = formatQuantity('speed', BEST_DISTANCES_M[key] / timeS, { sport });
  return (
    <ListRow
      title={title}
      caption={`${formatDate(localDate)} · ${speedText}`}
      trailing={
        <View style={isNarrow ? styles.stackedTime : styles.time}>
          {isNew && <Badge tone="accent" icon="trophy" label={t('bests.new')} />}
          <Text variant="subtitle" weight="extraBold" isTabular>
            {formatDuration(timeS)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

function DistanceBests({ bestsByKey, onOpen }) {
  const { t } = useTranslation('analysis');
  const sport = Object.values(bestsByKey)[0]?.sport;
  return (
    <ListCard>
      {Object.keys(BEST_DISTANCES_M).map(key => {
        const best = bestsByKey[key];
        const title = t(`detail:bestNames.${key}`, { context: sport });
        return best ? (
          <BestRow key={key} title={title} best={best} onPress={() => onOpen(best)} />
        ) : (
          <ListRow key={key} title={title} value={t('bests.none')} />
        );
      })}
    </ListCard>
  );
}

function PowerTile({ bestKey, powerW, maxPowerW, onPress }) {
  const { t } = useTranslation('detail');
  const { colors } = useTheme();
  const valueParts = useFormatter().formatQuantityParts('power', powerW);
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Metric caption={t(`bestNames.${bestKey}`)} {...valueParts} />
      <ProgressBar fraction={(powerW ?? 0) / maxPowerW} color={colors.metrics.power} height={4} />
    </Card>
  );
}

function PowerBests({ bestsByKey, onOpen }) {
  const maxPowerW = Math.max(...Object.values(bestsByKey).map(({ value }) => value));
  return (
    <View style={styles.tiles}>
      {POWER_KEY_PAIRS.map(keys => (
        <View key={keys[0]} style={styles.pair}>
          {keys.map(key => (
            <PowerTile
              key={key}
              bestKey={key}
              powerW={bestsByKey[key]?.value}
              maxPowerW={maxPowerW}
              onPress={bestsByKey[key] && (() => onOpen(bestsByKey[key]))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** The `bests` of one `kind`, "distance" or "power", for a sport that has some. */
export function BestsSection({ kind, bests }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const { defaultSport, Bests } = KINDS[kind];
  const [chosenSport, setChosenSport] = useState(defaultSport);
  const listBests = sport => bests.filter(best => best.kind === kind && best.sport === sport);
  const options = useSportOptions().filter(({ value }) => listBests(value).length > 0);
  const shownSport = listBests(chosenSport).length > 0 ? chosenSport : options[0]?.value;
  return (
    <>
      <ChoiceSectionLabel
        title={t(`bests.${kind}.title`)}
        label={t(`bests.${kind}.sport`)}
        options={options}
        value={shownSport}
        onChange={setChosenSport}
      />
      {shownSport ? (
        <Bests
          bestsByKey={Object.fromEntries(listBests(shownSport).map(best => [best.key, best]))}
          onOpen={({ activityId }) => navigation.navigate('ActivityDetail', { activityId })}
        />
      ) : (
        <MissingDataCard message={t(`bests.${kind}.empty`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedTime: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: 79, gap: spacing.xs, padding: 10 },
});
