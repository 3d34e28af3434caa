import * as stations from './stations';

export const en = {
  stations: stations.en,
};

export const ja: typeof en = {
  stations: stations.ja,
};
