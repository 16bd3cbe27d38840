import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { EmptyState } from '../../../components/status/EmptyState.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useCallSensorsMutation, useGetSensorStatusQuery } from '../../../data/record/recordApi.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { PairedSensorRow, SensorRow } from './SensorRow.jsx';

function useSensorCommand() {
  const [callSensors] = useCallSensorsMutation();
  return useCallback(
    (method, input) => void callSensors({ method, input }).unwrap().catch(showErrorToast),
    [callSensors],
  );
}

function SensorAction({ method, sensor }) {
  const { t } = useTranslation('record');
  const runCommand = useSensorCommand();
  const label = t(`sensors.${method}`);
  return (
    <TextButton
      label={label}
      aria-label={`${label} ${sensor.name ?? t('sensors.unnamed')}`}
      onPress={() => runCommand(method, sensor.id)}
    />
  );
}

function PairedSensors({ pairedSensors, access }) {
  const { t } = useTranslation('record');
  if (pairedSensors.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('sensors.paired')} />
      <ListCard>
        {pairedSensors.map(sensor => (
          <PairedSensorRow
            key={sensor.id}
            sensor={sensor}
            access={access}
            trailing={<SensorAction method="forgetSensor" sensor={sensor} />}
          />
        ))}
      </ListCard>
    </>
  );
}

function NearbySensors({ nearbySensors }) {
  const { t } = useTranslation('record');
  const { colors } = useTheme();
  return (
    <>
      <SectionLabel title={t('sensors.nearby')} />
      <ListCard>
        {nearbySensors.map(sensor => (
          <SensorRow
            key={sensor.id}
            sensor={sensor}
            trailing={<SensorAction method="pairSensor" sensor={sensor} />}
          />
        ))}
        <ListRow
          leading={<ActivityIndicator aria-hidden size="large" color={colors.accentText} />}
          title={t('sensors.scanning')}
          caption={t('sensors.scanHint')}
        />
      </ListCard>
    </>
  );
}

function BluetoothAccessError({ access }) {
  const { t } = useTranslation('record');
  const runCommand = useSensorCommand();
  return (
    <EmptyState
      icon="bluetooth-off"
      title={t(`sensors.${access}.title`)}
      message={t(`sensors.${access}.message`)}
    >
      {access !== 'unsupported' && (
        <>
          <Button label={t('openSettings')} onPress={() => runCommand('openSettings')} />
          <Button
            variant="tonal"
            label={t('actions.retry')}
            onPress={() => runCommand('startScan')}
          />
        </>
      )}
    </EmptyState>
  );
}

export function SensorsScreen() {
  const { t } = useTranslation('record');
  const runCommand = useSensorCommand();
  useFocusEffect(
    useCallback(() => {
      runCommand('startScan');
      return () => runCommand('stopScan');
    }, [runCommand]),
  );
  return (
    <Screen header={<NavigationBar title={t('sensors.title')} />}>
      <QueryView query={useGetSensorStatusQuery()}>
        {status => (
          <>
            <PairedSensors {...status} />
            {[null, 'granted'].includes(status.access) ? (
              <NearbySensors {...status} />
            ) : (
              <BluetoothAccessError {...status} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
