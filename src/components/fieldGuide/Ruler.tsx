import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '../ui/AppText';

const MM_PER_CM = 10;

interface RulerProps {
  lengthCm: number;
  pointsPerMm: number;
}

function getTickHeight(mm: number): number {
  if (mm % MM_PER_CM === 0) return 14;
  return mm % 5 === 0 ? 10 : 6;
}

export function Ruler({ lengthCm, pointsPerMm }: RulerProps): ReactElement {
  const lengthMm = lengthCm * MM_PER_CM;
  const ticksMm = Array.from({ length: lengthMm + 1 }, (_, mm) => mm);
  return (
    <Frame
      accessible
      role="img"
      aria-label={`A ruler, ${lengthCm} centimetres long`}
      style={{ width: lengthMm * pointsPerMm }}
    >
      {ticksMm.map((mm) => (
        <Tick key={mm} style={{ left: mm * pointsPerMm, height: getTickHeight(mm) }} />
      ))}
      {ticksMm
        .filter((mm) => mm % MM_PER_CM === 0)
        .map((mm) => (
          <TickLabel
            key={mm}
            variant="micro"
            align="center"
            allowFontScaling={false}
            style={{ left: mm * pointsPerMm }}
          >
            {mm === lengthMm ? `${lengthCm} cm` : mm / MM_PER_CM}
          </TickLabel>
        ))}
    </Frame>
  );
}

const Frame = styled.View`
  height: 32px;
`;

const Tick = styled.View`
  position: absolute;
  width: 1px;
  background-color: ${({ theme }) => theme.colors.text};
`;

const TickLabel = styled(AppText)`
  position: absolute;
  top: 16px;
  width: 40px;
  margin-left: -20px;
`;
