create function app.get_cancellation_deadline(pickup_at timestamptz) returns timestamptz
language sql stable
return pickup_at - interval '60 minutes';

create function app.can_cancel_free(pickup_at timestamptz) returns boolean
language sql stable
return get_current_time() < app.get_cancellation_deadline(pickup_at);

create function app.get_stop_time(departs_at timestamptz, offset_min int) returns timestamptz
language sql stable
return departs_at + offset_min * interval '1 minute';
