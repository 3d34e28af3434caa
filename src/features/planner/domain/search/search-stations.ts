import { groupBy } from '@/core/collections/group-by';
import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import { type Line, LINES, listStops } from '@/features/rail/domain/line';
import { getStation, type StationId } from '@/features/rail/domain/station';

import { listCompletions, removeAffixes } from './query-variants';
import { buildSearchKey, normalizeCharacters } from './search-key';

interface IndexEntry {
  readonly stationId: StationId;
  /** The search keys of the Japanese name, its reading and the English name. */
  readonly names: readonly string[];
  readonly codes: readonly string[];
}

type Matcher = (entry: IndexEntry) => boolean;

/** Orders the stations by line count, and then shortest name first. */
const buildIndex = memoizeByReference(
  (lines: readonly Line[]): IndexEntry[] => {
    const stopsByStationId = groupBy(
      lines.flatMap(listStops),
      (stop) => stop.station.id
    );
    return [...stopsByStationId]
      .map(([stationId, stops]) => {
        const { nameJa, nameKana, nameEn } = getStation(stationId);
        return {
          stationId,
          names: [nameJa, nameKana, nameEn].map(buildSearchKey),
          codes: stops.map((stop) => stop.code.toLowerCase()),
        };
      })
      .sort(
        (a, b) =>
          b.codes.length - a.codes.length ||
          a.stationId.length - b.stationId.length
      );
  }
);

function createNameMatcher(pattern: string): Matcher {
  const expression = new RegExp(pattern);
  return ({ names }) => names.some((name) => expression.test(name));
}

/** Matches converted kanji followed by an unconverted reading: 新宿さん. */
function createMixedMatcher(key: string): Matcher {
  const readingIndex = key.search(/[a-z]+$/);
  return ({ names }) =>
    readingIndex > 0 &&
    names.some((name) => name.startsWith(key.slice(0, readingIndex))) &&
    names.some((name) => name.includes(key.slice(readingIndex), 1));
}

/** Lists the ways in which `query` can match, best first. */
function listMatchers(query: string): Matcher[] {
  // A key has only letters and digits, so it is safe in a pattern.
  const key = buildSearchKey(query);
  if (key === '') return [];

  const completions = listCompletions(query).map(buildSearchKey).join('|');
  const paddedCode = query.replace(/\d+$/, (digits) => digits.padStart(2, '0'));
  return [
    ({ codes }) => codes.includes(paddedCode),
    createNameMatcher(`^${key}$`),
    createNameMatcher(`^${key}`),
    createNameMatcher(`^(${completions})`),
    ({ codes }) =>
      query.length > 1 && codes.some((code) => code.startsWith(query)),
    // Inside a name, a match starts at a syllable: after a vowel, n or a kanji.
    createNameMatcher(`([aiueon]|[^a-z])${key}`),
    createMixedMatcher(key),
  ];
}

function findMatches(query: string): StationId[] {
  const entries = listMatchers(query).flatMap((isMatch) =>
    buildIndex(LINES).filter(isMatch)
  );
  return [...new Set(entries.map((entry) => entry.stationId))];
}

/** Lists the stations whose name, reading or code matches `text`, best first. */
export function searchStations(text: string): StationId[] {
  const query = normalizeCharacters(text);
  const matches = findMatches(query);
  // The whole query has priority, because Kasumigaseki ends in "eki".
  return matches.length > 0 ? matches : findMatches(removeAffixes(query));
}
