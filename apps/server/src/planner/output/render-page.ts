import { formatCount } from '@shuttle/domain/format';
import { formatTimeOfDay } from '@shuttle/domain/time-of-day';
import escapeHtml from 'escape-html';
import type { Proposal } from '../plan-types';
import { formatWeekdayRange } from '../../cli/format-weekday-range';
import { PAGE_STYLES } from './page-styles';
import {
  buildRanking,
  ESTIMATE_WARNING,
  explainRanking,
  summarizePlan,
  type PlanReport,
} from './plan-report';
import { renderMap } from './render-map';

type Cell = string | { text: string; href: string };

function renderCell(cell: Cell): string {
  if (typeof cell === 'string') return `<td>${escapeHtml(cell)}</td>`;
  return `<td><a href="${escapeHtml(cell.href)}">${escapeHtml(cell.text)}</a></td>`;
}

function renderTable(titles: string[], rows: Cell[][]): string {
  const head = titles.map((title) => `<th scope="col">${escapeHtml(title)}</th>`).join('');
  const body = rows.map((cells) => `<tr>${cells.map(renderCell).join('')}</tr>`).join('\n');
  return `<div class="scroll" tabindex="0">
    <table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>
  </div>`;
}

function renderRanking(report: PlanReport): string {
  if (report.proposals.length === 0) return '';
  const { titles, rows } = buildRanking(report);
  const linkedRows = rows.map(([rank, ...cells]) => [
    { text: rank!, href: `#rank-${rank}` },
    ...cells,
  ]);
  return `<section>
    <header><h2>Ranking</h2></header>
    ${renderTable(titles, linkedRows)}
    <p class="note">${escapeHtml(explainRanking(report).join(' '))}</p>
  </section>`;
}

function formatRidersByWeekday({ weekdays, riders }: Proposal): string {
  const counts = weekdays.map((weekday) => {
    const riderCount = riders.filter((rider) => rider.weekdays.includes(weekday)).length;
    return `${formatWeekdayRange([weekday])} ${riderCount}`;
  });
  return counts.join(', ');
}

function renderProposal(proposal: Proposal, rank: number, proposalId: number | undefined): string {
  const { departMinutes, weekdays, riders } = proposal;
  const stops = proposal.stops.map((stop, index) => ({
    ...stop,
    pickupCount: riders.filter((rider) => rider.pickupIndex === index).length,
    dropoffCount: riders.filter((rider) => rider.dropoffIndex === index).length,
  }));
  const rows = stops.map((stop, index) => [
    `${index + 1}`,
    formatTimeOfDay(departMinutes + stop.offsetMin),
    stop.kmFromStart.toFixed(1),
    `${stop.pickupCount || ''}`,
    `${stop.dropoffCount || ''}`,
    `${stop.lat.toFixed(5)}, ${stop.lng.toFixed(5)}`,
  ]);
  const facts = [
    formatTimeOfDay(departMinutes),
    formatWeekdayRange(weekdays),
    formatCount(riders.length, 'rider'),
  ];
  return `<section id="rank-${rank}">
    <header>
      <h2>Rank ${rank}${proposalId === undefined ? '' : ` · Proposal id ${proposalId}`}</h2>
      <p>${escapeHtml(facts.join(' · '))}</p>
    </header>
    <div class="columns">
      ${renderMap(stops)}
      <div>
        ${renderTable(['Stop', 'Time', 'Km', 'On', 'Off', 'Lat, lng'], rows)}
        <p class="note">Riders each day: ${escapeHtml(formatRidersByWeekday(proposal))}.<br>
          On the map, + riders get on and − riders get off.</p>
      </div>
    </div>
  </section>`;
}

/** A page with no external resource, and nothing about riders except counts. */
export function renderPage(report: PlanReport): string {
  const sections = report.proposals.map((proposal, index) =>
    renderProposal(proposal, index + 1, report.proposalIds?.[index]),
  );
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Route proposals</title>
  <style>${PAGE_STYLES}</style>
</head>
<body>
<main>
  <header>
    <h1>Route proposals</h1>
    <p>${escapeHtml(summarizePlan(report).join(' '))}</p>
  </header>
  <p class="warning">${ESTIMATE_WARNING}</p>
  ${renderRanking(report)}
  ${sections.join('\n')}
</main>
</body>
</html>
`;
}
