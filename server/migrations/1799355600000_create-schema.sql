-- Up Migration

-- The server copies its bundled towns here at start-up, so that other tables can reference them.
CREATE TABLE towns (
  id text PRIMARY KEY,
  name text NOT NULL,
  county text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text NOT NULL UNIQUE CHECK (phone ~ '^\+[1-9][0-9]+$'),
  -- Null while a deletion request awaits completion.
  password_hash text,
  role text CHECK (role IN ('learner', 'companion', 'reviewer')),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
  town_id text REFERENCES towns,
  disclaimer_version integer NOT NULL DEFAULT 0 CHECK (disclaimer_version >= 0),
  biometric_enabled boolean NOT NULL DEFAULT false,
  link_code text NOT NULL UNIQUE CHECK (link_code ~ '^[A-Z0-9]{6}$'),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- Equal for the tokens of one user on one phone. The hash covers the user's id, so it links no two accounts.
  installation_hash bytea
);
CREATE INDEX ON auth_tokens (user_id);
CREATE INDEX ON auth_tokens (expires_at);

-- phone_hash is an HMAC, because these two tables also hold numbers that have no account.
CREATE TABLE sms_codes (
  phone_hash text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('register', 'reset')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (phone_hash, purpose)
);

CREATE TABLE login_attempts (
  phone_hash text PRIMARY KEY,
  failure_count integer NOT NULL CHECK (failure_count >= 0),
  expires_at timestamptz NOT NULL
);

-- subject is a user id or a phone hash.
CREATE TABLE quota_counters (
  subject text NOT NULL,
  quota_name text NOT NULL,
  use_count integer NOT NULL CHECK (use_count > 0),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject, quota_name)
);

CREATE TABLE companion_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  learner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  companion_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (companion_id, learner_id),
  CONSTRAINT link_has_two_users CHECK (learner_id <> companion_id)
);
CREATE INDEX ON companion_links (learner_id);

CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  town_id text NOT NULL REFERENCES towns,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'in_review', 'published', 'rejected')),
  skills text[] NOT NULL CHECK (skills <@ ARRAY[
    'roundabouts', 'junctions', 'right_turns', 'left_turns',
    'traffic_lights', 'dual_carriageways', 'country_roads', 'quiet_roads'
  ]),
  avoid text[] NOT NULL CHECK (avoid <@ ARRAY['motorways', 'tolls', 'dual_carriageways']),
  distance_m integer NOT NULL CHECK (distance_m > 0),
  duration_s integer NOT NULL CHECK (duration_s >= 0),
  -- Web Mercator, whose scale is equal in both axes, so that planar distance orders nearby starts correctly.
  start_point point NOT NULL,
  geometry text NOT NULL,
  thumbnail_geometry text NOT NULL,
  facts jsonb NOT NULL,
  waypoints jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT private_route_is_not_reviewed CHECK (visibility = 'public' OR status = 'draft'),
  CONSTRAINT unpublished_route_has_owner CHECK (owner_id IS NOT NULL OR status = 'published')
);
CREATE INDEX ON routes (owner_id);
CREATE INDEX ON routes (town_id) INCLUDE (id, start_point) WHERE status = 'published';
CREATE INDEX ON routes USING gist (start_point) WHERE status = 'published';
CREATE INDEX ON routes (updated_at) WHERE status = 'in_review';

-- One row, whose version changes with any published route. Servers validate their cached route lists against it.
CREATE TABLE published_routes_version (version integer NOT NULL);
INSERT INTO published_routes_version VALUES (0);

CREATE FUNCTION increment_published_routes_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'published' IN (OLD.status, NEW.status) THEN
    UPDATE published_routes_version SET version = version + 1;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER increment_published_routes_version AFTER INSERT OR UPDATE OR DELETE ON routes
FOR EACH ROW EXECUTE FUNCTION increment_published_routes_version();

CREATE TABLE route_points (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  seq integer NOT NULL CHECK (seq >= 1),
  kind text NOT NULL CHECK (kind IN ('roundabout', 'junction', 'turn_left', 'turn_right', 'finish')),
  direction text NOT NULL,
  landmark text NOT NULL,
  exit_number integer CHECK (exit_number >= 1),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  prompt_text text NOT NULL CHECK (char_length(prompt_text) BETWEEN 1 AND 120),
  offset_m double precision NOT NULL CHECK (offset_m >= 0),
  exit_offset_m double precision NOT NULL,
  turn_angle_deg double precision NOT NULL,
  approach_speed_limit_kmh double precision NOT NULL,
  side_road_offsets_m double precision[] NOT NULL,
  road_name text,
  UNIQUE (route_id, seq),
  CONSTRAINT exit_follows_entry CHECK (exit_offset_m >= offset_m),
  CONSTRAINT only_roundabout_has_exit_number CHECK ((kind = 'roundabout') = (exit_number IS NOT NULL))
);

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  decision text NOT NULL CHECK (decision IN ('approve', 'reject')),
  reason text CHECK (char_length(reason) BETWEEN 1 AND 500),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (route_id, reviewer_id),
  CONSTRAINT only_rejection_has_reason CHECK ((decision = 'reject') = (reason IS NOT NULL))
);
CREATE INDEX ON reviews (reviewer_id);
CREATE UNIQUE INDEX ON reviews (route_id) WHERE decision = 'reject';

CREATE TABLE saved_routes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, route_id)
);
CREATE INDEX ON saved_routes (route_id);

CREATE TABLE practice_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) <= 300),
  parsed jsonb NOT NULL,
  notices jsonb NOT NULL DEFAULT '[]',
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'ready', 'accepted', 'discarded', 'failed')),
  result_route_id uuid UNIQUE REFERENCES routes ON DELETE SET NULL,
  -- Remains after a discard, so that the next request can return a different loop.
  result_geometry text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON practice_requests (user_id, created_at);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set when a companion recorded the learner's session on a shared phone.
  companion_id uuid REFERENCES users ON DELETE SET NULL,
  route_id uuid REFERENCES routes ON DELETE SET NULL,
  -- A copy, so that history survives the route's removal.
  route_title text NOT NULL,
  mode text NOT NULL CHECK (mode IN ('drive', 'simulation')),
  -- Millisecond precision, because the client returns this value as the paging cursor.
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  points_passed integer NOT NULL,
  points_total integer NOT NULL CHECK (points_total >= 1),
  CONSTRAINT end_follows_start CHECK (ended_at >= started_at),
  CONSTRAINT progress_is_within_total CHECK (points_passed BETWEEN 0 AND points_total)
);
CREATE INDEX ON sessions (user_id, started_at DESC);
CREATE INDEX ON sessions (route_id);
CREATE INDEX ON sessions (companion_id) WHERE companion_id IS NOT NULL;

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid UNIQUE REFERENCES users,
  requested_at timestamptz NOT NULL DEFAULT now(),
  state text NOT NULL DEFAULT 'received' CHECK (state IN ('received', 'done')),
  CONSTRAINT only_received_request_has_user CHECK ((state = 'received') = (user_id IS NOT NULL))
);
