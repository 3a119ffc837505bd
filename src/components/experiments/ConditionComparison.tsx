import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ExperimentDesign } from '../../types/experiment';
import { GROUP_STYLES, GROUPS } from '../../utils/experiments/experimentGroups';
import { formatCondition } from '../../utils/experiments/experimentText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

interface ConditionComparisonProps {
  design: ExperimentDesign;
}

/** The control and the treatment side by side, in the colours that the result's chart uses. */
export function ConditionComparison({ design }: ConditionComparisonProps): ReactElement {
  return (
    <Row gap="small" align="stretch" wrap>
      {GROUPS.map((group) => (
        <GroupCard key={group} variant="inset" gap="tiny" accessible>
          <AppText variant="overline" color={GROUP_STYLES[group].color}>
            {GROUP_STYLES[group].name}
          </AppText>
          <AppText variant="title">{formatCondition(design[group])}</AppText>
        </GroupCard>
      ))}
    </Row>
  );
}

const GroupCard = styled(Card)`
  flex-grow: 1;
  min-width: 120px;
`;
