import { isDeepStrictEqual } from 'node:util';
import type { RoutePlan, SchedulePlan } from './plan-types';

export const OUTCOMES = ['created', 'updated', 'withdrawn', 'unchanged'] as const;

export function hasRowUpdate({ before, after }: RoutePlan | SchedulePlan): boolean {
  return before !== undefined && !isDeepStrictEqual(before, after);
}

export function classifyChange(plan: RoutePlan | SchedulePlan): (typeof OUTCOMES)[number] {
  if (!plan.before) return 'created';
  if (plan.before.active && !plan.after.active) return 'withdrawn';
  const hasDateChanges =
    'savedExceptions' in plan && plan.savedExceptions.length + plan.deletedExceptions.length > 0;
  return hasRowUpdate(plan) || hasDateChanges ? 'updated' : 'unchanged';
}
