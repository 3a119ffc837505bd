import type { NoteCategory } from '../../../types/records';
import type { TextColor } from '../../../types/theme';
import type { IconName } from '../../ui/Icon';

export const NOTE_CATEGORY_STYLES: Record<NoteCategory, { label: string; icon: IconName; color: TextColor }> = {
  population: { label: 'Population', icon: 'trending-up', color: 'success' },
  nest: { label: 'Nest', icon: 'shovel', color: 'accent' },
  food: { label: 'Food', icon: 'seed-outline', color: 'accent' },
  habitat: { label: 'Habitat', icon: 'water-thermometer-outline', color: 'info' },
  ecology: { label: 'Ecology', icon: 'sprout-outline', color: 'success' },
  island: { label: 'Island', icon: 'island', color: 'accentSecondary' },
  weather: { label: 'Weather', icon: 'weather-lightning-rainy', color: 'info' },
};
