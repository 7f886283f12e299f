import { calculateFare } from '@shuttle/domain/price';
import { formatCount } from '@shuttle/domain/format';
import { formatTimeOfDay } from '@shuttle/domain/time-of-day';
import type { Plan } from '../plan-routes';
import type { PlanRules } from '../plan-rules';
import type { Proposal } from '../plan-types';
import { formatWeekdayRange } from '../../cli/format-weekday-range';

export type PlanReport = Plan & {
  rules: PlanRules;
  rateCentsPerKm: number;
  requestCount: number;
  alreadyServedCount: number;
  /** Absent when the proposals were not saved. */
  proposalIds?: number[];
};

type RankingColumn = { title: string; formatCell(proposal: Proposal, index: number): string };

function getMedian(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

function calculateWeeklyRevenueCents({ stops, riders }: Proposal, rateCentsPerKm: number): number {
  let totalCents = 0;
  for (const rider of riders) {
    const pickup = { km_from_start: stops[rider.pickupIndex]!.kmFromStart };
    const dropoff = { km_from_start: stops[rider.dropoffIndex]!.kmFromStart };
    totalCents +=
      calculateFare(pickup, dropoff, rateCentsPerKm).price_cents * rider.weekdays.length;
  }
  return totalCents;
}

function formatMedianWalk({ riders }: Proposal): string {
  return `${Math.round(getMedian(riders.map((rider) => rider.pickupWalkMeters)))} m`;
}

function formatWorstDetour({ riders }: Proposal): string {
  const worstRatio = Math.max(1, ...riders.map((rider) => rider.detourRatio));
  return `+${Math.round((worstRatio - 1) * 100)}%`;
}

function getRankingColumns({ proposalIds, rateCentsPerKm }: PlanReport): RankingColumn[] {
  const idColumns: RankingColumn[] = proposalIds
    ? [{ title: 'Id', formatCell: (_, index) => `${proposalIds[index]}` }]
    : [];
  return [
    { title: 'Rank', formatCell: (_, index) => `${index + 1}` },
    ...idColumns,
    { title: 'Departs', formatCell: (proposal) => formatTimeOfDay(proposal.departMinutes) },
    { title: 'Days', formatCell: (proposal) => formatWeekdayRange(proposal.weekdays) },
    { title: 'Stops', formatCell: (proposal) => `${proposal.stops.length}` },
    { title: 'Riders', formatCell: (proposal) => `${proposal.riders.length}` },
    { title: 'Km', formatCell: (proposal) => proposal.stops.at(-1)!.kmFromStart.toFixed(1) },
    { title: 'Median walk', formatCell: formatMedianWalk },
    { title: 'Worst detour', formatCell: formatWorstDetour },
    {
      title: 'Weekly revenue',
      formatCell: (proposal) =>
        (calculateWeeklyRevenueCents(proposal, rateCentsPerKm) / 100).toFixed(2),
    },
  ];
}

/** The ranked table that both the terminal and the page show. */
export function buildRanking(report: PlanReport): { titles: string[]; rows: string[][] } {
  const columns = getRankingColumns(report);
  return {
    titles: columns.map((column) => column.title),
    rows: report.proposals.map((proposal, index) =>
      columns.map((column) => column.formatCell(proposal, index)),
    ),
  };
}

function describeOutcome({ proposals, journeyCount, rules }: PlanReport): string {
  if (journeyCount === 0) return 'There are no open requests to plan.';
  const requests = formatCount(journeyCount, 'request');
  if (proposals.length === 0) {
    return (
      `No route with at least ${formatCount(rules.minRiders, 'rider')} was found among ` +
      `${requests}. Try a lower --min-riders or longer walks.`
    );
  }
  const seatedCount = proposals.flatMap((proposal) => proposal.riders).length;
  return `Seated ${seatedCount} of ${requests} on ${formatCount(proposals.length, 'route')}.`;
}

export function summarizePlan(report: PlanReport): string[] {
  const sentences = [describeOutcome(report)];
  const repeatCount = report.requestCount - report.journeyCount;
  if (repeatCount > 0) sentences.push(`Merged ${formatCount(repeatCount, 'repeated request')}.`);
  if (report.alreadyServedCount > 0) {
    const requests = formatCount(report.alreadyServedCount, 'request');
    sentences.push(`Set aside ${requests} that an existing departure already serves.`);
  }
  return sentences;
}

export const ESTIMATE_WARNING =
  'Distances are straight-line estimates. Stops must be checked on the ground.';

export function explainRanking({ rules, rateCentsPerKm }: PlanReport): string[] {
  return [
    `Km is the straight line × ${rules.roadFactor}. The walk is to the pickup.`,
    `Revenue is at ${rateCentsPerKm} cents per km, if every rider books every day they asked for.`,
  ];
}
