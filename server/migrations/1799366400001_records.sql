-- Up Migration

-- One row. The restore step in docs/hosting.md changes sync_epoch.
CREATE TABLE server_state (sync_epoch uuid PRIMARY KEY);
INSERT INTO server_state VALUES (gen_random_uuid());

CREATE TABLE entries (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  -- The device's fixed-width ISO 8601 string, whose byte order is chronological.
  updated_at text COLLATE "C" NOT NULL,
  server_updated_at timestamptz(3) NOT NULL,
  -- The whole record as JSON. Not jsonb, which refuses a lone surrogate such as "\ud83d".
  record_json text NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON entries (owner_id, server_updated_at);

CREATE TABLE bullets (
  LIKE entries INCLUDING ALL,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE photos (
  LIKE entries INCLUDING ALL,
  deleted boolean GENERATED ALWAYS AS ((record_json::jsonb ->> 'deleted')::boolean) STORED,
  remote_key uuid GENERATED ALWAYS AS ((record_json::jsonb ->> 'remoteKey')::uuid) STORED,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

-- owner_id has no foreign key: a row outlives its account until the clean-up job has removed the file.
CREATE TABLE media_files (
  owner_id uuid NOT NULL,
  remote_key uuid NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, remote_key)
);
