-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- No record of this user has a later server_updated_at.
  last_server_updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- One row for each requested code, for the hourly limits.
CREATE TABLE code_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  client_ip text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON code_requests (email);
CREATE INDEX ON code_requests (client_ip);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);
