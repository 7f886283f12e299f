import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Command } from 'commander';
import { InputError } from '../cli/input-error';
import { readRequests } from './input/read-requests';
import { summarizePlan, type PlanReport } from './output/plan-report';
import { renderJson } from './output/render-json';
import { renderPage } from './output/render-page';
import { renderText } from './output/render-text';
import { planRoutes } from './plan-routes';
import { createPlanRoutesOptions, type PlanRoutesOptions } from './plan-routes-options';
import type { PlanStore } from './plan-types';

function validateOptions(options: PlanRoutesOptions): void {
  if (options.minRiders > options.seats) {
    throw new InputError(
      `--min-riders (${options.minRiders}) must not exceed --seats (${options.seats}).`,
    );
  }
  if (options.arrivalWindowMinutes < options.dwellMinutes + 1) {
    throw new InputError(
      `--arrival-window-minutes (${options.arrivalWindowMinutes}) must exceed --dwell-minutes ` +
        `(${options.dwellMinutes}) by at least 1.`,
    );
  }
  if (options.requests && resolve(options.requests) === resolve(options.html)) {
    throw new InputError(`--html would overwrite the --requests file ${options.requests}.`);
  }
}

async function writePage(path: string, html: string, flag: 'a' | 'w'): Promise<void> {
  await writeFile(path, html, { flag }).catch((error: Error) => {
    throw new InputError(`Cannot write ${path}: ${error.message}`);
  });
}

async function runPlanRoutes(options: PlanRoutesOptions, store: PlanStore): Promise<void> {
  validateOptions(options);
  const { vans, requests: csvPath, html: htmlPath, json, rateCentsPerKm, ...rules } = options;
  const { requests, alreadyServedCount } =
    csvPath === undefined
      ? await store.loadOpenRequests()
      : { requests: await readRequests(csvPath), alreadyServedCount: 0 };
  // Appending nothing reports an unwritable path before the search, and before drafts are replaced.
  await writePage(htmlPath, '', 'a');

  const plan = planRoutes(requests, vans, rules);
  const report: PlanReport = {
    ...plan,
    rules,
    rateCentsPerKm,
    requestCount: requests.length,
    alreadyServedCount,
    proposalIds: csvPath === undefined ? await store.saveProposals(plan.proposals) : undefined,
  };
  await writePage(htmlPath, renderPage(report), 'w');

  const pageLocation = `Maps: ${resolve(htmlPath)}`;
  if (json) {
    console.log(renderJson(plan.proposals));
    console.error([...summarizePlan(report), pageLocation].join('\n'));
  } else {
    console.log([renderText(report), pageLocation].join('\n'));
  }
}

export function createPlanRoutesCommand(store: PlanStore): Command {
  const command = new Command('plan-routes')
    .description('propose routes that seat as many open route requests as possible')
    .action((options: PlanRoutesOptions) => runPlanRoutes(options, store));
  for (const option of createPlanRoutesOptions()) command.addOption(option);
  return command;
}
