import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { useColonyValue } from '../../hooks/useColonyValue';
import type { Colony } from '../../types/colony';
import type { IslandWeather, WeatherCondition } from '../../types/island';
import { formatQuantity } from '../../utils/format/formatCount';
import { getIslandWeather } from '../../utils/simulation/island/weather';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { ScaleBar } from './ScaleBar';

/** Fair weather needs no name beside its icon. */
const CONDITIONS: Record<WeatherCondition, { icon: IconName; name?: string }> = {
  clear: { icon: 'weather-sunny' },
  cloudy: { icon: 'weather-partly-cloudy' },
  rain: { icon: 'weather-rainy', name: 'Rain' },
  storm: { icon: 'weather-lightning-rainy', name: 'Storm' },
  snow: { icon: 'weather-snowy', name: 'Snow' },
  drought: { icon: 'weather-sunny-alert', name: 'Drought' },
};

interface IslandStatus {
  condition: WeatherCondition;
  temperatureC: number;
  nestCount: number;
  rivalCount: number;
  isBurning: boolean;
}

/** The previous spell's rain or snow keeps its name for as long as it is still falling on the map. */
function getVisibleCondition({ condition, storm, rain, snowfall }: IslandWeather): WeatherCondition {
  if (storm > 0.5) return 'storm';
  if (snowfall > 0.25) return 'snow';
  return rain > 0.25 && condition !== 'storm' ? 'rain' : condition;
}

function getIslandStatus(colony: Colony): IslandStatus {
  const weather = getIslandWeather(colony);
  const nests = colony.island?.nests ?? [];
  const rivalCount = nests.filter((nest) => nest.kind === 'rival').length;
  const isBurning = (colony.island?.burningCells.length ?? 0) > 0;
  return {
    condition: getVisibleCondition(weather),
    temperatureC: Math.round(weather.temperatureC),
    nestCount: nests.length - rivalCount,
    rivalCount,
    isBurning,
  };
}

/** The status chips and the scale bar, in the top and bottom left corners of the parent. */
export function IslandOverlay(): ReactElement {
  const { condition, temperatureC, nestCount, rivalCount, isBurning } = useColonyValue(getIslandStatus);
  const { icon, name } = CONDITIONS[condition];
  const temperature = `${String(temperatureC).replace('-', '−')} °C`;
  return (
    <>
      <Row gap="small" wrap pointerEvents="none">
        <Chip isFloating icon={icon} label={name ? `${name}, ${temperature}` : temperature} />
        <Chip isFloating icon="circle" iconColor="accent" label={formatQuantity(nestCount, 'nest')} />
        <Chip isFloating icon="rhombus" iconColor="danger" label={formatQuantity(rivalCount, 'rival')} />
        {isBurning && <Chip isFloating icon="fire" iconColor="danger" label="Fire" />}
      </Row>
      <BottomLeft pointerEvents="none">
        <ScaleBar />
      </BottomLeft>
    </>
  );
}

const BottomLeft = styled.View`
  position: absolute;
  left: 0;
  bottom: 0;
`;
