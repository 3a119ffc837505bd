import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { AppText } from '../ui/AppText';

interface TuningDialProps {
  stationCount: number;
  stationIndex: number;
  isLit: boolean;
}

// The dial depicts the lodge's radio, so its colors are the same in both looks.
const LIT_COLORS = ['#f6c56c', '#fff1c8', '#f0b558'] as const;
const UNLIT_COLORS = ['#b9a47c', '#dccca6', '#b09a70'] as const;
const INK_COLOR = '#4a2c10';
const NEEDLE_COLOR = '#b0301a';
const MARK_HEIGHTS = [5, 5, 11, 5, 5];
const TUNING_DURATION_MS = 320;

/** Decorative: the track's title beside it carries the same information. */
export function TuningDial({ stationCount, stationIndex, isLit }: TuningDialProps): ReactElement {
  const { radii } = useTheme();
  const needleStyle = useAnimatedStyle(() => ({
    left: withTiming(`${((stationIndex + 0.5) / stationCount) * 100}%` as const, { duration: TUNING_DURATION_MS }),
  }));
  return (
    <Face aria-hidden colors={isLit ? LIT_COLORS : UNLIT_COLORS} style={{ borderRadius: radii.control / 2 }}>
      {Array.from({ length: stationCount }, (_, index) => (
        <Station key={index}>
          <AppText variant="micro" maxFontSizeMultiplier={1} style={{ color: INK_COLOR }}>
            {index + 1}
          </AppText>
          <Marks>
            {MARK_HEIGHTS.map((height, markIndex) => (
              <Mark key={markIndex} style={{ height }} />
            ))}
          </Marks>
        </Station>
      ))}
      <Animated.View style={[NEEDLE_STYLE, needleStyle]} />
    </Face>
  );
}

const NEEDLE_STYLE = {
  position: 'absolute',
  bottom: 0,
  height: 24,
  width: 3,
  marginLeft: -1.5,
  borderTopLeftRadius: 1.5,
  borderTopRightRadius: 1.5,
  backgroundColor: NEEDLE_COLOR,
} as const;

const Face = styled(LinearGradient)`
  height: 46px;
  flex-direction: row;
  overflow: hidden;
  border: 1px solid ${INK_COLOR};
`;

const Station = styled.View`
  flex: 1;
  align-items: center;
  justify-content: space-between;
  padding: 4px 0 7px;
`;

const Marks = styled.View`
  align-self: stretch;
  flex-direction: row;
  align-items: flex-end;
  justify-content: space-around;
`;

const Mark = styled.View`
  width: 1px;
  background-color: ${INK_COLOR};
`;
