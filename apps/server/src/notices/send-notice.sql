-- With `once_per`, a user gets one notice of this kind for that value, however often this is called.
create function app.send_notice(
  recipient_id uuid, kind text, title text, body text, link text, once_per text default null
) returns void
language plpgsql as $$
declare
  notice_key text := kind || ':' || once_per;
begin
  -- Sweeps mostly repeat sent notices, and a lookup costs a fraction of a conflicting insert.
  if exists (select from notice where user_id = recipient_id and deduplication_key = notice_key) then
    return;
  end if;

  insert into notice (user_id, kind, title, body, link, is_trip_change, deduplication_key, push_due_at)
  select
    recipient_id, kind, title, body, link,
    kind in (
      'run_full', 'trip_cancelled', 'trip_changed', 'van_changed', 'waitlist_seat',
      'standing_paused', 'standing_resumed', 'price_rise', 'operator_message'
    ),
    notice_key,
    case when exists (select from push_token where user_id = recipient_id) then get_current_time() end
  where recipient_id is not null
  on conflict do nothing;

  if found then
    perform app.publish_user_change(recipient_id, 'notices');
  end if;
end $$;

-- A notice about one trip opens its ticket; one about several opens My Trips.
create function app.get_trips_link(booking_ids uuid[]) returns text
language sql immutable
return case when cardinality(booking_ids) = 1 then '/ticket/' || booking_ids[1]::text else '/trips' end;

create view app.inbox as
select
  notice.id, user_id, sequence_number, kind, title, body, link, is_trip_change,
  (created_at at time zone time_zone)::date as date,
  app.format_time(created_at, time_zone) as time,
  read_at is not null as is_read
from notice, setting;
