import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useColonyValue } from '../../hooks/useColonyValue';
import { useLayout } from '../../hooks/useLayout';
import type { RangePreset } from '../../types/chart';
import type { ExportTableId } from '../../types/export';
import type { DataTab, ScreenProps } from '../../types/navigation';
import type { NoteCategory, RecordScope } from '../../types/records';
import type { SceneLocation } from '../../types/scene';
import { RANGE_PRESET_OPTIONS } from '../../utils/charts/rangePresets';
import { flyTo } from '../../utils/runner/colonyViewStore';
import { NOTE_CATEGORIES } from '../../utils/storage/fieldNoteTable';
import { FieldGuide } from '../fieldGuide/FieldGuide';
import { Screen } from '../layout/Screen';
import { COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChoiceChip } from '../ui/ChoiceChip';
import { IconButton } from '../ui/IconButton';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { Column, Row } from '../ui/Stack';
import { StateMessage } from '../ui/StateMessage';
import { ChartList } from './chart/ChartList';
import { ExportFooter } from './export/ExportFooter';
import { ExportForm } from './export/ExportForm';
import { FilterMenu, type FilterOption } from './FilterMenu';
import { NOTE_CATEGORY_STYLES } from './notes/noteCategories';
import { NoteList } from './notes/NoteList';
import { PopulationChart } from './PopulationChart';

const TABS: Segment<DataTab>[] = [
  { value: 'notes', label: 'Field notes' },
  { value: 'charts', label: 'Charts' },
  { value: 'guide', label: 'Field guide' },
  { value: 'export', label: 'Export' },
];

const SCOPE_OPTIONS: FilterOption<RecordScope>[] = [
  { value: 'farm', label: 'Farm' },
  { value: 'outdoor', label: 'Outdoor' },
  { value: 'all', label: 'All' },
];

const CATEGORY_OPTIONS: FilterOption<NoteCategory | undefined>[] = [
  { value: undefined, label: 'All notes', icon: 'notebook-outline' },
  ...NOTE_CATEGORIES.map((category) => ({ value: category, ...NOTE_CATEGORY_STYLES[category] })),
];

/** With enlarged text the label would leave no room for the screen's title. */
function ExperimentsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const props = { label: 'Experiments', icon: 'flask-outline', onPress } as const;
  if (fontScale > COMPACT_MAX_FONT_SCALE) return <IconButton {...props} />;
  return <Button {...props} variant="secondary" isCompact />;
}

export function DataScreen({ navigation, route }: ScreenProps<'Data'>): ReactElement {
  const { colony } = useColonyRunner();
  const isPortOpen = useColonyValue(({ portState }) => portState === 'open');
  const isOneRow = useLayout().columnCount === 2;
  const [tab, setTab] = useState(route.params?.tab ?? 'notes');
  const [scope, setScope] = useState<RecordScope>(isPortOpen ? 'all' : 'farm');
  const [preset, setPreset] = useState<RangePreset>('all');
  const [category, setCategory] = useState<NoteCategory>();
  const [tableIds, setTableIds] = useState<ExportTableId[]>(['dailyRecords', 'fieldNotes']);
  const hasChartAside = tab === 'notes' || tab === 'export';
  const isScopeAvailable = isPortOpen || scope !== 'outdoor';

  const showLocation = useCallback(
    (location: SceneLocation) => {
      flyTo(location);
      navigation.goBack();
    },
    [navigation],
  );

  function openExperiments(): void {
    navigation.navigate('Experiments', { colonyId: colony.id });
  }

  function renderTab(): ReactElement {
    if (tab === 'guide') return <FieldGuide initialSpeciesId={colony.speciesId} />;
    if (!isScopeAvailable) {
      return (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <StateMessage
            icon="island"
            title="No ants outdoors yet"
            message="Once the farm is full you can open the port. Outdoor records start on that day."
          >
            <Button label="Show the farm" variant="secondary" onPress={() => setScope('farm')} />
          </StateMessage>
        </ScrollView>
      );
    }
    switch (tab) {
      case 'notes':
        return (
          <NoteList key={`${scope} ${category}`} scope={scope} category={category} onShowLocation={showLocation} />
        );
      case 'charts':
        return <ChartList scope={scope} preset={preset} isPortOpen={isPortOpen} onOpenExperiments={openExperiments} />;
      case 'export':
        return (
          <ExportForm
            scope={scope}
            preset={preset}
            tableIds={tableIds}
            onPresetChange={setPreset}
            onTableIdsChange={setTableIds}
          />
        );
    }
  }

  return (
    <Screen
      title="Data"
      onBack={navigation.goBack}
      isScrollable={false}
      headerActions={tab === 'charts' && <ExperimentsButton onPress={openExperiments} />}
      aside={
        hasChartAside ? (
          <AsideChart>
            <PopulationChart />
          </AsideChart>
        ) : undefined
      }
      footer={
        tab === 'export' && isScopeAvailable && <ExportFooter scope={scope} preset={preset} tableIds={tableIds} />
      }
    >
      <Controls gap={isOneRow ? 'medium' : 'tiny'} $isOneRow={isOneRow}>
        <Column fill={isOneRow}>
          <SegmentedControl label="Data" segments={TABS} value={tab} onChange={setTab} isTabList />
        </Column>
        {tab !== 'guide' && (
          <Row gap="none" justify="space-between" wrap fill={isOneRow}>
            <Row gap="tiny" wrap role="radiogroup" aria-label="Scope">
              {SCOPE_OPTIONS.map(({ value, label }) => (
                <ChoiceChip key={value} label={label} isSelected={value === scope} onPress={() => setScope(value)} />
              ))}
            </Row>
            {tab === 'notes' && (
              <FilterMenu title="Category" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
            )}
            {tab === 'charts' && (
              <FilterMenu title="Range" options={RANGE_PRESET_OPTIONS} value={preset} onChange={setPreset} />
            )}
          </Row>
        )}
      </Controls>
      {renderTab()}
    </Screen>
  );
}

const AsideChart = styled.View`
  width: 100%;
  max-width: 560px;
`;

const Controls = styled(Column)<{ $isOneRow: boolean }>`
  flex-direction: ${({ $isOneRow }) => ($isOneRow ? 'row' : 'column')};
  padding: ${({ theme }) => `${theme.spacing.tiny}px ${theme.spacing.large}px`};
`;
