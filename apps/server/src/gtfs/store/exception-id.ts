import { sql } from '../../database/database';

/**
 * The id of an imported schedule_exception row derives from its values. A row that the operator
 * added or edited has any other id, and the import leaves it alone.
 */
export const IMPORTED_EXCEPTION_ID = sql`md5(concat(schedule_id, date, is_running))::uuid`;
