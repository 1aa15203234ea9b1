CREATE TYPE experience_level AS ENUM ('new', 'intermediate', 'advanced');
CREATE TYPE application_status AS ENUM ('submitted', 'reviewed');

CREATE TABLE applications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    device_id uuid NOT NULL,
    idempotency_key uuid NOT NULL,
    request_hash bytea NOT NULL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    email text NOT NULL,
    level experience_level NOT NULL,
    goals text NOT NULL CHECK (char_length(goals) BETWEEN 1 AND 1000),
    sample_url text,
    status application_status NOT NULL DEFAULT 'submitted',
    created_at timestamptz NOT NULL,
    CONSTRAINT applications_idempotency_key UNIQUE (device_id, idempotency_key)
);
