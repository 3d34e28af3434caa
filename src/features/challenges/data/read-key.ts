import * as v from 'valibot';

import { parseJson, parseTruncatedJson } from '@/core/json/parse-json';

import type { RowChange } from './storage-format-2';

const VersionSchema = v.fallback(v.object({ schemaVersion: v.number() }), {
  schemaVersion: 0,
});

interface KeyReading<Value> {
  /** `undefined` if not even the start of the text is valid. */
  readonly value: Value | undefined;
  readonly isComplete: boolean;
  /** The version before migration, or 0 if it is unknown. */
  readonly schemaVersion: number;
}

/** A row, up to the bracket that the next row or the end of its list follows. */
const ROW_PATTERN = /\[["\d].*?\](?=,\[["\d]|\][,}])/g;

/** Keeps one malformed row from hiding the rows after it. */
function replaceMalformedRows(text: string): string {
  return text.replace(ROW_PATTERN, (row) =>
    parseJson(row).isOk() ? row : 'null'
  );
}

/** Parses and migrates as much of a key's `text` as is there. */
export function readKey<Value>(
  text = '',
  schema: v.GenericSchema<unknown, Value>,
  migrateKey: (json: unknown) => unknown
): KeyReading<Value> {
  const completeJson = parseJson(text);
  const json = completeJson
    .orElse(() => parseJson(replaceMalformedRows(text)))
    .orElse(() => parseTruncatedJson(text))
    .unwrapOr(null);
  const key = v.safeParse(schema, migrateKey(json));

  return {
    value: key.success ? key.output : undefined,
    isComplete: key.success && completeJson.isOk(),
    schemaVersion: v.parse(VersionSchema, json).schemaVersion,
  };
}

interface RowsReading<Row> {
  readonly rows: Row[];
  /** The revision's rows before validation. */
  readonly items: readonly unknown[];
  /** The key has the revision, and every row is valid. */
  readonly isValid: boolean;
  /** The key also has rows that belong only to its other revision. */
  readonly hasUnusedRows: boolean;
}

/** Reads the rows of `revision` or, if the key lacks it, of both, oldest first. */
export function readRows<Row>(
  key:
    { readonly oldRevision: number; readonly newRevision: number } | undefined,
  change: RowChange<unknown> | undefined,
  revision: number | null,
  schema: v.GenericSchema<Row>
): RowsReading<Row> {
  const { kept = [], added = [], removed = [] } = change ?? {};
  const isNew = revision === key?.newRevision;
  const isOld = revision === key?.oldRevision && !isNew;
  const items = kept.concat(isNew ? [] : removed, isOld ? [] : added);
  const rows = items.filter((item) => v.is(schema, item));

  return {
    rows,
    items,
    isValid: (isNew || isOld) && rows.length === items.length,
    hasUnusedRows: (isOld ? added : removed).length > 0,
  };
}
