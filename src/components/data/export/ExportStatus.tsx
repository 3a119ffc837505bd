import type { ReactElement } from 'react';

import type { FileExport } from '../../../hooks/useFileExport';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';

interface ExportStatusProps {
  fileExport: FileExport;
}

/** The progress or the outcome of an export; nothing while it is idle. */
export function ExportStatus({ fileExport }: ExportStatusProps): ReactElement | null {
  const { state, shareAgain, cancelExport } = fileExport;
  switch (state.status) {
    case 'idle':
    case 'sharing':
      return null;
    case 'writing':
      return (
        <Row>
          <Column gap="small" fill>
            <AppText variant="caption" color="mutedText" isTabular>
              Writing files… {Math.round(state.progress * 100)}%
            </AppText>
            <ProgressBar label="Export progress" progress={state.progress} />
          </Column>
          <Button label="Cancel" variant="plain" isCompact onPress={cancelExport} />
        </Row>
      );
    case 'writeFailed':
      return <Notice tone="danger" message="Export failed: not enough space" />;
    case 'readFailed':
      return <Notice tone="danger" message="Export failed: the records couldn’t be read. Please try again." />;
    case 'shared':
    case 'sharingUnavailable': {
      const isShared = state.status === 'shared';
      const { file } = state;
      return (
        <Notice
          tone={isShared ? 'success' : 'warning'}
          message={isShared ? 'Your file is ready.' : `Sharing isn’t available. Your file is at ${file.uri}`}
          action={<Button label="Share again" variant="plain" isCompact onPress={() => shareAgain(file)} />}
        />
      );
    }
  }
}
