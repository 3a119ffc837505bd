import type { ReactElement } from 'react';

import type { Colony } from '../../types/colony';
import type { ExperimentDesign, ExperimentFactor, ExperimentResult } from '../../types/experiment';
import {
  countSimulatedDays,
  DURATIONS_DAYS,
  getColonyConditions,
  REPLICATE_COUNTS,
  suggestTreatment,
} from '../../utils/experiments/experimentDesign';
import { formatEstimatedTime, hasNoChange } from '../../utils/experiments/experimentText';
import { formatQuantity } from '../../utils/format/formatCount';
import { Columns } from '../layout/Columns';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SegmentedControl, type Segment } from '../ui/SegmentedControl';
import { ConditionComparison } from './ConditionComparison';
import { FACTOR_ICONS } from './factorIcons';
import { SavedResultList } from './SavedResultList';
import { TreatmentControls } from './TreatmentControls';

interface ExperimentSetupViewProps {
  colony: Colony;
  design: ExperimentDesign;
  msPerDay: number | null;
  savedResults: ExperimentResult[];
  onChangeDesign: (design: ExperimentDesign) => void;
  onStart: () => void;
  onOpenResult: (result: ExperimentResult) => void;
  onBack: () => void;
}

const FACTOR_SEGMENTS: Segment<ExperimentFactor>[] = [
  { value: 'heat', label: 'Heat', icon: FACTOR_ICONS.heat },
  { value: 'mister', label: 'Mister', icon: FACTOR_ICONS.mister },
  { value: 'feeder', label: 'Feeder', icon: FACTOR_ICONS.feeder },
];
const DURATION_SEGMENTS = DURATIONS_DAYS.map((days) => ({ value: days, label: `${days} days` }));
const REPLICATE_SEGMENTS = REPLICATE_COUNTS.map((count) => ({
  value: count,
  label: String(count),
  accessibilityLabel: formatQuantity(count, 'replicate'),
}));

export function ExperimentSetupView({
  colony,
  design,
  msPerDay,
  savedResults,
  onChangeDesign,
  onStart,
  onOpenResult,
  onBack,
}: ExperimentSetupViewProps): ReactElement {
  function changeFactor(factor: ExperimentFactor): void {
    const control = getColonyConditions(colony)[factor];
    onChangeDesign({ ...design, control, treatment: suggestTreatment(control) });
  }

  const timeEstimate = (
    <AppText variant="caption" color="mutedText" align="center" aria-live="polite">
      {msPerDay === null
        ? 'Estimating the time…'
        : `Estimated time: ${formatEstimatedTime(msPerDay * countSimulatedDays(design))}`}
    </AppText>
  );
  const conditionFields = (
    <>
      <AppText color="mutedText">
        Change one thing on copies of {colony.name} and see what difference it makes. The colony itself is untouched.
      </AppText>
      <Section title="Condition to change">
        <SegmentedControl
          label="Condition to change"
          segments={FACTOR_SEGMENTS}
          value={design.control.factor}
          onChange={changeFactor}
        />
        <Card padding="medium">
          <ConditionComparison design={design} />
          <TreatmentControls
            treatment={design.treatment}
            onChange={(treatment) => onChangeDesign({ ...design, treatment })}
          />
        </Card>
        {hasNoChange(design) && <Notice message="The treatment matches the control, so both will come out the same." />}
      </Section>
    </>
  );
  const scaleFields = (
    <>
      <Section title="Duration">
        <SegmentedControl
          label="Duration"
          segments={DURATION_SEGMENTS}
          value={design.durationDays}
          onChange={(durationDays) => onChangeDesign({ ...design, durationDays })}
        />
      </Section>
      <Section title="Replicates">
        <SegmentedControl
          label="Replicates"
          segments={REPLICATE_SEGMENTS}
          value={design.replicateCount}
          onChange={(replicateCount) => onChangeDesign({ ...design, replicateCount })}
        />
        <AppText variant="caption" color="mutedText">
          Each replicate repeats the test with different luck. More of them tell a real effect from chance.
        </AppText>
      </Section>
      <SavedResultList results={savedResults} onOpen={onOpenResult} />
    </>
  );
  return (
    <Screen
      title="Experiments"
      onBack={onBack}
      footer={timeEstimate}
      primaryAction={<Button label="Run experiment" icon="flask-outline" onPress={onStart} />}
    >
      <Columns first={conditionFields} second={scaleFields} />
    </Screen>
  );
}
