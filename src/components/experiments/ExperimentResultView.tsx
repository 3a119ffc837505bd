import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useFileExport } from '../../hooks/useFileExport';
import type { Colony } from '../../types/colony';
import type { ExperimentMetric, ExperimentResult } from '../../types/experiment';
import { createExperimentChart } from '../../utils/experiments/experimentChart';
import { formatExperimentCsv } from '../../utils/experiments/experimentCsv';
import {
  describeAgreement,
  describeOutcome,
  formatExperimentScale,
  METRIC_TEXTS,
} from '../../utils/experiments/experimentText';
import { formatDate } from '../../utils/format/formatDate';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { ChartCard } from '../data/chart/ChartCard';
import { ExportStatus } from '../data/export/ExportStatus';
import { Columns } from '../layout/Columns';
import { Confirmation } from '../layout/Confirmation';
import { Dialog } from '../layout/Dialog';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ReplicateTable } from './ReplicateTable';

interface ExperimentResultViewProps {
  colony: Colony;
  result: ExperimentResult;
  /** Shown above the result, for example when it could not be saved. */
  notice: ReactNode;
  onDelete: () => Promise<void>;
  onBack: () => void;
}

const METRIC_SEGMENTS = (Object.keys(METRIC_TEXTS) as ExperimentMetric[]).map((metric) => ({
  value: metric,
  label: METRIC_TEXTS[metric].label,
}));

export function ExperimentResultView({
  colony,
  result,
  notice,
  onDelete,
  onBack,
}: ExperimentResultViewProps): ReactElement {
  const fileExport = useFileExport();
  const [metric, setMetric] = useState<ExperimentMetric>('workers');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [deleteFailureCause, setDeleteFailureCause] = useState<string | null>(null);
  const chart = useMemo(() => createExperimentChart(result, metric), [result, metric]);

  function deleteResult(): void {
    setIsConfirmingDelete(false);
    onDelete().catch((error: unknown) => setDeleteFailureCause(describeSaveError(error)));
  }

  function exportResult(): void {
    fileExport.startExport(colony.name, [{ name: 'experiment', slices: [() => formatExperimentCsv(colony, result)] }]);
  }

  const finding = (
    <>
      <Card variant="paper" gap="small">
        <AppText variant="overline" color="mutedText">
          {formatExperimentScale(result.design)} · {formatDate(result.startDay)}
        </AppText>
        <AppText variant="title" aria-live="polite">
          {describeOutcome(result, metric)}
        </AppText>
        <AppText color="mutedText">{describeAgreement(result, metric)}</AppText>
      </Card>
      <ChartCard chart={chart} />
    </>
  );
  const details = (
    <>
      <ReplicateTable result={result} metric={metric} />
      <Notice message="These are simplified simulation data, counted inside the farm. They are not measurements of real ants." />
    </>
  );
  return (
    <Screen
      title="Result"
      onBack={onBack}
      headerActions={
        <IconButton icon="trash-can-outline" label="Delete result" onPress={() => setIsConfirmingDelete(true)} />
      }
      footer={fileExport.state.status !== 'idle' && <ExportStatus fileExport={fileExport} />}
      primaryAction={
        <Button label="Export as CSV" icon="export-variant" isBusy={fileExport.isBusy} onPress={exportResult} />
      }
    >
      {notice}
      {deleteFailureCause !== null && (
        <Notice tone="danger" message={`This result couldn't be deleted. ${deleteFailureCause}`} />
      )}
      <SegmentedControl label="Measurement" segments={METRIC_SEGMENTS} value={metric} onChange={setMetric} />
      <Columns first={finding} second={details} />
      {isConfirmingDelete && (
        <Dialog title="Delete this result?" onClose={() => setIsConfirmingDelete(false)}>
          <Confirmation
            message="It can't be brought back. The colony is not affected."
            confirmLabel="Delete"
            cancelLabel="Keep it"
            onConfirm={deleteResult}
            onCancel={() => setIsConfirmingDelete(false)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
