import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';
import { BANK_CARD_SHORT_EDGE_MM, POINTS_PER_MM_RANGE } from '../../utils/fieldGuide/trueSize';
import { clamp } from '../../utils/math';
import { updateSettings } from '../../utils/settings/settingsStore';
import { Dialog } from '../layout/Dialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';

const MIN_EDGE_PT = Math.round(POINTS_PER_MM_RANGE.min * BANK_CARD_SHORT_EDGE_MM);
const MAX_EDGE_PT = Math.round(POINTS_PER_MM_RANGE.max * BANK_CARD_SHORT_EDGE_MM);
const LANDSCAPE_OUTLINE_HEIGHT = 72;

interface CalibrationDialogProps {
  initialPointsPerMm: number;
  onClose: () => void;
}

/** Measures the screen's density: the player matches an outline to the short edge of a bank card. */
export function CalibrationDialog({ initialPointsPerMm, onClose }: CalibrationDialogProps): ReactElement {
  const { contentRect } = useLayout();
  const [edgePt, setEdgePt] = useState(Math.round(initialPointsPerMm * BANK_CARD_SHORT_EDGE_MM));
  // The edge is too long for a phone's short side, so it lies along the long one.
  const isVertical = contentRect.height >= contentRect.width;

  function adjustEdge(changePt: number): void {
    setEdgePt(clamp(edgePt + changePt, MIN_EDGE_PT, MAX_EDGE_PT));
  }

  function saveCalibration(): void {
    updateSettings({ pointsPerMm: edgePt / BANK_CARD_SHORT_EDGE_MM });
    onClose();
  }

  const controls = (
    <>
      <Row gap="none">
        <IconButton icon="minus" label="Smaller" variant="plain" onPress={() => adjustEdge(-1)} />
        <Column fill>
          <Slider
            label="Outline size"
            valueText={`${edgePt} points`}
            value={edgePt}
            min={MIN_EDGE_PT}
            max={MAX_EDGE_PT}
            step={1}
            onChange={setEdgePt}
          />
        </Column>
        <IconButton icon="plus" label="Larger" variant="plain" onPress={() => adjustEdge(1)} />
      </Row>
      <Button label="It matches" onPress={saveCalibration} />
    </>
  );

  return (
    <Dialog title="Set true size" onClose={onClose} actions={controls}>
      <AppText variant="caption" color="mutedText">
        {`Hold a bank card against the screen. Make the outline as ${isVertical ? 'tall' : 'wide'} as the card’s short edge.`}
      </AppText>
      {/* The fixed height keeps the slider still while the outline changes. */}
      <View style={isVertical && { height: MAX_EDGE_PT }}>
        <CardOutline
          aria-hidden
          style={
            isVertical ? { height: edgePt } : { width: edgePt, height: LANDSCAPE_OUTLINE_HEIGHT, alignSelf: 'center' }
          }
        >
          <Icon name={isVertical ? 'arrow-expand-vertical' : 'arrow-expand-horizontal'} size={28} color="accent" />
          <AppText variant="captionMedium" color="accent">
            {`${Math.round(BANK_CARD_SHORT_EDGE_MM)} mm`}
          </AppText>
        </CardOutline>
      </View>
    </Dialog>
  );
}

const CardOutline = styled.View`
  align-items: center;
  justify-content: center;
  border-width: 2px;
  border-radius: 18px;
  border-color: ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => theme.colors.inset};
`;
