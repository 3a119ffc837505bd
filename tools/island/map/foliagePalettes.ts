export interface FoliagePalette {
  /** One color per variant; null when the trees are bare. */
  broadleaf: string[] | null;
  /** The blossom color by broadleaf variant. */
  blossoms: Partial<Record<number, string>>;
  willow: string | null;
  conifer: string;
  shrub: string[];
  heather: string[];
  grass: [base: string, tip: string];
  reed: [base: string, tip: string];
  flowers: string[];
  hasSnow: boolean;
}

export const FOLIAGE_PALETTES: Record<'spring' | 'summer' | 'autumn' | 'winter', FoliagePalette> = {
  spring: {
    broadleaf: ['#86C052', '#A2CF5C', '#F59A9A', '#76B95C', '#9CC866', '#92CA62'],
    blossoms: { 2: '#FFBCBE', 4: '#FFF0CC' },
    willow: '#A9CF72',
    conifer: '#35795A',
    shrub: ['#69AE4C', '#8FC254', '#E9CF3E'],
    heather: ['#9C86A6', '#8FA262', '#B492B4', '#A48C9A'],
    grass: ['#5FA548', '#BCE070'],
    reed: ['#4E9A58', '#B4D574'],
    flowers: ['#FFFFFF', '#FFE24A', '#8C9BF5', '#FFC2DA'],
    hasSnow: false,
  },
  summer: {
    broadleaf: ['#559446', '#6FA444', '#42864E', '#7FAA46', '#5F9A40', '#488C58'],
    blossoms: {},
    willow: '#78AE6A',
    conifer: '#2A6E55',
    shrub: ['#4E9048', '#6AA246', '#86AC46'],
    heather: ['#A872C8', '#C678C8', '#E694D2', '#D27EB6'],
    grass: ['#4F9440', '#B9D465'],
    reed: ['#6AA64A', '#FBE68A'],
    flowers: ['#FFFDF2', '#FFDD45', '#9AA8FF', '#FF9CCB'],
    hasSnow: false,
  },
  autumn: {
    broadleaf: ['#E08A2A', '#EDB432', '#C24E2A', '#E9A02E', '#A89A38', '#D4682A'],
    blossoms: {},
    willow: '#CDBB5A',
    conifer: '#2F6650',
    shrub: ['#B5552F', '#C9932F', '#7F8A3C'],
    heather: ['#A2605E', '#B77A58', '#84526C', '#9C5A70'],
    grass: ['#8E8A3E', '#E0C474'],
    reed: ['#977C3E', '#E6C47C'],
    flowers: ['#E9A23A', '#D9772E', '#F1D48A', '#C85A2E'],
    hasSnow: false,
  },
  winter: {
    broadleaf: null,
    blossoms: {},
    willow: null,
    conifer: '#1F5A4C',
    shrub: ['#5E6E5C', '#6E6A58', '#55685A'],
    heather: ['#6F5A6C', '#7A6666', '#64586E', '#75606C'],
    grass: ['#B8A484', '#F0E4CC'],
    reed: ['#B0905C', '#EED8AC'],
    flowers: ['#FFFFFF', '#FFFFFF', '#FFFFFF', '#FFFFFF'],
    hasSnow: true,
  },
};
