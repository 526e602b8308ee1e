import { execFile } from 'node:child_process';
import { parseArguments } from '../../scripts/readings/arguments';
import { startServer } from '../support/loopbackServer';
import { createTestBars, EVENING, SESSION } from '../support/series';

async function runReadings(args, refusedSymbol) {
  const { baseUrl, requests } = await startServer((request, response) => {
    const [, symbol] = request.url.match(/(\w+)\.json/);
    if (symbol === refusedSymbol) response.writeHead(503).end();
    else response.end(JSON.stringify({ source: 'Test', bars: createTestBars(symbol) }));
  });
  const nodeArgs = ['--import', 'tsx', 'scripts/readings/main.ts', '--url', baseUrl, ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArgs, (error, stdout) => {
      resolve({ exitCode: error?.code ?? 0, lines: stdout.trim().split('\n'), requests });
    });
  });
}

test('--json prints the verdict of the latest completed session', async () => {
  const { lines } = await runReadings(['--at', EVENING, '--json']);

  expect(lines.map(JSON.parse)).toMatchObject([
    { sessionDate: SESSION, verdict: { grade: 'Fair', asOf: SESSION, darkCount: 0 } },
  ]);
});

test('the summary names the cause of a failed series', async () => {
  const { lines } = await runReadings(['--at', EVENING], '10Y');

  expect(lines).toContainEqual(expect.stringMatching(/10Y failed: .*503/));
});

test('a range reports each NYSE session', async () => {
  const { lines } = await runReadings(['--from', '2026-10-16', '--to', '2026-10-20', '--json']);

  expect(lines.map((line) => JSON.parse(line).verdict.asOf)).toEqual([
    '2026-10-16',
    '2026-10-19',
    '2026-10-20',
  ]);
});

test('a range downloads each series once', async () => {
  const { requests } = await runReadings(['--from', '2026-10-01', '--to', SESSION]);

  expect(requests).toHaveLength(6);
});

test.each([
  [0, 'every gauge is available', ['--at', EVENING], undefined],
  [1, 'a gauge is unavailable', ['--at', EVENING], '10Y'],
  [2, 'an argument is invalid', ['--at', 'tonight'], undefined],
])('the exit code is %d when %s', async (expectedExitCode, _, args, refusedSymbol) => {
  expect((await runReadings(args, refusedSymbol)).exitCode).toBe(expectedExitCode);
});

test.each([
  [['--at', '2026-10-13T19:00:00'], '--at must be an ISO 8601 instant with an offset'],
  [['--from', '2026-10-13'], '--to must be a YYYY-MM-DD date'],
  [['--from', '2026-10-13', '--to', '2026-10-01'], 'must enclose an NYSE session'],
  [['--at', EVENING, '--to', SESSION], '--at cannot be combined'],
  [['--verbose'], 'Unknown option'],
])('the arguments %j are refused', (args, expectedMessage) => {
  expect(() => parseArguments(['--url', 'http://127.0.0.1', ...args], {})).toThrow(expectedMessage);
});
