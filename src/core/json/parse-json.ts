import { Result } from 'neverthrow';
import { Allow, parse } from 'partial-json';

export const parseJson = Result.fromThrowable((text: string): unknown =>
  JSON.parse(text)
);

/** Parses truncated JSON. An incomplete string or number is left out. */
export const parseTruncatedJson = Result.fromThrowable(
  (text: string): unknown => parse(text, Allow.COLLECTION)
);
