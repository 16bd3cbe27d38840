import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSportOptions } from '../../components/activity/SportIcon.jsx';
import { ChoiceSectionLabel } from '../../components/analysis/ChoiceSectionLabel.jsx';
import { MissingDataCard } from '../../components/analysis/MissingData.jsx';
import { DistanceBests } from './DistanceBests.jsx';
import { PowerBests } from './PowerBests.jsx';

const KINDS = {
  distance: { defaultSport: 'run', Bests: DistanceBests },
  power: { defaultSport: 'ride', Bests: PowerBests },
};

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
