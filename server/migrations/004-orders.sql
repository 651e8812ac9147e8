create table orders (
  engagement_id uuid primary key references engagements on delete cascade,
  subtotal integer not null,
  delivery_fee integer not null,
  service_fee integer not null,
  tip integer not null,
  road_distance_meters integer not null,
  travel_minutes integer not null,
  -- The longest prep time among the lines.
  prep_minutes integer not null,
  delay_minutes integer not null default 0,
  -- The start of the half-hour delivery window. Null means as soon as possible.
  window_start_at timestamptz,
  -- The day whose portions and cook list the order belongs to.
  service_date date not null,
  eta_at timestamptz,
  courier_id uuid references couriers on delete set null,
  -- Set only while the order is out for delivery.
  courier_lat double precision,
  courier_lng double precision
);
create index on orders (courier_id) where courier_id is not null;

-- A position is its courier's. The trigger also fires when the foreign key unassigns a removed courier.
create function erase_courier_position() returns trigger
language plpgsql as $$
begin
  new.courier_lat := null;
  new.courier_lng := null;
  return new;
end
$$;
create trigger erase_courier_position before update of courier_id on orders
  for each row execute function erase_courier_position();

-- Snapshots. meal_id has no foreign key because a meal can be deleted.
create table order_lines (
  id uuid primary key default gen_random_uuid(),
  engagement_id uuid not null references orders on delete cascade,
  sort integer not null,
  meal_id uuid not null,
  name text not null,
  category_name text not null,
  unit_price integer not null,
  quantity integer not null check (quantity > 0),
  note text not null,
  contains_allergens allergen_list not null,
  may_contain_allergens allergen_list not null,
  unique (engagement_id, sort)
);

create table portion_reservations (
  engagement_id uuid not null references orders on delete cascade,
  meal_id uuid not null references meals on delete cascade,
  -- The date, in the chef's zone, on which the opening period starts.
  service_date date not null,
  quantity integer not null,
  primary key (engagement_id, meal_id)
);
create index on portion_reservations (meal_id, service_date);
