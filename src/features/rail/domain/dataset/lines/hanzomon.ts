import type { LineDefinition } from '../../line-definition';

export const HANZOMON_LINE: LineDefinition = {
  id: 'hanzomon',
  code: 'Z',
  operator: 'tokyo-metro',
  nameJa: '半蔵門線',
  nameEn: 'Hanzomon Line',
  shortNameEn: 'Hanzomon',
  colorHex: '#8F76D6',
  isLoop: false,
  freeTier: false,
  labelStationIds: ['shibuya', 'oshiage'],
  // prettier-ignore
  stops: [
    { code: 'Z01', stationId: 'shibuya', kmToNext: 1.3 },
    { code: 'Z02', stationId: 'omote-sando', kmToNext: 1.4 },
    { code: 'Z03', stationId: 'aoyama-itchome', kmToNext: 1.4 },
    { code: 'Z04', stationId: 'nagatacho', kmToNext: 1.0 },
    { code: 'Z05', stationId: 'hanzomon', kmToNext: 1.6 },
    { code: 'Z06', stationId: 'kudanshita', kmToNext: 0.4 },
    { code: 'Z07', stationId: 'jimbocho', kmToNext: 1.7 },
    { code: 'Z08', stationId: 'otemachi', kmToNext: 0.7 },
    { code: 'Z09', stationId: 'mitsukoshimae', kmToNext: 1.3 },
    { code: 'Z10', stationId: 'suitengumae', kmToNext: 1.7 },
    { code: 'Z11', stationId: 'kiyosumi-shirakawa', kmToNext: 1.9 },
    { code: 'Z12', stationId: 'sumiyoshi', kmToNext: 1.0 },
    { code: 'Z13', stationId: 'kinshicho', kmToNext: 1.4 },
    { code: 'Z14', stationId: 'oshiage' },
  ],
};
