import type { Theme } from '../../types/theme';
import { SHARED_TOKENS } from './sharedTokens';

export const GLASS_THEME: Theme = {
  ...SHARED_TOKENS,
  isDark: true,
  colors: {
    background: '#14100C',
    inset: 'rgba(255,240,215,0.07)',
    border: 'rgba(255,240,215,0.14)',
    highlight: 'rgba(255,240,215,0.26)',
    track: 'rgba(255,240,215,0.18)',
    thumb: '#FFFFFF',
    scrim: 'rgba(8,5,3,0.68)',
    paper: '#F4EBDA',
    onPaper: '#2B2118',
    text: '#F4EBDA',
    mutedText: '#C4B7A2',
    accent: '#F2B45A',
    onAccent: '#241607',
    success: '#A0C37B',
    info: '#80C2DE',
    danger: '#F99F8F',
    accentSecondary: '#C8AFE2',
  },
  gradients: {
    background: ['#2C2117', '#14100C'],
    panel: ['rgba(53,43,33,0.95)', 'rgba(29,23,17,0.96)'],
    sheet: ['#382D23', '#1D1711'],
    accent: ['#F8C677', '#E9A545'],
    paper: ['#FBF4E4', '#E6D7B6'],
  },
  shadows: {
    panel: '0px 6px 18px rgba(0,0,0,0.35)',
    thumb: '0px 1px 3px rgba(0,0,0,0.4)',
    glow: '0px 0px 56px rgba(242,180,90,0.28)',
  },
  radii: { panel: 22, control: 14, button: 26, chip: 18 },
};
