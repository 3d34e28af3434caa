import type { CorrectionErrorCode } from '../domain/error-codes';

export const en: Record<CorrectionErrorCode, string> = {
  arrival_in_future: 'That time is in the future. Choose an earlier one.',
  arrival_before_previous:
    'This arrival must be after the previous one, at {{detail}}.',
  arrival_after_next:
    'This arrival must be before the next one, at {{detail}}.',
  duration_invalid: 'Enter whole numbers, for a time from 1 min to 24 h.',
  duration_overlaps_previous:
    'That leaves no time for the previous leg. Enter a shorter time, or edit that leg first.',
  duration_exceeds_available:
    'That is longer than the time since your last arrival, at {{detail}}.',
  walk_in_future:
    'This walk would end in the future. Choose an earlier date or start, or a shorter time.',
};

export const ja: typeof en = {
  arrival_in_future: '未来の日時は選べません。今より前の日時を選んでください。',
  arrival_before_previous:
    '前の駅への到着（{{detail}}）より後の日時を選んでください。',
  arrival_after_next:
    '次の駅への到着（{{detail}}）より前の日時を選んでください。',
  duration_invalid: '1分から24時間までの範囲で、整数を入力してください。',
  duration_overlaps_previous:
    '前の区間の時間がなくなってしまいます。時間を短くするか、先に前の区間を修正してください。',
  duration_exceeds_available:
    '前の駅への到着（{{detail}}）からの経過時間を超えています。',
  walk_in_future:
    '到着が未来の日時になってしまいます。日付や出発時刻を早めるか、時間を短くしてください。',
};
