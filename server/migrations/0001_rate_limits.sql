CREATE TABLE rate_limit_counters (
    -- A keyed hash of the limit's name and its subject, so that no IP or e-mail address is stored.
    key bytea PRIMARY KEY,
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
