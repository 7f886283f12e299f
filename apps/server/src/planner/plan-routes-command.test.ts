import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPlanRoutesCommand } from './plan-routes-command';
import { DEFAULT_RULES } from './plan-rules';
import { createRequests, HOME, OFFICE } from './testing/create-requests';

const requests = createRequests(7);
let directory, csvPath, htmlPath, store, logSpy;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'plan-routes-'));
  csvPath = join(directory, 'staff.csv');
  htmlPath = join(directory, 'proposals.html');
  const rows = requests.map(({ id }) =>
    [id, HOME.lat, HOME.lng, OFFICE.lat, OFFICE.lng, '8:30'].join(),
  );
  await writeFile(
    csvPath,
    ['id,origin_lat,origin_lng,dest_lat,dest_lng,arrive_by', ...rows].join('\n'),
  );
  store = {
    loadOpenRequests: vi.fn().mockResolvedValue({ requests, alreadyServedCount: 0 }),
    saveProposals: vi.fn().mockResolvedValue([41]),
  };
  logSpy = vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(async () => {
  vi.restoreAllMocks();
  await rm(directory, { recursive: true });
});

/** Returns the standard output. */
async function runCommand(...args) {
  await createPlanRoutesCommand(store)
    .exitOverride()
    .configureOutput({ writeErr: () => {} })
    .parseAsync(['--vans', '1', '--html', htmlPath, ...args], { from: 'user' });
  return logSpy.mock.calls.join('\n');
}

test('saves the proposals for the open requests', async () => {
  await runCommand();
  const [proposals] = store.saveProposals.mock.lastCall;
  expect(proposals.map((proposal) => proposal.riders.length)).toEqual([7]);
});

test('shows the saved id in the table and on the page', async () => {
  expect(await runCommand()).toMatch(/ 1 │ 41 │/);
  expect(await readFile(htmlPath, 'utf8')).toContain('Proposal id 41');
});

test('plans from a file without the store', async () => {
  expect(await runCommand('--requests', csvPath)).toContain('Seated 7 of 7 requests');
  expect(store.loadOpenRequests).not.toHaveBeenCalled();
  expect(store.saveProposals).not.toHaveBeenCalled();
});

test('prints only JSON with --json', async () => {
  const { routes } = JSON.parse(await runCommand('--json'));
  expect(routes[0].riders).toContainEqual({ id: 'request-0', pickup: 0, dropoff: 1 });
});

test('has an option with the default of every rule', () => {
  expect(createPlanRoutesCommand(store).opts()).toMatchObject(DEFAULT_RULES);
});

test('applies a rule given as an option', async () => {
  expect(await runCommand('--seats', '6')).toContain('Seated 6 of 7 requests');
});

test('writes no home, request id or rider id on the page', async () => {
  await runCommand();
  const html = await readFile(htmlPath, 'utf8');
  expect(html).not.toMatch(/request-\d|rider-\d/);
  expect(html).not.toContain(`${HOME.lat.toFixed(5)}, ${HOME.lng.toFixed(5)}`);
});

test('writes a page that loads no other resource', async () => {
  await runCommand();
  expect(await readFile(htmlPath, 'utf8')).not.toMatch(/src=|url\(|@import|href="[^#]/);
});

test('warns on the page that distances are estimates', async () => {
  await runCommand();
  expect(await readFile(htmlPath, 'utf8')).toMatch(
    /straight-line estimates.*checked on the ground/,
  );
});

test('keeps the earlier drafts when the page cannot be written', async () => {
  await expect(runCommand('--html', directory)).rejects.toThrow(`Cannot write ${directory}`);
  expect(store.saveProposals).not.toHaveBeenCalled();
});

test('refuses to write the page over the requests file', async () => {
  await expect(runCommand('--requests', csvPath, '--html', csvPath)).rejects.toThrow(
    'would overwrite',
  );
});

test('names a requests file that is missing', async () => {
  await rm(csvPath);
  await expect(runCommand('--requests', csvPath)).rejects.toThrow(`Cannot read ${csvPath}`);
});

test('rejects a requests file over the size limit', async () => {
  await truncate(csvPath, 20_000_001);
  await expect(runCommand('--requests', csvPath)).rejects.toThrow('larger than 20 MB');
});

test.each([
  ['--vans', '0', 'whole number from 1 to 1000'],
  ['--vans', '2.5', 'whole number from 1 to 1000'],
  ['--max-detour-ratio', '0.2', 'number from 1 to 5'],
  ['--min-riders', '21', 'must not exceed --seats'],
  ['--arrival-window-minutes', '1', 'must exceed --dwell-minutes'],
])('rejects %s %s', async (flag, value, message) => {
  await expect(runCommand(flag, value)).rejects.toThrow(message);
});
