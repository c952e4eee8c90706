CREATE TABLE environments (
  id text PRIMARY KEY,
  name text NOT NULL,
  school_name text NOT NULL,
  time_zone text NOT NULL,
  year text NOT NULL,
  year_starts_on date NOT NULL,
  -- Raised by every back-office write, so a server knows when figures it worked out are stale.
  revision integer NOT NULL DEFAULT 0
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('principal', 'coach', 'coachManager', 'teacher'))
);

CREATE TABLE memberships (
  environment_id text NOT NULL REFERENCES environments,
  user_id uuid NOT NULL REFERENCES users,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (environment_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- Unknown addresses get rows too, so the limits answer the same for everyone.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON sign_in_codes (email, created_at);
CREATE INDEX ON sign_in_codes (created_at);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz NOT NULL DEFAULT now(),
  push_token text UNIQUE,
  push_platform text CHECK (push_platform IN ('ios', 'android'))
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE app_config (
  single_row boolean PRIMARY KEY DEFAULT true CHECK (single_row),
  min_version text NOT NULL DEFAULT '0.0.0',
  ios_url text,
  android_url text
);
INSERT INTO app_config DEFAULT VALUES;
