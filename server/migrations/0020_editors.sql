CREATE TABLE editors (
    -- Trimmed and in lower case.
    email text PRIMARY KEY,
    password_hash text NOT NULL,
    -- Sessions refer to an editor by this key, so replacing it ends all of them.
    session_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid()
);

-- The table that tower-sessions-sqlx-store reads and writes.
CREATE SCHEMA tower_sessions;
CREATE TABLE tower_sessions.session (
    id text PRIMARY KEY,
    data bytea NOT NULL,
    expiry_date timestamptz NOT NULL
);
