import { getConfig, type Config } from '@shuttle/domain/contract/config';
import * as contract from '@shuttle/domain/contract/routes';
import { sql } from '../database/database';
import { defineRoute } from '../http/route';
import { listPlaces } from './list-places';
import { loadAvailability, loadRoute } from './load-route';
import { searchRoutes } from './search-routes';

export const routeRoutes = [
  defineRoute(getConfig, ({ db, settings }) =>
    db.queryOne<Config>(sql`
      select *, ${settings.MAP_STYLE_URL}::text as map_style_url, app.get_local_date(time_zone) as today
      from setting`),
  ),
  defineRoute(contract.listPlaces, listPlaces),
  defineRoute(contract.searchRoutes, searchRoutes),
  defineRoute(contract.getRoute, loadRoute),
  defineRoute(contract.getAvailability, loadAvailability),
];
