import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';

export const TIMER = /^(Leg time|この区間の歩行時間)/;

export const STOPPED_ANSWER = /^I stopped at|で歩き終えた$/;

/** The second leg of {@link GINZA_DETAIL}, which has a note. */
export const SECOND_LEG = /^(Omote-sando to|表参道から)/;

export const GINZA_DETAIL = {
  path: '/challenges/ginza',
  history: buildTypicalHistory(),
};

/** Builds an Active Walk scene, by default 15 minutes into the first leg. */
export function buildCurrentWalk(options, { earlierWalks = [], notes } = {}) {
  const walk = buildPacedWalk({
    id: 'current',
    status: 'walking',
    startedAt: '2027-01-09T11:15+09:00',
    ...options,
  });
  return {
    path: '/walk/current',
    history: buildHistory([...earlierWalks, walk], notes),
  };
}
