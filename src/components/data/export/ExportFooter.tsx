import type { ReactElement } from 'react';

import { useColonyRunner } from '../../../hooks/useColonyRunner';
import { useFileExport } from '../../../hooks/useFileExport';
import { useRecordReader } from '../../../hooks/useRecordQuery';
import type { RangePreset } from '../../../types/chart';
import type { ExportTableId } from '../../../types/export';
import type { RecordScope } from '../../../types/records';
import { createExportContext, EXPORT_TABLES } from '../../../utils/export/exportTables';
import { formatQuantity } from '../../../utils/format/formatCount';
import { Button } from '../../ui/Button';
import { ExportStatus } from './ExportStatus';

interface ExportFooterProps {
  scope: RecordScope;
  preset: RangePreset;
  tableIds: ExportTableId[];
}

export function ExportFooter({ scope, preset, tableIds }: ExportFooterProps): ReactElement {
  const { colony } = useColonyRunner();
  const reader = useRecordReader();
  const fileExport = useFileExport();

  function exportTables(): void {
    const context = createExportContext(reader, colony, scope, preset);
    const documents = tableIds.map((tableId) => EXPORT_TABLES[tableId].createDocument(context));
    fileExport.startExport(colony.name, documents);
  }

  return (
    <>
      <ExportStatus fileExport={fileExport} />
      <Button
        label={tableIds.length === 0 ? 'Choose a table' : `Export ${formatQuantity(tableIds.length, 'table')}`}
        icon="export-variant"
        isDisabled={tableIds.length === 0}
        isBusy={fileExport.isBusy}
        onPress={exportTables}
      />
    </>
  );
}
