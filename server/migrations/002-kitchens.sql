create domain meal_tag_list as text[];
create domain weekly_hours as jsonb;
create domain postal_address as jsonb;

create table chefs (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  display_name text not null,
  bio text not null default '',
  specialties text[] not null default '{}',
  dietary_tags diet_list not null default '{}',
  portrait_photo_id uuid references photos on delete set null,
  -- The first one is the cover.
  photo_ids uuid[] not null default '{}',
  service_regions text[] not null default '{}',
  -- Private. Null once the chef's account is deleted.
  kitchen_address postal_address,
  -- Public: the kitchen's position rounded to two decimals.
  base_lat double precision not null,
  base_lng double precision not null,
  time_zone text not null,
  permit_number text not null default '',

  offers_delivery boolean not null default true,
  delivery_radius_meters integer not null,
  min_subtotal integer not null default 0,
  opening_hours weekly_hours not null,
  paused_until timestamptz,

  offers_booking boolean not null default false,
  hourly_rate integer not null default 0,
  min_hours integer not null default 1,
  guest_fee integer not null default 500,
  includes_ingredients boolean not null default false,
  booking_hours weekly_hours not null,
  -- ISO dates in the chef's zone.
  days_off text[] not null default '{}',
  travel_limit_meters integer,
  travel_buffer_minutes integer not null default 60,

  id_photo_id uuid references photos on delete set null,
  selfie_photo_id uuid references photos on delete set null,
  -- When those two images are erased, unless the chef is then waiting for a decision.
  identity_photos_expire_at timestamptz,
  -- Set while the chef is in the operators' verification queue.
  submitted_at timestamptz,
  -- Set while the latest decision is a rejection.
  rejection_reason text,
  -- Set while the chef is suspended.
  suspension_reason text,
  active boolean not null default false,
  verified_at timestamptz,

  rating_avg double precision,
  rating_count integer not null default 0,
  created_at timestamptz not null
);
create index on chefs using gin (service_regions) where active;
create index on chefs (portrait_photo_id);
create index on chefs (id_photo_id) where id_photo_id is not null;
create index on chefs (selfie_photo_id) where selfie_photo_id is not null;
create index on chefs (identity_photos_expire_at) where identity_photos_expire_at is not null;
create index on chefs (submitted_at, id) where submitted_at is not null;

-- An invitation applies to whoever signs in with its contact.
create table couriers (
  id uuid primary key default gen_random_uuid(),
  chef_id uuid not null references chefs,
  auth_id text not null,
  name text not null,
  unique (auth_id, chef_id)
);
create index on couriers (chef_id);

create table categories (
  id uuid primary key default gen_random_uuid(),
  chef_id uuid not null references chefs,
  name text not null,
  sort integer not null
);
create index on categories (chef_id);

create table meals (
  id uuid primary key default gen_random_uuid(),
  chef_id uuid not null references chefs,
  category_id uuid not null references categories,
  name text not null,
  description text not null default '',
  price integer not null check (price > 0),
  dietary_tags meal_tag_list not null default '{}',
  -- Null until the chef answers. An empty list is the answer "none of these".
  contains_allergens allergen_list,
  may_contain_allergens allergen_list not null default '{}',
  prep_minutes integer not null,
  available boolean not null,
  daily_portions integer,
  photo_id uuid references photos on delete set null,
  sort integer not null,
  check (not available or contains_allergens is not null)
);
create index on meals (chef_id);
create index meals_limited on meals (chef_id, id) where daily_portions is not null;
create index on meals (category_id);
create index on meals (photo_id);
