import { useCallback } from 'react';

import type { RangePreset } from '../types/chart';
import type { ExportTableId } from '../types/export';
import type { RecordScope } from '../types/records';
import { createExportContext, EXPORT_TABLE_IDS, EXPORT_TABLES } from '../utils/export/exportTables';
import { type LoadRecords, type RecordQuery, useRecordQuery } from './useRecordQuery';

type RowCounts = Partial<Record<ExportTableId, number>>;

export function useExportRowCounts(scope: RecordScope, preset: RangePreset): RecordQuery<RowCounts> {
  const loadRowCounts = useCallback<LoadRecords<RowCounts>>(
    async (reader, colony) => {
      const context = createExportContext(reader, colony, scope, preset);
      const counts: RowCounts = {};
      for (const tableId of EXPORT_TABLE_IDS) counts[tableId] = await EXPORT_TABLES[tableId].countRows(context);
      return counts;
    },
    [scope, preset],
  );
  return useRecordQuery(loadRowCounts);
}
