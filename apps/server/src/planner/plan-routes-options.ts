import { InvalidArgumentError, Option } from 'commander';
import { DEFAULT_RULES, type PlanRules } from './plan-rules';

export type PlanRoutesOptions = PlanRules & {
  vans: number;
  requests?: string;
  rateCentsPerKm: number;
  html: string;
  json?: boolean;
};

const DEFAULT_RATE_CENTS_PER_KM = 25;

function createNumberParser(kind: 'whole number' | 'number', min: number, max: number) {
  const pattern = kind === 'number' ? /^\d*\.?\d+$/ : /^\d+$/;
  return (text: string) => {
    const value = Number(text);
    if (pattern.test(text) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected a ${kind} from ${min} to ${max}.`);
  };
}

/** Each flag is the kebab-case form of its key in `PlanRules`. */
function createRuleOptions(): Option[] {
  return [
    new Option('--min-riders <count>', 'fewest riders on a route')
      .argParser(createNumberParser('whole number', 1, 60))
      .default(DEFAULT_RULES.minRiders),
    new Option('--seats <count>', 'most riders on a route')
      .argParser(createNumberParser('whole number', 1, 60))
      .default(DEFAULT_RULES.seats),
    new Option('--max-stops <count>', 'most stops on a route')
      .argParser(createNumberParser('whole number', 2, 20))
      .default(DEFAULT_RULES.maxStops),
    new Option('--max-pickup-walk-meters <meters>', 'longest walk to the pickup')
      .argParser(createNumberParser('number', 50, 5000))
      .default(DEFAULT_RULES.maxPickupWalkMeters),
    new Option('--max-dropoff-walk-meters <meters>', 'longest walk from the drop-off')
      .argParser(createNumberParser('number', 50, 5000))
      .default(DEFAULT_RULES.maxDropoffWalkMeters),
    new Option('--max-detour-ratio <ratio>', 'longest ride, as a multiple of the direct distance')
      .argParser(createNumberParser('number', 1, 5))
      .default(DEFAULT_RULES.maxDetourRatio),
    new Option('--arrival-window-minutes <minutes>', 'how early a rider may arrive')
      .argParser(createNumberParser('whole number', 1, 180))
      .default(DEFAULT_RULES.arrivalWindowMinutes),
    new Option('--road-factor <ratio>', 'road distance, as a multiple of the straight line')
      .argParser(createNumberParser('number', 1, 5))
      .default(DEFAULT_RULES.roadFactor),
    new Option('--speed-kmh <speed>', 'average driving speed')
      .argParser(createNumberParser('number', 5, 130))
      .default(DEFAULT_RULES.speedKmh),
    new Option('--dwell-minutes <minutes>', 'wait at each stop after the first')
      .argParser(createNumberParser('number', 0, 15))
      .default(DEFAULT_RULES.dwellMinutes),
  ];
}

export function createPlanRoutesOptions(): Option[] {
  return [
    new Option('--vans <count>', 'most routes to propose, one for each van')
      .argParser(createNumberParser('whole number', 1, 1000))
      .makeOptionMandatory(),
    new Option('--requests <file>', 'plan from a CSV file, without the database'),
    new Option('--rate-cents-per-km <cents>', 'fare used for the weekly revenue')
      .argParser(createNumberParser('whole number', 0, 1_000_000))
      .default(DEFAULT_RATE_CENTS_PER_KM),
    new Option('--html <file>', 'where to write the page of maps').default('route-proposals.html'),
    new Option('--json', 'print the plan as JSON in place of the table'),
    ...createRuleOptions(),
  ];
}
