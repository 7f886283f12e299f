import * as contract from '@shuttle/domain/contract/tracking';
import { defineRoute } from '../http/route';
import { authorizeTracking, toTracking } from './load-tracking';
import { recordPositions } from './record-positions';

export const trackingRoutes = [
  defineRoute(contract.sendPositions, recordPositions),

  defineRoute(contract.getTracking, async ({ db, user, params }) => {
    const grant = await authorizeTracking(db, user.id, params.id);
    return toTracking(grant, grant);
  }),
];
