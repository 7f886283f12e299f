import Table from 'cli-table3';
import {
  buildRanking,
  ESTIMATE_WARNING,
  explainRanking,
  summarizePlan,
  type PlanReport,
} from './plan-report';

export function renderText(report: PlanReport): string {
  const summary = summarizePlan(report);
  if (report.proposals.length === 0) return summary.join('\n');

  const { titles, rows } = buildRanking(report);
  const table = new Table({
    head: titles,
    colAligns: titles.map(() => 'right'),
    style: { head: [], border: [], compact: true },
  });
  table.push(...rows);
  return [table.toString(), ...summary, ...explainRanking(report), ESTIMATE_WARNING].join('\n');
}
