import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { Header } from '../../../components/layout/Header.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useCallServiceMutation } from '../../../data/api.js';
import { useRecordingEquipment } from '../../../data/equipment/equipmentSelection.js';
import { useDistanceSensor } from '../../../data/record/recordApi.js';
import {
  selectIsIndoor,
  selectRecordingOptions,
  selectRecordSettings,
  setIndoor,
  updateRecordSettings,
} from '../../../data/record/recordSettingsSlice.js';
import { useChosenWorkout, useTargetReferences } from '../../../data/workouts/workoutsApi.js';
import { RecordEquipmentCard } from '../../Equipment/linking/RecordEquipmentCard.jsx';
import { WearWarning } from '../../Equipment/linking/WearWarning.jsx';
import { RouteRows, useRouteChoice } from '../../Routes/RouteRows.jsx';
import { EnvironmentSwitch } from '../EnvironmentSwitch.jsx';
import { LocationAccessSheet } from '../LocationAccessSheet.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';
import { PowerSavingNotice } from './PowerSavingNotice.jsx';
import { ReadinessCard } from './ReadinessCard.jsx';
import { SportTiles } from './SportTiles.jsx';
import { WorkoutNotices, WorkoutRow } from './WorkoutRow.jsx';

/** Runs GPS and sensors while the screen is focused. */
function useRecorderPreview(usesLocation) {
  const [callRecorder] = useCallServiceMutation();
  useFocusEffect(
    useCallback(() => {
      callRecorder(['recorder.setPreview', { usesLocation }]);
      return () => callRecorder(['recorder.setPreview', null]);
    }, [callRecorder, usesLocation]),
  );
}

function ReadyHeader({ isIndoor }) {
  const { t } = useTranslation('record');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <Header title={t('tabs.Record')}>
      <EnvironmentSwitch isIndoor={isIndoor} onChange={value => dispatch(setIndoor(value))} />
      <IconButton
        icon="tune-variant"
        label={t('options.title')}
        onPress={() => navigation.navigate('RecordingOptions')}
      />
    </Header>
  );
}

export function ReadyView({ gps, sensorValues }) {
  const { t } = useTranslation('record');
  const dispatch = useDispatch();
  const { sport, subSport, customSportName } = useSelector(selectRecordSettings);
  const options = useSelector(selectRecordingOptions);
  const { startRecording, isLoading } = useRecorderCommands();
  const accessSheet = useOverlay();
  const isIndoor = useSelector(selectIsIndoor);
  const { equipmentIds, selectedItems, chooseEquipment } = useRecordingEquipment({
    sport,
    subSport,
    isIndoor,
  });
  const hasDistance = Boolean(useDistanceSensor(sport)) || !isIndoor;
  const guidance = { workout: useChosenWorkout(), targetReferences: useTargetReferences(sport) };
  const routeChoice = useRouteChoice({ sport, isIndoor });
  const setup = {
    sport,
    subSport,
    customSportName,
    isIndoor,
    equipmentIds,
    options,
    ...guidance,
    route: routeChoice.plan,
  };
  useRecorderPreview(!isIndoor);

  function handleStartPress() {
    if (!isIndoor && gps.quality === 'off') accessSheet.open();
    else startRecording(setup);
  }

  return (
    <Screen
      header={<ReadyHeader isIndoor={isIndoor} />}
      footer={
        <>
          <WearWarning selectedItems={selectedItems} />
          <Button
            icon="play"
            label={t('controls.start')}
            isLoading={isLoading || routeChoice.isLoading}
            onPress={handleStartPress}
          />
        </>
      }
    >
      <SportTiles
        sport={sport}
        subSport={subSport}
        customSportName={customSportName}
        onChange={sportFields => dispatch(updateRecordSettings(sportFields))}
      />
      <PowerSavingNotice />
      <ReadinessCard
        sport={sport}
        isIndoor={isIndoor}
        gps={gps}
        sensorValues={sensorValues}
        geometry={routeChoice.plan?.geometry}
        onAccessPress={accessSheet.open}
      />
      <ListCard>
        <WorkoutRow workout={guidance.workout} />
        {!isIndoor && <RouteRows choice={routeChoice} position={gps.position} />}
      </ListCard>
      {guidance.workout && <WorkoutNotices {...guidance} hasDistance={hasDistance} />}
      <RecordEquipmentCard sport={sport} selectedItems={selectedItems} onChange={chooseEquipment} />
      <LocationAccessSheet
        isVisible={accessSheet.isVisible}
        access={gps.access}
        onTimeOnlyPress={() => startRecording({ ...setup, isIndoor: true })}
        onClose={accessSheet.close}
      />
    </Screen>
  );
}
