export const LIGHT_ILLUSTRATION_COLORS = {
  land: '#F5EFE2',
  park: '#D9E7C4',
  tree: '#BBD4A0',
  water: '#C4DEEA',
  building: '#E9DFCB',
  roadCasing: '#E2D7C0',
  road: '#FFFFFF',
  route: '#222222',
  car: '#FFD23F',
  carWindow: '#4A3800',
};

export const DARK_ILLUSTRATION_COLORS: typeof LIGHT_ILLUSTRATION_COLORS = {
  land: '#25272A',
  park: '#29342B',
  tree: '#354737',
  water: '#223442',
  building: '#303337',
  roadCasing: '#1D1F21',
  road: '#45494E',
  route: '#FFD23F',
  car: '#F5F5F5',
  carWindow: '#25272A',
};
