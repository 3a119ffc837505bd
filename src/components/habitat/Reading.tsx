import type { ReactElement } from 'react';
import { type DimensionValue, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import type { NumberRange } from '../../types/simulation';
import type { TextColor } from '../../types/theme';
import { clamp } from '../../utils/math';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';

interface ReadingProps {
  label: string;
  icon: IconName;
  iconColor: TextColor;
  valueText: string;
  value: number;
  scale: NumberRange;
  safeRange: NumberRange;
}

const MIN_WIDTH = 124;

/** A live figure above a gauge that marks its safe range. */
export function Reading({ label, icon, iconColor, valueText, value, scale, safeRange }: ReadingProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  function toTrackWidth(length: number): DimensionValue {
    return `${clamp(length / (scale.max - scale.min), 0, 1) * 100}%`;
  }

  return (
    <Card
      variant="inset"
      gap="tiny"
      accessible
      aria-label={`${label}, ${valueText}`}
      style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }}
    >
      <Row gap="tiny">
        <Icon name={icon} size={16} color={iconColor} />
        <AppText variant="caption" color="mutedText">
          {label}
        </AppText>
      </Row>
      <Figure variant="title">{valueText}</Figure>
      <Track>
        <SafeBand
          style={{ left: toTrackWidth(safeRange.min - scale.min), width: toTrackWidth(safeRange.max - safeRange.min) }}
        />
        <Needle style={{ left: toTrackWidth(value - scale.min) }} />
      </Track>
    </Card>
  );
}

const Figure = styled(AppText)`
  font-size: 26px;
  line-height: 30px;
`;

const Track = styled.View`
  height: 5px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const SafeBand = styled.View`
  position: absolute;
  height: 5px;
  border-radius: 3px;
  opacity: 0.8;
  background-color: ${({ theme }) => theme.colors.success};
`;

const Needle = styled.View`
  position: absolute;
  top: -3px;
  width: 3px;
  height: 11px;
  margin-left: -1.5px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.text};
`;
