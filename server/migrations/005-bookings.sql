create extension if not exists btree_gist;

create type occasion as enum ('dinner', 'party', 'event', 'meal_prep');
create type visit_status as enum ('planned', 'done', 'skipped');

create table bookings (
  engagement_id uuid primary key references engagements on delete cascade,
  occasion occasion not null,
  -- The first visit by the wall clock of time_zone, which is the venue's.
  start_date date not null,
  start_minute integer not null,
  time_zone text not null,
  hours integer not null,
  guests integer not null,
  repeat_weeks integer not null,
  menu_wish text not null,
  -- Snapshots of the chef's terms.
  hourly_rate integer not null,
  min_hours integer not null,
  guest_fee integer not null,
  includes_ingredients boolean not null,
  visit_price integer not null
);

-- A row exists from the moment that payment starts, and holds the chef's time unless it is skipped.
create table visits (
  id uuid primary key default gen_random_uuid(),
  engagement_id uuid not null references bookings on delete cascade,
  chef_id uuid not null references chefs,
  week_number integer not null,
  status visit_status not null default 'planned',
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- end_at plus the chef's travel buffer.
  busy_until timestamptz not null,
  done_at timestamptz,
  reminded_at timestamptz,
  unique (engagement_id, week_number),
  -- The exclusion constraint would let an empty range through.
  check (start_at < end_at and end_at <= busy_until),
  constraint visits_no_overlap exclude using gist (chef_id with =, tstzrange(start_at, busy_until) with &&)
    where (status <> 'skipped')
);
create index visits_to_remind on visits (start_at) where status = 'planned' and reminded_at is null;
