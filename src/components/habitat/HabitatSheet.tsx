import { type ReactElement, useState } from 'react';

import { useColonyValue } from '../../hooks/useColonyValue';
import { Columns } from '../layout/Columns';
import { Sheet } from '../layout/Sheet';
import { Chip } from '../ui/Chip';
import { ClimateControls } from './ClimateControls';
import { EcologySummary } from './EcologySummary';
import { HabitatReadings } from './HabitatReadings';
import { describeHabitatWarning } from './habitatWarningText';
import { LightControls } from './LightControls';
import { PortRow } from './PortRow';

interface HabitatSheetProps {
  onClose: () => void;
  onShowPortDecision: () => void;
}

export function HabitatSheet({ onClose, onShowPortDecision }: HabitatSheetProps): ReactElement {
  const warning = useColonyValue((colony) => describeHabitatWarning(colony.farm.habitat));
  const [isColorPickerOpen, setIsColorPickerOpen] = useState(false);
  return (
    <Sheet
      title="Habitat"
      accessory={warning !== null && <Chip label={warning} icon="alert-outline" color="danger" />}
      onClose={onClose}
    >
      <Columns
        container="panel"
        first={
          <>
            <HabitatReadings />
            <ClimateControls />
          </>
        }
        second={
          <>
            <LightControls
              isPickerOpen={isColorPickerOpen}
              onTogglePicker={() => setIsColorPickerOpen(!isColorPickerOpen)}
            />
            <PortRow onShowPortDecision={onShowPortDecision} />
          </>
        }
      />
      <EcologySummary />
    </Sheet>
  );
}
