const light = {
  land: '#F2F1EC',
  grass: '#DCEBCF',
  wood: '#C9E0BC',
  tree: '#B5D4A5',
  pitch: '#BBDDB0',
  track: '#EBCDBF',
  plaza: '#FAF8F3',
  parking: '#E6E6E4',
  water: '#B3D7EE',
  building: '#DFDAD2',
  buildingEdge: '#C4BDB2',
  road: '#FFFFFF',
  roadEdge: '#D3D2CE',
  path: '#FFFFFF',
  pathEdge: '#DEDACF',
  steps: '#A39A89',
};
export type MapColors = typeof light;

const dark: MapColors = {
  land: '#0A0F17',
  grass: '#172B27',
  wood: '#153026',
  tree: '#1F4233',
  pitch: '#1E4030',
  track: '#40302E',
  plaza: '#222C3A',
  parking: '#1B2431',
  water: '#15344F',
  building: '#2A3545',
  buildingEdge: '#425066',
  road: '#374357',
  roadEdge: '#10161F',
  path: '#3A4759',
  pathEdge: '#16202B',
  steps: '#8795AA',
};

export const mapColors = (isDark: boolean): MapColors => (isDark ? dark : light);
