import { formatCount } from '../format/formatCount';

const MAX_DECIMAL_COUNT = 4;

/** Groups thousands and keeps the recorded decimals: "1,036", "26.5", "0.0125". */
export function formatChartValue(value: number): string {
  const [wholePart, decimals] = value.toFixed(MAX_DECIMAL_COUNT).split('.');
  const significantDecimals = decimals.replace(/0+$/, '');
  return formatCount(Number(wholePart)) + (significantDecimals ? `.${significantDecimals}` : '');
}
