/** Every length in this file is in window points. */
export interface WindowSize {
  width: number;
  height: number;
}

export interface WindowRect extends WindowSize {
  x: number;
  y: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The hinge rectangle may have zero thickness. */
export type Posture = { kind: 'flat' } | { kind: 'tabletop' | 'book'; hinge: WindowRect };

export type LayoutKind = 'phonePortrait' | 'phoneLandscape' | 'tablet' | 'tabletop' | 'book';

export interface Layout {
  kind: LayoutKind;
  window: WindowSize;
  /** The colony scene's canvas. It extends under the system bars and never crosses the hinge. */
  sceneRect: WindowRect;
  /** The part of sceneRect that is inside the safe area. */
  safeSceneRect: WindowRect;
  /** The colony header and bottom bar. */
  controlsRect: WindowRect;
  /** The dashboard's own pane on a tablet. In a folded posture the dashboard is inside controlsRect. */
  dashboardRect: WindowRect | null;
  /** The largest extent of a sheet. */
  sheetRect: WindowRect;
  /** The body of an ordinary screen, and dialogs: inside the safe area and clear of the hinge. */
  contentRect: WindowRect;
  /** The other side of the hinge in a folded posture. */
  asideRect: WindowRect | null;
  /** The number of list columns that fit in contentRect. */
  columnCount: 1 | 2;
  /** True when contentRect is wide and low, as on a phone held sideways. */
  isShort: boolean;
}
