import type { LineDefinition } from '../../line-definition';

export const FUKUTOSHIN_LINE: LineDefinition = {
  id: 'fukutoshin',
  code: 'F',
  operator: 'tokyo-metro',
  nameJa: '副都心線',
  nameEn: 'Fukutoshin Line',
  shortNameEn: 'Fukutoshin',
  colorHex: '#9C5E31',
  isLoop: false,
  freeTier: false,
  labelStationIds: ['kotake-mukaihara', 'shibuya', 'ikebukuro'],
  // prettier-ignore
  stops: [
    { code: 'F06', stationId: 'kotake-mukaihara', kmToNext: 1.1 },
    { code: 'F07', stationId: 'senkawa', kmToNext: 1.0 },
    { code: 'F08', stationId: 'kanamecho', kmToNext: 0.9 },
    { code: 'F09', stationId: 'ikebukuro', kmToNext: 1.8 },
    { code: 'F10', stationId: 'zoshigaya', kmToNext: 1.5 },
    { code: 'F11', stationId: 'nishi-waseda', kmToNext: 0.9 },
    { code: 'F12', stationId: 'higashi-shinjuku', kmToNext: 1.1 },
    { code: 'F13', stationId: 'shinjuku-sanchome', kmToNext: 1.4 },
    { code: 'F14', stationId: 'kita-sando', kmToNext: 1.2 },
    { code: 'F15', stationId: 'meiji-jingumae', kmToNext: 1.0 },
    { code: 'F16', stationId: 'shibuya' },
  ],
};
