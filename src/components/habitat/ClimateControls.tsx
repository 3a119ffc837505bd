import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useColonyValue } from '../../hooks/useColonyValue';
import { HEAT_TARGET_RANGE_C } from '../../utils/simulation/farm/habitat';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Toggle } from '../ui/Toggle';

/** The Mist now button wraps onto its own line when enlarged text needs the width. */
const MISTER_ROW_MIN_WIDTH = 160;

export function ClimateControls(): ReactElement {
  const runner = useColonyRunner();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { misterAuto, heatMatOn, heatTargetC } = useColonyValue(({ farm: { habitat } }) => ({
    misterAuto: habitat.misterAuto,
    heatMatOn: habitat.heatMatOn,
    heatTargetC: habitat.heatTargetC,
  }));
  // A drag changes only the label; its end dispatches one command, and therefore logs one field note.
  const [draggedTargetC, setDraggedTargetC] = useState<number | null>(null);
  const shownTargetC = draggedTargetC ?? heatTargetC;

  function commitTarget(targetC: number): void {
    setDraggedTargetC(null);
    runner.dispatch({ type: 'setHeatMat', enabled: heatMatOn, targetC });
  }

  return (
    <Column gap="tiny">
      <Row gap="small" wrap>
        <Column style={{ flexGrow: 1, flexBasis: MISTER_ROW_MIN_WIDTH * fontScale, flexShrink: 1 }}>
          <ListRow
            icon="sprinkler-variant"
            title="Auto mister"
            trailing={
              <Toggle
                label="Auto mister"
                isOn={misterAuto}
                onChange={(enabled) => runner.dispatch({ type: 'setMisterAuto', enabled })}
              />
            }
          />
        </Column>
        <Button label="Mist now" variant="secondary" isCompact onPress={() => runner.dispatch({ type: 'mistFarm' })} />
      </Row>
      <Column gap="none">
        <ListRow
          icon="heating-coil"
          title={heatMatOn ? `Heat mat · ${shownTargetC} °C` : 'Heat mat · off'}
          trailing={
            <Toggle
              label="Heat mat"
              isOn={heatMatOn}
              onChange={(enabled) => runner.dispatch({ type: 'setHeatMat', enabled, targetC: heatTargetC })}
            />
          }
        />
        <Slider
          label="Heat mat temperature"
          valueText={`${shownTargetC} °C`}
          value={heatTargetC}
          {...HEAT_TARGET_RANGE_C}
          step={1}
          trackColors={[colors.info, colors.accent]}
          isDisabled={!heatMatOn}
          onChange={setDraggedTargetC}
          onCommit={commitTarget}
        />
      </Column>
    </Column>
  );
}
