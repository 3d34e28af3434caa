import * as calendar from './calendar';
import * as challengeDetail from './challenge-detail';
import * as history from './history';

export const en = {
  calendar: calendar.en,
  challengeDetail: challengeDetail.en,
  history: history.en,
};

export const ja: typeof en = {
  calendar: calendar.ja,
  challengeDetail: challengeDetail.ja,
  history: history.ja,
};
