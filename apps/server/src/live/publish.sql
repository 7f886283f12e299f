-- Servers forward these events to open apps. PostgreSQL merges identical ones in a transaction.
create function app.publish_event(event json) returns void
language sql
return pg_notify('shuttle_event', event::text);

create function app.publish_user_change(user_id uuid, topic text) returns void
language sql strict
return app.publish_event(json_build_object('type', 'changed', 'user_id', user_id, 'topic', topic));

create function app.publish_global_change(topic text) returns void
language sql
return app.publish_event(json_build_object('type', 'changed', 'user_id', null, 'topic', topic));

-- Trigger arguments: the topic, and the column that holds the user's id.
create function app.publish_row_change() returns trigger
language plpgsql as $$
begin
  perform app.publish_user_change((to_jsonb(coalesce(new, old)) ->> tg_argv[1])::uuid, tg_argv[0]);
  return null;
end $$;

create trigger publish_change after update or delete on profile
  for each row execute function app.publish_row_change('account', 'id');
create trigger publish_change after delete on session
  for each row execute function app.publish_row_change('account', 'user_id');
create trigger publish_change after insert or update on payment_method
  for each row execute function app.publish_row_change('account', 'user_id');
create trigger publish_change after insert or update of status, attempts on charge
  for each row execute function app.publish_row_change('charges', 'rider_id');
create trigger publish_change after insert or update of status or delete on route_request
  for each row execute function app.publish_row_change('requests', 'rider_id');
create trigger publish_change after insert or update or delete on waitlist_entry
  for each row execute function app.publish_row_change('bookings', 'rider_id');
create trigger publish_change
  after insert or update of weekdays, price_cents, announced_pause_reason or delete on standing_reservation
  for each row execute function app.publish_row_change('bookings', 'rider_id');
create trigger publish_change after insert or delete on away_period
  for each row execute function app.publish_row_change('bookings', 'rider_id');
create trigger publish_change after update of read_at on notice
  for each row execute function app.publish_row_change('notices', 'user_id');

create function app.publish_setting_change() returns trigger
language plpgsql as $$
begin
  perform app.publish_global_change('config');
  if old.live_tracking_enabled <> new.live_tracking_enabled then
    perform app.publish_global_change('tracking');
  end if;
  return null;
end $$;

create trigger publish_change after update on setting
  for each row when (old is distinct from new) execute function app.publish_setting_change();
