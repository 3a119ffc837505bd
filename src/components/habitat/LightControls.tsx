import { type ReactElement, useState } from 'react';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useColonyValue } from '../../hooks/useColonyValue';
import type { LightMode } from '../../types/command';
import { BRIGHTNESS_RANGE } from '../../utils/simulation/farm/habitat';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { LightColorPicker } from './LightColorPicker';

interface LightControlsProps {
  isPickerOpen: boolean;
  onTogglePicker: () => void;
}

const LIGHT_MODES: Segment<LightMode>[] = [
  { value: 'bright', label: 'Bright' },
  { value: 'soft', label: 'Soft' },
  { value: 'off', label: 'Off' },
];

export function LightControls({ isPickerOpen, onTogglePicker }: LightControlsProps): ReactElement {
  const runner = useColonyRunner();
  const light = useColonyValue(({ farm: { habitat } }) => ({
    mode: habitat.lightMode,
    color: habitat.lightColor,
    brightness: habitat.brightness,
  }));
  const [draggedBrightness, setDraggedBrightness] = useState<number | null>(null);
  const brightnessText = `${(draggedBrightness ?? light.brightness).toFixed(1)}×`;

  function updateLight(changes: Partial<typeof light>): void {
    runner.dispatch({ type: 'setLight', ...light, ...changes });
  }

  function commitBrightness(brightness: number): void {
    setDraggedBrightness(null);
    updateLight({ brightness });
  }

  return (
    <Column gap="tiny">
      <SegmentedControl
        label="Light"
        segments={LIGHT_MODES}
        value={light.mode}
        onChange={(mode) => updateLight({ mode })}
      />
      {light.mode === 'off' ? (
        <AppText variant="caption" color="mutedText" align="center">
          A dim red light stays on, so that you can still watch.
        </AppText>
      ) : (
        <>
          <LightColorPicker
            color={light.color}
            isOpen={isPickerOpen}
            onToggle={onTogglePicker}
            onChange={(color) => updateLight({ color })}
          />
          <Row gap="small">
            <Icon name="brightness-6" color="mutedText" />
            <Column fill>
              <Slider
                label="Brightness"
                valueText={brightnessText}
                value={light.brightness}
                {...BRIGHTNESS_RANGE}
                step={0.1}
                onChange={setDraggedBrightness}
                onCommit={commitBrightness}
              />
            </Column>
            <AppText variant="caption" color="mutedText" isTabular>
              {brightnessText}
            </AppText>
          </Row>
        </>
      )}
    </Column>
  );
}
