create type review_author_role as enum ('customer', 'chef');

-- A customer's review of a chef is public. A chef's review of a customer never is.
create table reviews (
  id uuid primary key default gen_random_uuid(),
  engagement_id uuid not null references engagements,
  author_role review_author_role not null,
  -- Copies of the engagement's parties, so that a chef's list reads one index.
  chef_id uuid not null references chefs,
  customer_id uuid not null references users,
  stars integer not null check (stars between 1 and 5),
  text text not null default '',
  photo_ids uuid[] not null default '{}',
  reply text,
  replied_at timestamptz,
  created_at timestamptz not null,
  edited_at timestamptz,
  -- Set by an operator. A hidden review is in no list and no average.
  hidden_at timestamptz,
  unique (engagement_id, author_role),
  check ((reply is null) = (replied_at is null))
);
create index reviews_public on reviews (chef_id, created_at desc, id desc) include (stars)
  where author_role = 'customer' and hidden_at is null;
create index on reviews (customer_id);
create index on reviews (chef_id);
