import { getLatestCompletedSession } from '@/lib/calendar/marketHours';
import { getItem } from '@/lib/collections';
import { getErrorMessage } from '@/lib/errors';
import { createEmptyCaches } from '@/lib/series/createEmptyCaches';
import { computeReadings } from '@/lib/verdict/computeReadings';
import { systemClock } from '@/services/clock';
import { fetchCaches } from '@/services/quotes/fetchCaches';
import { createHttpQuoteSource } from '@/services/quotes/httpQuoteSource';
import { parseArguments, USAGE, type CommandOptions } from './arguments';
import { createReplaySourceFactory } from './replaySource';
import { formatJsonReport, formatTextReport } from './report';

const EXIT_GAUGE_UNAVAILABLE = 1;
const EXIT_BAD_ARGUMENTS = 2;

async function printReports({ baseUrl, fallback, reportTimes, isJson }: CommandOptions) {
  const formatReport = isJson ? formatJsonReport : formatTextReport;
  const createReplaySource = createReplaySourceFactory(
    createHttpQuoteSource(baseUrl, systemClock),
    getLatestCompletedSession(getItem(reportTimes, -1)),
  );

  for (const time of reportTimes) {
    const sessionDate = getLatestCompletedSession(time);
    const caches = await fetchCaches(
      createReplaySource(sessionDate),
      createEmptyCaches(fallback.symbol),
      time,
    );
    const readings = computeReadings(caches, sessionDate, fallback);
    console.log(formatReport(readings, caches));
    if (readings.verdict.darkCount > 0) process.exitCode = EXIT_GAUGE_UNAVAILABLE;
  }
}

function readOptions(): CommandOptions {
  try {
    return parseArguments(process.argv.slice(2), process.env);
  } catch (error) {
    console.error(`${getErrorMessage(error)}\n${USAGE}`);
    process.exit(EXIT_BAD_ARGUMENTS);
  }
}

void printReports(readOptions());
