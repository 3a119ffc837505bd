import type { ReactElement } from 'react';

import { useColonyValue } from '../../hooks/useColonyValue';
import { DRY_LIMIT_PCT, HOT_LIMIT_C, WET_LIMIT_PCT } from '../../utils/simulation/farm/habitat';
import { Row } from '../ui/Stack';
import { Reading } from './Reading';

const MOISTURE_SCALE = { min: 0, max: 100 };
const TEMPERATURE_SCALE = { min: 10, max: 36 };

export function HabitatReadings(): ReactElement {
  const { moisturePct, temperatureC } = useColonyValue(({ farm: { habitat } }) => ({
    moisturePct: Math.round(habitat.moisturePct),
    temperatureC: Math.round(habitat.temperatureC * 10) / 10,
  }));
  return (
    <Row gap="small" align="stretch" wrap>
      <Reading
        label="Moisture"
        icon="water"
        iconColor="info"
        valueText={`${moisturePct}%`}
        value={moisturePct}
        scale={MOISTURE_SCALE}
        safeRange={{ min: DRY_LIMIT_PCT, max: WET_LIMIT_PCT }}
      />
      <Reading
        label="Temperature"
        icon="thermometer"
        iconColor="accent"
        valueText={`${temperatureC.toFixed(1)} °C`}
        value={temperatureC}
        scale={TEMPERATURE_SCALE}
        safeRange={{ min: TEMPERATURE_SCALE.min, max: HOT_LIMIT_C }}
      />
    </Row>
  );
}
