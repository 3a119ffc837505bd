import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useColonyList } from '../../hooks/useColonyList';
import { useThumbnailRefresh } from '../../hooks/useThumbnailRefresh';
import type { ScreenProps } from '../../types/navigation';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { getSaveStoreErrorCode } from '../../utils/storage/saveStoreError';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { LoadingState } from '../ui/LoadingState';
import { Row } from '../ui/Stack';
import { StateMessage } from '../ui/StateMessage';
import { ColonyGrid } from './ColonyGrid';
import { EmptyColonyList } from './EmptyColonyList';

export function ColonyListScreen({ navigation }: ScreenProps<'ColonyList'>): ReactElement {
  const { listState, reloadList } = useColonyList();
  const entries = listState.status === 'loaded' ? listState.entries : [];
  const staleColonyIds = entries
    .filter((entry) => entry.status === 'ok' && entry.isThumbnailStale)
    .map((entry) => entry.id);
  useThumbnailRefresh(useIsFocused() ? staleColonyIds : [], reloadList);

  return (
    <Screen
      title="Colonies"
      isScrollable={entries.length === 0}
      headerActions={
        <Row gap="small">
          <IconButton
            icon="book-open-page-variant-outline"
            label="Field guide"
            onPress={() => navigation.navigate('FieldGuide')}
          />
          <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </Row>
      }
      primaryAction={
        listState.status === 'loaded' && (
          <Button label="New colony" icon="plus" onPress={() => navigation.navigate('NewColony')} />
        )
      }
    >
      {listState.status === 'loading' && <LoadingState message="Finding your colonies…" />}
      {listState.status === 'failed' && <ListFailure error={listState.error} onRetry={reloadList} />}
      {listState.status === 'loaded' && entries.length === 0 && <EmptyColonyList />}
      {entries.length > 0 && <ColonyGrid entries={entries} reloadList={reloadList} />}
    </Screen>
  );
}

function ListFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  if (getSaveStoreErrorCode(error) === 'newerDatabase') {
    return <StateMessage icon="update" title="Queenright needs updating" message={describeSaveError(error)} />;
  }
  return (
    <StateMessage
      icon="database-alert-outline"
      title="Your colonies couldn't be read"
      message={describeSaveError(error)}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </StateMessage>
  );
}
