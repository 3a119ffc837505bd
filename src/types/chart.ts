import type { DayRange } from './recordStore';
import type { Season } from './simulation';
import type { TextColor } from './theme';

export type RangePreset = 'month' | 'season' | 'year' | 'all';

export interface ChartAxis {
  /** The quantity and its unit, for example "Temperature (°C)". */
  title: string;
  /** Appended to each value in the legend, for example " °C". */
  unitSuffix: string;
  /** The axis reaches at least this value. */
  minimumExtent?: number;
}

export interface ChartSeries {
  label: string;
  color: TextColor;
  /** Each area is stacked on the areas before it. */
  shape: 'area' | 'line' | 'dashedLine';
  /** One value per day of the chart. */
  values: number[];
  /** A shaded band around a line, with one value per day. */
  band?: { minimums: number[]; maximums: number[] };
  isOnSecondaryAxis?: boolean;
}

export interface ChartMarker {
  day: number;
  text: string;
}

/** The content of a chart, independent of its size. Values are never negative. */
export interface ChartData {
  title: string;
  /** 'calendar' counts days from the release and labels them as dates; 'elapsed' labels them as numbers. */
  timeAxis: 'calendar' | 'elapsed';
  /** Ascending, with at least one element. */
  days: number[];
  series: ChartSeries[];
  axis: ChartAxis;
  secondaryAxis?: ChartAxis;
  markers?: ChartMarker[];
  /** Returns the large figure for days[index]. */
  getHeadline?(index: number): string;
}

export interface AxisTick {
  /** From 0 at the start of the axis to 1 at its end. */
  ratio: number;
  label: string;
}

export interface SeasonBand extends DayRange {
  season: Season;
}

/** ChartData with its areas stacked and its values scaled from 0 to 1, so that both axes share one plot. */
export interface ChartGeometry {
  dayRange: DayRange;
  dayTicks: AxisTick[];
  valueTicks: AxisTick[];
  /** At the same ratios as valueTicks; null without a series on the secondary axis. */
  secondaryTicks: AxisTick[] | null;
  seasonBands: SeasonBand[];
  /** One row per day: "day", and for series n "value{n}", "lower{n}" and "upper{n}", the edges of its fill. */
  rows: Record<string, number>[];
}
