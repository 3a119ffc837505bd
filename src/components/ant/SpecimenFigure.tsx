import { Canvas, Picture, type SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useRecordedPicture } from '../../hooks/useRecordedPicture';
import type { AntPartName } from '../../types/antModel';
import { drawPartHighlight, drawSpecimen, findTappedPartName, type Specimen } from '../../utils/rendering/ant/specimen';
import type { DrawingScope } from '../../utils/rendering/common/drawingScope';

interface SpecimenFigureProps {
  /** Must be memoized: the ant is recorded again when it changes. */
  specimen: Specimen;
  /** The accessible name. */
  label: string;
  selectedPartName: AntPartName | null;
  /** Receives null for a tap beside the ant. */
  onSelectPart: (partName: AntPartName | null) => void;
}

/** A magnified ant whose parts can be tapped. */
export function SpecimenFigure({ specimen, label, selectedPartName, onSelectPart }: SpecimenFigureProps): ReactElement {
  const antPicture = useRecordedPicture(
    useCallback(
      (scope: DrawingScope, canvas: SkCanvas) => drawSpecimen(scope, canvas, specimen, PixelRatio.get()),
      [specimen],
    ),
  );
  const highlightPicture = useRecordedPicture(
    useCallback(
      (scope: DrawingScope, canvas: SkCanvas) => {
        if (selectedPartName !== null) drawPartHighlight(scope, canvas, specimen, selectedPartName, PixelRatio.get());
      },
      [specimen, selectedPartName],
    ),
  );
  const tapGesture = Gesture.Tap()
    .withTestId('specimen-tap')
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) onSelectPart(findTappedPartName(specimen, [x, y]));
    });
  const size = { width: specimen.sizePt, height: specimen.sizePt };

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} style={size}>
        <Canvas colorSpace="srgb" style={size}>
          <Picture picture={antPicture} />
          <Picture picture={highlightPicture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
