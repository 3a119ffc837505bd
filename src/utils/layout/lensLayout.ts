import type { Layout, WindowRect } from '../../types/layout';
import { LENS_STAGE_SIZE } from '../rendering/ant/lensGeometry';
import { insetRect } from './rect';

const HEADER_HEIGHT = 56;
const PANEL_HEIGHT = 252;
const PANEL_MAX_WIDTH = 440;
/** The largest fraction of the screen that the panel takes from the stage. */
const PANEL_MAX_RATIO = 0.5;
const MAX_STAGE_SCALE = 1.6;

export interface LensLayout {
  headerRect: WindowRect;
  /** The lens, the dish and the brush, with the aspect ratio of LENS_STAGE_SIZE. */
  stageRect: WindowRect;
  /** The part's label and the ant's facts. */
  panelRect: WindowRect;
  isPanelBelowStage: boolean;
}

function fitStage(area: WindowRect): WindowRect {
  const scale = Math.min(area.width / LENS_STAGE_SIZE.width, area.height / LENS_STAGE_SIZE.height, MAX_STAGE_SCALE);
  const width = LENS_STAGE_SIZE.width * scale;
  const height = LENS_STAGE_SIZE.height * scale;
  return { x: area.x + (area.width - width) / 2, y: area.y + (area.height - height) / 2, width, height };
}

function limitPanelWidth(area: WindowRect): WindowRect {
  const margin = Math.max(0, area.width - PANEL_MAX_WIDTH) / 2;
  return insetRect(area, { left: margin, right: margin });
}

function getSeparateLayout(stageArea: WindowRect, controlsArea: WindowRect): LensLayout {
  return {
    headerRect: { ...controlsArea, height: HEADER_HEIGHT },
    stageRect: fitStage(stageArea),
    panelRect: limitPanelWidth(insetRect(controlsArea, { top: HEADER_HEIGHT })),
    isPanelBelowStage: false,
  };
}

export function computeLensLayout({ contentRect, asideRect }: Layout, fontScale: number): LensLayout {
  if (asideRect !== null) return getSeparateLayout(asideRect, contentRect);
  if (contentRect.width > contentRect.height) {
    const panelWidth = Math.min(PANEL_MAX_WIDTH, contentRect.width * PANEL_MAX_RATIO);
    return getSeparateLayout(
      insetRect(contentRect, { right: panelWidth }),
      insetRect(contentRect, { left: contentRect.width - panelWidth }),
    );
  }
  const panelHeight = Math.min(PANEL_HEIGHT * fontScale, contentRect.height * PANEL_MAX_RATIO);
  return {
    headerRect: { ...contentRect, height: HEADER_HEIGHT },
    stageRect: fitStage(insetRect(contentRect, { top: HEADER_HEIGHT, bottom: panelHeight })),
    panelRect: limitPanelWidth(insetRect(contentRect, { top: contentRect.height - panelHeight })),
    isPanelBelowStage: true,
  };
}
