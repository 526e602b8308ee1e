import { z } from 'zod';
import { isIsoDate, type IsoDate } from '@/lib/calendar/isoDate';
import type { Bar } from '@/lib/series/types';

const MAX_ROW_COUNT = 20_000;
const MAX_SOURCE_LENGTH = 120;
const MAX_EXCERPT_LENGTH = 80;

const TIME_SUFFIX_PATTERN = /^[T ]\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}(:?\d{2})?)?$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const WHITESPACE_OR_CONTROL = /[\s\x00-\x1F]+/g;
const MISSING_CLOSES: readonly unknown[] = [undefined, null, '', '.'];

// Rows are checked by parseDate and parseClose: a zod schema for each row is too slow on Hermes.
const responseSchema = z.object({ source: z.string(), bars: z.custom<unknown[]>(Array.isArray) });

class FormatError extends Error {
  constructor(requirement: string, symbol: string, value: unknown) {
    const excerpt =
      value === undefined ? 'nothing' : JSON.stringify(value).slice(0, MAX_EXCERPT_LENGTH);
    super(`${requirement} for symbol ${symbol}, received ${excerpt}`);
  }
}

/** Parses an endpoint response, skipping the rows that have no close. */
export function parseResponse(symbol: string, body: string): Bar[] {
  const json = parseJson(symbol, body);
  const response = responseSchema.safeParse(json);
  if (!response.success) {
    throw new FormatError('body must have a "source" string and a "bars" array', symbol, json);
  }
  const rows = response.data.bars;
  if (rows.length === 0 || rows.length > MAX_ROW_COUNT) {
    throw new FormatError(`row count must be between 1 and ${MAX_ROW_COUNT}`, symbol, rows.length);
  }

  const source = response.data.source
    .slice(0, MAX_SOURCE_LENGTH)
    .replace(WHITESPACE_OR_CONTROL, ' ')
    .trim();
  const bars: Bar[] = [];
  for (const row of rows) {
    if (!isObject(row)) throw new FormatError('row must be an object', symbol, row);
    const date = parseDate(symbol, row.date);
    const close = parseClose(symbol, date, row.close);
    if (close !== null) bars.push({ symbol, date, close, source });
  }
  return bars;
}

function parseJson(symbol: string, body: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(body.trim());
  } catch {
    throw new FormatError('body must be JSON', symbol, body);
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** A time after the date is ignored: the date is taken as written, in no time zone. */
function parseDate(symbol: string, value: unknown): IsoDate {
  if (typeof value === 'string') {
    const date = value.slice(0, 10);
    const suffix = value.slice(10);
    if (isIsoDate(date) && (suffix === '' || TIME_SUFFIX_PATTERN.test(suffix))) return date;
  }
  throw new FormatError('date must be YYYY-MM-DD', symbol, value);
}

function parseClose(symbol: string, date: IsoDate, value: unknown): number | null {
  const close = typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value;
  if (typeof close === 'number' && Number.isFinite(close)) return close;
  if (MISSING_CLOSES.includes(value)) return null;
  throw new FormatError(`close on ${date} must be a decimal number`, symbol, value);
}
