import { useEffect, useRef, useState } from 'react';

import type { CsvDocument, ExportedFile, ExportState } from '../types/export';
import { runExport, shareExportedFile } from '../utils/export/runExport';
import { useLayout } from './useLayout';
import { useServices } from './useServices';

export interface FileExport {
  state: ExportState;
  isBusy: boolean;
  /** Ignored while an export is in progress. */
  startExport(colonyName: string, documents: CsvDocument[]): void;
  shareAgain(file: ExportedFile): void;
  cancelExport(): void;
}

/** The iPad's share popover points at the footer, where the export button is. */
const ANCHOR_HEIGHT_PT = 64;

/** Unmounting cancels the export, so that no share sheet opens over another screen. */
export function useFileExport(): FileExport {
  const services = useServices();
  const { contentRect } = useLayout();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const activeController = useRef<AbortController | null>(null);
  const anchor = { ...contentRect, y: contentRect.y + contentRect.height - ANCHOR_HEIGHT_PT, height: ANCHOR_HEIGHT_PT };

  useEffect(() => () => activeController.current?.abort(), []);

  async function runExclusively(task: (signal: AbortSignal) => Promise<ExportState>): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    setState(await task(activeController.current.signal));
    activeController.current = null;
  }

  return {
    state,
    isBusy: state.status === 'writing' || state.status === 'sharing',
    startExport: (colonyName, documents) =>
      runExclusively((signal) =>
        runExport(services, { colonyName, documents, anchor, signal, onStateChange: setState }),
      ),
    shareAgain: (file) => runExclusively(() => shareExportedFile(services.shareSheet, file, anchor)),
    cancelExport: () => activeController.current?.abort(),
  };
}
