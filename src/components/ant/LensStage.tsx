import type { ReactElement, ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import brushImage from '../../../assets/ants/lens/brush.webp';
import dishImage from '../../../assets/ants/lens/dish.webp';
import magnifierImage from '../../../assets/ants/lens/magnifier.webp';
import soilImage from '../../../assets/ants/lens/soil.webp';
import { useBrushAnimation } from '../../hooks/useBrushAnimation';
import type { WindowRect } from '../../types/layout';
import type { Rectangle } from '../../types/scene';
import { DISH, LENS_GLASS_BOUNDS, LENS_PICTURE_BOUNDS, LENS_STAGE_SIZE } from '../../utils/rendering/ant/lensGeometry';
import { COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { Button } from '../ui/Button';
import { GraphPaper } from './GraphPaper';

const BRUSH_TARGET_BOUNDS = { x: 50, y: 374, width: 100, height: 100 };
/** The area whose center the button takes: the paper that shows below the lens. */
const BUTTON_BOUNDS = { x: DISH.x - 140, y: 372, width: 380, height: 100 };
const FILL_STYLE = { width: '100%', height: '100%' } as const;
const UNTOUCHABLE_STYLE = { pointerEvents: 'none' } as const;

interface LensStageProps {
  rect: WindowRect;
  /** The size of one millimeter under the lens. */
  pointsPerMm: number;
  isInDish: boolean;
  onLift: () => void;
  /** A line that passes over the magnifier and under the ant. */
  leader: ReactNode;
  /** The ant, which fills the lens. */
  children: ReactNode;
}

/** The dish, the brush and the magnifier. The parent must cover the window. */
export function LensStage({ rect, pointsPerMm, isInDish, onLift, leader, children }: LensStageProps): ReactElement {
  const scale = rect.width / LENS_STAGE_SIZE.width;
  const lensSize = LENS_GLASS_BOUNDS.width * scale;
  const { brushStyle, antStyle, soilStyle } = useBrushAnimation(isInDish, scale);

  function getPositionStyle({ x, y, width, height }: Rectangle): ViewStyle {
    return {
      position: 'absolute',
      left: rect.x + x * scale,
      top: rect.y + y * scale,
      width: width * scale,
      height: height * scale,
    };
  }

  return (
    <>
      <View aria-hidden style={[getPositionStyle(LENS_PICTURE_BOUNDS.dish), UNTOUCHABLE_STYLE]}>
        <Image source={dishImage} style={FILL_STYLE} />
      </View>
      <View
        aria-hidden
        style={[getPositionStyle(LENS_GLASS_BOUNDS), { borderRadius: lensSize / 2, overflow: 'hidden' }]}
      >
        <GraphPaper size={lensSize} pitch={pointsPerMm} />
        <Animated.View style={[StyleSheet.absoluteFill, soilStyle]}>
          <Image source={soilImage} style={FILL_STYLE} />
        </Animated.View>
      </View>
      <Animated.View aria-hidden style={[getPositionStyle(LENS_PICTURE_BOUNDS.brush), UNTOUCHABLE_STYLE, brushStyle]}>
        <Image source={brushImage} style={FILL_STYLE} />
      </Animated.View>
      <View aria-hidden style={[getPositionStyle(LENS_PICTURE_BOUNDS.magnifier), UNTOUCHABLE_STYLE]}>
        <Image source={magnifierImage} style={FILL_STYLE} />
      </View>
      {leader}
      <Animated.View style={[getPositionStyle(LENS_GLASS_BOUNDS), antStyle]}>{children}</Animated.View>
      {!isInDish && (
        <>
          <Pressable accessible={false} tabIndex={-1} onPress={onLift} style={getPositionStyle(BRUSH_TARGET_BOUNDS)} />
          <View
            pointerEvents="box-none"
            style={[getPositionStyle(BUTTON_BOUNDS), { alignItems: 'center', justifyContent: 'center' }]}
          >
            <Button
              label="Lift into dish"
              icon="brush"
              isCompact
              maxFontScale={COMPACT_MAX_FONT_SCALE}
              onPress={onLift}
            />
          </View>
        </>
      )}
    </>
  );
}
