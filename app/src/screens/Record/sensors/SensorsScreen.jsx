import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { Fragment, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { EmptyState } from '../../../components/status/EmptyState.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useServiceCall } from '../../../data/api.js';
import { useGetSensorStatusQuery } from '../../../data/record/recordApi.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { PairedSensorRow, SensorRow } from './SensorRow.jsx';

function useSensorCommand() {
  const callService = useServiceCall();
  return useCallback((...call) => callService(...call).catch(showErrorToast), [callService]);
}

function SensorAction({ label, methodPath, sensor }) {
  const { t } = useTranslation('sensors');
  const runCommand = useSensorCommand();
  return (
    <TextButton
      label={label}
      aria-label={`${label} ${sensor.name ?? t('unnamed')}`}
      onPress={() => runCommand(methodPath, sensor.id)}
    />
  );
}

function WheelRow({ sensor: { id, name, wheel } }) {
  const { t } = useTranslation('sensors');
  const navigation = useNavigation();
  const size = t('wheel.size', wheel);
  const calibration = wheel.samplesMm.length > 0 ? 'calibrated' : 'uncalibrated';
  return (
    <ListRow
      aria-label={t('wheel.rowLabel', { name: name ?? t('unnamed'), size })}
      leading={<IconTile icon="tire" color="textSecondary" />}
      title={t('wheel.title')}
      caption={t(`wheel.${wheel.isAutomatic ? calibration : 'fixed'}`)}
      value={size}
      onPress={() => navigation.navigate('WheelSize', { sensorId: id, wheel })}
    />
  );
}

function PairedSensors({ pairedSensors, access }) {
  const { t } = useTranslation('sensors');
  if (pairedSensors.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('paired')} />
      <ListCard>
        {pairedSensors.map(sensor => (
          <Fragment key={sensor.id}>
            <PairedSensorRow
              sensor={sensor}
              access={access}
              trailing={
                <SensorAction
                  label={t('forgetSensor')}
                  methodPath="sensors.forgetSensor"
                  sensor={sensor}
                />
              }
            />
            {sensor.wheel && <WheelRow sensor={sensor} />}
          </Fragment>
        ))}
      </ListCard>
    </>
  );
}

function NearbySensors({ nearbySensors }) {
  const { t } = useTranslation('sensors');
  const { colors } = useTheme();
  return (
    <>
      <SectionLabel title={t('nearby')} />
      <ListCard>
        {nearbySensors.map(sensor => (
          <SensorRow
            key={sensor.id}
            sensor={sensor}
            trailing={
              <SensorAction
                label={t('pairSensor')}
                methodPath="sensors.pairSensor"
                sensor={sensor}
              />
            }
          />
        ))}
        <ListRow
          leading={<ActivityIndicator aria-hidden size="large" color={colors.accentText} />}
          title={t('scanning')}
          caption={t('scanHint')}
        />
      </ListCard>
    </>
  );
}

function BluetoothAccessError({ access }) {
  const { t } = useTranslation('sensors');
  const runCommand = useSensorCommand();
  return (
    <EmptyState icon="bluetooth-off" title={t(`${access}.title`)} message={t(`${access}.message`)}>
      {access !== 'unsupported' && (
        <>
          <Button
            label={t('record:openSettings')}
            onPress={() => runCommand('sensors.openSettings')}
          />
          <Button
            variant="tonal"
            label={t('actions.retry')}
            onPress={() => runCommand('sensors.startScan')}
          />
        </>
      )}
    </EmptyState>
  );
}

export function SensorsScreen() {
  const { t } = useTranslation('sensors');
  const runCommand = useSensorCommand();
  useFocusEffect(
    useCallback(() => {
      runCommand('sensors.startScan');
      return () => runCommand('sensors.stopScan');
    }, [runCommand]),
  );
  return (
    <Screen header={<NavigationBar title={t('title')} />}>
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
