import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, SaturationSlider } from 'reanimated-color-picker';
import styled, { useTheme } from 'styled-components/native';

import { DEFAULT_LIGHT_COLOR } from '../../utils/simulation/farm/habitat';
import { SelectionRing } from '../ui/SelectionRing';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface LightColorPickerProps {
  /** #RRGGBB */
  color: string;
  /** Whether the hue and saturation sliders are shown. */
  isOpen: boolean;
  onToggle: () => void;
  onChange: (color: string) => void;
}

const PRESETS = [
  { name: 'Warm white', color: DEFAULT_LIGHT_COLOR },
  { name: 'Amber', color: '#FFC46E' },
  { name: 'Red', color: '#FF7A66' },
  { name: 'Green', color: '#A6FF9E' },
  { name: 'Blue', color: '#7DB4FF' },
  { name: 'Violet', color: '#C79BFF' },
];
const SPECTRUM = ['#FF6B6B', '#FFD166', '#7BE495', '#5AB8FF', '#C78BFF'] as const;
const SWATCH_SIZE = 34;

export function LightColorPicker({ color, isOpen, onToggle, onChange }: LightColorPickerProps): ReactElement {
  const { sizes, spacing, radii, shadows } = useTheme();
  const selectedPreset = PRESETS.find((preset) => preset.color.toUpperCase() === color.toUpperCase());
  return (
    <>
      <Row
        role="radiogroup"
        aria-label="Light colour"
        gap="none"
        justify="space-between"
        wrap
        style={{ paddingTop: spacing.tiny }}
      >
        {PRESETS.map((preset) => (
          <Target
            key={preset.name}
            role="radio"
            aria-label={preset.name}
            aria-checked={preset === selectedPreset}
            onPress={() => onChange(preset.color)}
          >
            <Swatch style={{ backgroundColor: preset.color, boxShadow: shadows.thumb }}>
              {preset === selectedPreset && <SelectionRing $radius={SWATCH_SIZE / 2} />}
            </Swatch>
          </Target>
        ))}
        <Target aria-label="Any colour" aria-expanded={isOpen} onPress={onToggle}>
          <Swatch>
            <LinearGradient
              colors={SPECTRUM}
              start={[0.1, 0.1]}
              end={[0.9, 0.9]}
              style={[StyleSheet.absoluteFill, { borderRadius: SWATCH_SIZE / 2 }]}
            />
            {selectedPreset === undefined && <SelectionRing $radius={SWATCH_SIZE / 2} />}
          </Swatch>
        </Target>
      </Row>
      {isOpen && (
        <ColorPicker
          value={color}
          sliderThickness={sizes.control}
          thumbSize={sizes.control - spacing.small}
          boundedThumb
          style={{ gap: spacing.small }}
          onCompleteJS={({ hex }) => onChange(hex)}
        >
          <HueSlider accessibilityLabel="Hue" style={{ borderRadius: radii.button }} />
          <SaturationSlider accessibilityLabel="Saturation" style={{ borderRadius: radii.button }} />
        </ColorPicker>
      )}
    </>
  );
}

const Target = styled(Touchable)`
  width: ${({ theme }) => theme.sizes.control}px;
  height: ${({ theme }) => theme.sizes.control}px;
  align-items: center;
  justify-content: center;
`;

const Swatch = styled.View`
  width: ${SWATCH_SIZE}px;
  height: ${SWATCH_SIZE}px;
  border-radius: ${SWATCH_SIZE / 2}px;
`;
