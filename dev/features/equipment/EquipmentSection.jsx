import { PanelButton, PanelText } from '../../panel/controls.jsx';
import { seedEquipment } from './seedEquipment.js';

export function EquipmentSection({ services }) {
  return (
    <>
      <PanelButton label="Load equipment" onClick={() => seedEquipment(services)} />
      <PanelText>Load activities first. This also subscribes.</PanelText>
    </>
  );
}
