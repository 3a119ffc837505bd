import type { ReactElement } from 'react';

import type { ExperimentCondition, ExperimentFactor } from '../../types/experiment';
import { HEAT_TARGET_RANGE_C } from '../../utils/simulation/farm/habitat';
import { AppText } from '../ui/AppText';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Toggle } from '../ui/Toggle';

interface TreatmentControlsProps {
  treatment: ExperimentCondition;
  onChange: (treatment: ExperimentCondition) => void;
}

const TOGGLE_LABELS: Record<ExperimentFactor, string> = {
  heat: 'Heat mat in the treatment',
  mister: 'Auto mister in the treatment',
  feeder: 'Auto-feeder in the treatment',
};

export function TreatmentControls({ treatment, onChange }: TreatmentControlsProps): ReactElement {
  const toggleLabel = TOGGLE_LABELS[treatment.factor];
  return (
    <Column gap="none" style={{ paddingHorizontal: 4 }}>
      <Row>
        <Column fill>
          <AppText variant="bodyMedium">{toggleLabel}</AppText>
        </Column>
        <Toggle
          label={toggleLabel}
          isOn={treatment.enabled}
          onChange={(enabled) => onChange({ ...treatment, enabled })}
        />
      </Row>
      {treatment.factor === 'heat' && (
        <Row gap="small">
          <AppText variant="caption" color="mutedText" aria-hidden>
            {HEAT_TARGET_RANGE_C.min} °C
          </AppText>
          <Column fill>
            <Slider
              label="Treatment temperature"
              valueText={`${treatment.targetC} °C`}
              value={treatment.targetC}
              min={HEAT_TARGET_RANGE_C.min}
              max={HEAT_TARGET_RANGE_C.max}
              step={1}
              isDisabled={!treatment.enabled}
              onChange={(targetC) => onChange({ ...treatment, targetC })}
            />
          </Column>
          <AppText variant="caption" color="mutedText" aria-hidden>
            {HEAT_TARGET_RANGE_C.max} °C
          </AppText>
        </Row>
      )}
    </Column>
  );
}
