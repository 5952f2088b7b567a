-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Sorts as people do: case plays no part, and "Court 2" comes before "Court 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

-- A version 7 UUID. Ids that rise with time keep the busy tables' index writes on a few pages.
CREATE FUNCTION time_ordered_id() RETURNS uuid LANGUAGE sql VOLATILE RETURN (
  lpad(to_hex(floor(date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0')
    || '7' || right(gen_random_uuid()::text, 21)
)::uuid;

CREATE TYPE member_role AS ENUM ('manager', 'consumer');
CREATE TYPE rule_kind AS ENUM ('recurring', 'one_off');
CREATE TYPE booking_status AS ENUM ('active', 'cancelled');
CREATE TYPE notification_kind AS ENUM ('created', 'rescheduled', 'cancelled');

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text COLLATE natural_order NOT NULL CHECK (char_length(name) BETWEEN 2 AND 60),
  search_name text NOT NULL DEFAULT '',
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z2-9]{8}$'),
  is_public boolean NOT NULL DEFAULT false,
  time_zone text NOT NULL,
  created_by uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX organisations_public ON organisations (name, id) WHERE is_public;
CREATE INDEX organisations_by_creator ON organisations (created_by);

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  email_verified boolean NOT NULL DEFAULT false,
  password_hash text NOT NULL,
  display_name text COLLATE natural_order NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 80),
  role member_role,
  org_id uuid REFERENCES organisations,
  waiting_org_id uuid REFERENCES organisations,
  notice text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (org_id, id),
  CHECK ((role IS NULL) = (org_id IS NULL)),
  CHECK (org_id IS NULL OR waiting_org_id IS NULL)
);
CREATE INDEX profiles_managers ON profiles (org_id) WHERE role = 'manager';
CREATE INDEX profiles_waiting ON profiles (waiting_org_id) WHERE waiting_org_id IS NOT NULL;

ALTER TABLE organisations ADD FOREIGN KEY (created_by) REFERENCES profiles ON DELETE SET NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE mailed_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('verify', 'reset')),
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX mailed_tokens_by_user ON mailed_tokens (user_id);

-- The key is a digest, so that no email or address is kept.
CREATE TABLE attempts (
  key bytea PRIMARY KEY,
  count integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);

CREATE TABLE capabilities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text COLLATE natural_order NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 5 AND 1440),
  start_minute integer CHECK (start_minute BETWEEN 0 AND 59),
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (org_id, id)
);
CREATE INDEX capabilities_by_name ON capabilities (org_id, name, id) WHERE NOT archived;

CREATE TABLE resources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text COLLATE natural_order NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (org_id, id)
);
CREATE INDEX resources_by_name ON resources (org_id, name, id) WHERE NOT archived;

CREATE TABLE availability_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL,
  resource_id uuid NOT NULL,
  kind rule_kind NOT NULL DEFAULT 'recurring',
  capability_ids uuid[] NOT NULL CHECK (cardinality(capability_ids) > 0),
  weekdays integer[] NOT NULL CHECK (cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'),
  day_start time NOT NULL,
  day_end time NOT NULL,
  valid_from date,
  valid_to date,
  FOREIGN KEY (org_id, resource_id) REFERENCES resources (org_id, id) ON DELETE CASCADE,
  CHECK (day_end > day_start),
  CHECK (valid_to >= valid_from),
  CHECK (kind = 'recurring' OR (valid_from IS NOT NULL AND valid_to IS NOT NULL))
);
CREATE INDEX availability_rules_by_resource ON availability_rules (resource_id, position);
CREATE INDEX availability_rules_by_organisation ON availability_rules (org_id, position);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT time_ordered_id(),
  org_id uuid NOT NULL,
  resource_id uuid NOT NULL,
  capability_id uuid NOT NULL,
  consumer_id uuid,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  status booking_status NOT NULL DEFAULT 'active',
  cancelled_by uuid REFERENCES profiles ON DELETE SET NULL,
  note text CHECK (char_length(note) <= 500),
  version integer NOT NULL DEFAULT 1,
  idempotency_key text,
  requested_slot text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Each key includes the organisation, so a booking cannot mix two of them.
  FOREIGN KEY (org_id, resource_id) REFERENCES resources (org_id, id),
  FOREIGN KEY (org_id, capability_id) REFERENCES capabilities (org_id, id),
  FOREIGN KEY (org_id, consumer_id) REFERENCES profiles (org_id, id) ON DELETE SET NULL (consumer_id),
  CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'),
  CHECK (status = 'cancelled' OR cancelled_by IS NULL),
  CONSTRAINT bookings_never_overlap
    EXCLUDE USING gist (resource_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (status = 'active')
);
CREATE UNIQUE INDEX bookings_by_key ON bookings (consumer_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX bookings_by_consumer ON bookings (consumer_id, starts_at, id);
CREATE INDEX bookings_by_organisation ON bookings (org_id, starts_at, id);
CREATE INDEX bookings_by_resource ON bookings (resource_id, starts_at, id);
CREATE INDEX bookings_by_capability ON bookings (capability_id, starts_at);
CREATE INDEX bookings_by_canceller ON bookings (cancelled_by) WHERE cancelled_by IS NOT NULL;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT time_ordered_id(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  actor_id uuid REFERENCES profiles ON DELETE SET NULL,
  kind notification_kind NOT NULL,
  body text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  pushed_at timestamptz(3)
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, position);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT read;
CREATE INDEX notifications_by_booking ON notifications (booking_id);
CREATE INDEX notifications_by_actor ON notifications (actor_id);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX device_tokens_by_user ON device_tokens (user_id);
CREATE INDEX device_tokens_by_session ON device_tokens (session_id);

-- Where socket.io's adapter parks, for half a minute, a message too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
