import * as lineDetail from './line-detail';

export const en = {
  lineDetail: lineDetail.en,
};

export const ja: typeof en = {
  lineDetail: lineDetail.ja,
};
