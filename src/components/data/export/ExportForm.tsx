import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useExportRowCounts } from '../../../hooks/useExportRowCounts';
import { useLayout } from '../../../hooks/useLayout';
import type { RangePreset } from '../../../types/chart';
import type { ExportTableId } from '../../../types/export';
import type { RecordScope } from '../../../types/records';
import { RANGE_PRESET_OPTIONS } from '../../../utils/charts/rangePresets';
import { EXPORT_TABLE_IDS } from '../../../utils/export/exportTables';
import { formatQuantity } from '../../../utils/format/formatCount';
import { AppText, COMPACT_MAX_FONT_SCALE } from '../../ui/AppText';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { ReadFailureNotice } from '../ReadFailureNotice';

interface ExportFormProps {
  scope: RecordScope;
  preset: RangePreset;
  tableIds: ExportTableId[];
  onPresetChange: (preset: RangePreset) => void;
  onTableIdsChange: (tableIds: ExportTableId[]) => void;
}

const TABLE_LABELS: Record<ExportTableId, string> = {
  dailyRecords: 'Daily records',
  fieldNotes: 'Field notes',
  weather: 'Weather',
  ants: 'Ants',
  nests: 'Nests',
};

export function ExportForm({
  scope,
  preset,
  tableIds,
  onPresetChange,
  onTableIdsChange,
}: ExportFormProps): ReactElement {
  const { spacing } = useTheme();
  const { columnCount } = useLayout();
  const rowCounts = useExportRowCounts(scope, preset);
  const isTextEnlarged = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  const isTwoColumn = columnCount === 2;

  function toggleTable(toggledId: ExportTableId): void {
    const isSelected = (tableId: ExportTableId): boolean =>
      tableId === toggledId ? !tableIds.includes(tableId) : tableIds.includes(tableId);
    onTableIdsChange(EXPORT_TABLE_IDS.filter(isSelected));
  }

  return (
    <ScrollView contentContainerStyle={{ padding: spacing.large, paddingTop: spacing.small }}>
      <Columns gap="large" $isTwoColumn={isTwoColumn}>
        <Column fill={isTwoColumn}>
          <Section title="Tables">
            <ListCard>
              {EXPORT_TABLE_IDS.map((tableId) => {
                const rowCount = rowCounts.value?.[tableId];
                const rowCountText = rowCount === undefined ? '…' : formatQuantity(rowCount, 'row');
                return (
                  <ListRow
                    key={tableId}
                    role="checkbox"
                    title={TABLE_LABELS[tableId]}
                    isChecked={tableIds.includes(tableId)}
                    onPress={() => toggleTable(tableId)}
                    subtitle={isTextEnlarged ? rowCountText : undefined}
                    trailing={
                      !isTextEnlarged && (
                        <AppText variant="caption" color="mutedText" isTabular>
                          {rowCountText}
                        </AppText>
                      )
                    }
                  />
                );
              })}
            </ListCard>
          </Section>
          {rowCounts.hasFailed && <ReadFailureNotice subject="row counts" onRetry={rowCounts.retry} />}
        </Column>
        <Column fill={isTwoColumn}>
          <Section title="Range">
            <SegmentedControl label="Range" segments={RANGE_PRESET_OPTIONS} value={preset} onChange={onPresetChange} />
            <AppText variant="caption" color="mutedText">
              Ants and nests are listed as they are today.
              {scope === 'all' && ' Each day has a farm row, an outdoor row and their total.'}
            </AppText>
          </Section>
          <Notice message="Each file is labelled as simplified simulation data. It opens in any spreadsheet." />
        </Column>
      </Columns>
    </ScrollView>
  );
}

const Columns = styled(Column)<{ $isTwoColumn: boolean }>`
  flex-direction: ${({ $isTwoColumn }) => ($isTwoColumn ? 'row' : 'column')};
`;
