import { parseArgs } from 'node:util';
import { isIsoDate, type IsoDate } from '@/lib/calendar/isoDate';
import { getCompletionTime } from '@/lib/calendar/marketHours';
import { listSessions } from '@/lib/calendar/sessions';
import type { FallbackInstrument } from '@/constants/instruments';
import { parseConfig } from '@/services/config';

export const USAGE =
  'Usage: npm run --silent readings -- --url URL [--at INSTANT | --from DATE --to DATE] [--json]';

const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+(Z|[+-]\d{2}:\d{2})$/;
const MIN_DATE = '1970-01-01';

export interface CommandOptions {
  baseUrl: string;
  fallback: FallbackInstrument;
  /** The clock of each report, in ascending epoch milliseconds. */
  reportTimes: number[];
  isJson: boolean;
}

/** Throws on bad arguments. */
export function parseArguments(args: string[], environment: NodeJS.ProcessEnv): CommandOptions {
  const { values } = parseArgs({
    args,
    options: {
      url: { type: 'string' },
      at: { type: 'string' },
      from: { type: 'string' },
      to: { type: 'string' },
      json: { type: 'boolean', default: false },
    },
  });
  const { quoteApiUrl, fallback } = parseConfig({ ...environment, QUOTE_API_URL: values.url });
  if (quoteApiUrl === null) throw new Error('--url is required');
  return {
    baseUrl: quoteApiUrl,
    fallback,
    reportTimes: parseReportTimes(values),
    isJson: values.json,
  };
}

function parseReportTimes({ at, from, to }: { at?: string; from?: string; to?: string }): number[] {
  if (from === undefined && to === undefined) {
    return [at === undefined ? Date.now() : parseInstant(at)];
  }
  if (at !== undefined) throw new Error('--at cannot be combined with --from or --to');

  const startDate = parseDate('--from', from);
  const endDate = parseDate('--to', to);
  const sessions = listSessions(startDate, endDate);
  if (sessions.length === 0) {
    throw new Error(
      `--from and --to must enclose an NYSE session, received ${startDate} and ${endDate}`,
    );
  }
  return sessions.map(getCompletionTime);
}

function parseInstant(text: string): number {
  const time = Date.parse(text);
  if (INSTANT_PATTERN.test(text) && isIsoDate(text.slice(0, 10)) && time >= 0) return time;
  throw new Error(
    `--at must be an ISO 8601 instant with an offset, such as 2026-10-13T23:00:00Z, received ${text}`,
  );
}

function parseDate(option: string, text = 'nothing'): IsoDate {
  if (text >= MIN_DATE && isIsoDate(text)) return text;
  throw new Error(`${option} must be a YYYY-MM-DD date from ${MIN_DATE}, received ${text}`);
}
