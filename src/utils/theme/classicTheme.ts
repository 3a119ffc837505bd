import type { Theme } from '../../types/theme';
import { SHARED_TOKENS } from './sharedTokens';

export const CLASSIC_THEME: Theme = {
  ...SHARED_TOKENS,
  isDark: false,
  colors: {
    background: '#F4EBDA',
    inset: 'rgba(165,125,50,0.13)',
    border: '#D9C9AC',
    highlight: '#D9C9AC',
    track: '#D2C1A2',
    thumb: '#FFFFFF',
    scrim: 'rgba(28,19,10,0.6)',
    paper: '#FBF6EA',
    onPaper: '#2B2118',
    text: '#2B2118',
    mutedText: '#6B5B48',
    accent: '#8A5214',
    onAccent: '#FFF8EA',
    success: '#48682B',
    info: '#235F7B',
    danger: '#A63A28',
    accentSecondary: '#6E4E96',
  },
  gradients: {
    background: ['#F4EBDA', '#F4EBDA'],
    panel: ['#FBF6EA', '#FBF6EA'],
    sheet: ['#FBF6EA', '#FBF6EA'],
    accent: ['#8A5214', '#8A5214'],
    paper: ['#FFFBF1', '#EBDDBF'],
  },
  shadows: {
    panel: '0px 1px 3px rgba(70,48,20,0.16)',
    thumb: '0px 1px 3px rgba(70,48,20,0.4)',
    glow: '0px 8px 32px rgba(138,82,20,0.28)',
  },
  radii: { panel: 10, control: 7, button: 8, chip: 18 },
};
