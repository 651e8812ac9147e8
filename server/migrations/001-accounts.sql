-- The allowed values of these lists are declared once, in core/src/diet/vocabulary.ts.
create domain diet_list as text[];
create domain allergen_list as text[];

-- The column layout is dictated by rate-limiter-flexible.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table regions (
  -- Country and GeoNames subdivision, such as US-IL.
  code text primary key,
  name text not null,
  search_keys text[] not null
);

create type place_kind as enum ('postcode', 'city', 'region');

-- A place has one row for each of its search keys.
create table places (
  lat double precision not null,
  lng double precision not null,
  -- Ranks the place. A postcode takes its city's, and a region its largest city's.
  population integer not null,
  kind place_kind not null,
  search_key text collate "C" not null,
  region text not null,
  city text not null,
  postcode text not null
);
create index on places (search_key);
create index on places using spgist (point(lng, lat)) where kind <> 'region';

-- Identifies the countries and the postal file that regions and places were loaded from.
create table place_imports (fingerprint text primary key);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- The normalized sign-in contact. Null once the account is deleted.
  auth_id text unique,
  name text not null default '',
  phone text not null default '',
  email text,
  dietary_tags diet_list not null default '{}',
  allergens allergen_list not null default '{}',
  allergies text not null default '',
  preferences text not null default '',
  rating_avg double precision,
  rating_count integer not null default 0,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((auth_id is null) = (deleted_at is not null))
);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  label text not null,
  line1 text not null,
  line2 text not null default '',
  city text not null,
  -- Country and subdivision, such as US-IL.
  region text not null,
  postcode text not null default '',
  instructions text not null default '',
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  is_default boolean not null,
  created_at timestamptz not null
);
create index on addresses (user_id);
create unique index addresses_one_default on addresses (user_id) where is_default;

-- A row outlives its code, so that its wrong guesses count for a full hour.
create table sign_in_challenges (
  id uuid primary key,
  auth_id text not null,
  -- Null once the code is used.
  code_hash bytea,
  wrong_guess_times timestamptz[] not null default '{}',
  expires_at timestamptz not null
);
create index on sign_in_challenges (auth_id);
create index on sign_in_challenges (expires_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

-- owner: an unattached upload. operators: verification images. owner_and_operators: problem reports.
create type photo_audience as enum ('owner', 'public', 'operators', 'owner_and_operators');

create table photos (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  audience photo_audience not null default 'owner',
  created_at timestamptz not null
);
create index on photos (owner_id);
create index on photos (created_at) where audience = 'owner';

create table photo_files (
  photo_id uuid not null references photos on delete cascade,
  size text not null,
  content bytea not null,
  primary key (photo_id, size)
);
-- The content is already compressed.
alter table photo_files alter content set storage external;
