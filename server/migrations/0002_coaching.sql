CREATE TYPE slot_kind AS ENUM ('consult', 'session');
-- The API's `completed` is derived: a confirmed booking whose end has passed.
CREATE TYPE booking_status AS ENUM ('pending_payment', 'confirmed', 'cancelled');
CREATE TYPE cancellation_reason AS ENUM ('student', 'editor', 'payment_declined', 'payment_timeout');
CREATE TYPE payment_method AS ENUM ('manual', 'checkout');
CREATE TYPE payment_status AS ENUM ('pending', 'succeeded', 'declined', 'refund_pending', 'refunded');

CREATE TABLE coaching_settings (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version integer NOT NULL DEFAULT 0,
    time_zone text NOT NULL DEFAULT 'UTC',
    notification_email text,
    price_minor_units integer CHECK (price_minor_units > 0),
    currency text NOT NULL DEFAULT 'USD',
    payment_instructions text NOT NULL DEFAULT '',
    consult_meeting_url_template text,
    session_meeting_url_template text,
    consult_checklist text[] NOT NULL DEFAULT '{}',
    session_checklist text[] NOT NULL DEFAULT '{}'
);
INSERT INTO coaching_settings DEFAULT VALUES;

-- Dates in the artist's time zone.
CREATE TABLE days_off (date date PRIMARY KEY);

-- A slot's status is derived, so that it never waits for a job: booked if it has an active booking, held until
-- hold_expires_at, otherwise open.
CREATE TABLE slots (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind slot_kind NOT NULL,
    starts_at timestamptz NOT NULL,
    -- Stored because timestamptz + interval is not IMMUTABLE and cannot appear in an index expression.
    ends_at timestamptz NOT NULL,
    hold_device_id uuid,
    hold_expires_at timestamptz,
    withdrawn_at timestamptz,
    UNIQUE (id, kind, starts_at),
    CONSTRAINT slots_hold_columns_match CHECK ((hold_device_id IS NULL) = (hold_expires_at IS NULL)),
    CONSTRAINT slots_duration_matches_kind CHECK (
        ends_at - starts_at = CASE kind WHEN 'consult' THEN interval '15 minutes' ELSE interval '60 minutes' END),
    CONSTRAINT slots_no_overlap EXCLUDE USING gist (tstzrange(starts_at, ends_at) WITH &&) WHERE (withdrawn_at IS NULL)
);
CREATE UNIQUE INDEX slots_one_hold_per_device ON slots (hold_device_id) WHERE hold_device_id IS NOT NULL;
CREATE INDEX slots_starts_at ON slots (starts_at) WHERE withdrawn_at IS NULL;

CREATE TABLE bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    slot_id uuid NOT NULL,
    -- Copied from the slot, and kept equal by the foreign key, so that the indexes below can use them.
    kind slot_kind NOT NULL,
    starts_at timestamptz NOT NULL,
    status booking_status NOT NULL,
    -- Counts the changes announced by e-mail. It is the SEQUENCE of the calendar invite.
    revision integer NOT NULL DEFAULT 0,
    idempotency_key uuid NOT NULL,
    -- A keyed hash of the normalized address. It outlives erasure, so a used consultation stays used.
    email_hash bytea NOT NULL,
    time_zone text NOT NULL,
    meeting_url text NOT NULL,
    checklist jsonb NOT NULL,
    cancellation_reason cancellation_reason,
    created_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    -- Erasure sets these six to NULL.
    device_id uuid,
    request_hash bytea,
    access_token uuid UNIQUE DEFAULT gen_random_uuid(),
    name text CHECK (char_length(name) BETWEEN 1 AND 80),
    email text,
    goals text CHECK (char_length(goals) <= 1000),
    FOREIGN KEY (slot_id, kind, starts_at) REFERENCES slots (id, kind, starts_at),
    CONSTRAINT bookings_idempotency_key UNIQUE (device_id, idempotency_key),
    CONSTRAINT bookings_erased_together CHECK (
        num_nulls(device_id, request_hash, access_token, name, email, goals) IN (0, 6)),
    CONSTRAINT bookings_cancelled_has_reason CHECK ((status = 'cancelled') = (cancellation_reason IS NOT NULL)),
    CONSTRAINT bookings_confirmed_has_time CHECK (status <> 'confirmed' OR confirmed_at IS NOT NULL),
    CONSTRAINT bookings_consult_is_free CHECK (status <> 'pending_payment' OR kind = 'session')
);
CREATE UNIQUE INDEX bookings_one_active_per_slot ON bookings (slot_id) WHERE status <> 'cancelled';
CREATE UNIQUE INDEX bookings_one_consult_per_email ON bookings (email_hash)
    WHERE kind = 'consult' AND status <> 'cancelled';
CREATE UNIQUE INDEX bookings_one_unpaid_per_device ON bookings (device_id) WHERE status = 'pending_payment';
CREATE UNIQUE INDEX bookings_one_unpaid_per_email ON bookings (email_hash) WHERE status = 'pending_payment';
-- Lets the list of open slots ignore past bookings.
CREATE INDEX bookings_starts_at ON bookings (starts_at) WHERE status <> 'cancelled';

CREATE TABLE payments (
    -- The idempotency key of every call to the gateway.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
    -- Short enough to type into a bank transfer.
    reference text NOT NULL GENERATED ALWAYS AS ('SL-' || upper(left(id::text, 8))) STORED,
    method payment_method NOT NULL,
    status payment_status NOT NULL DEFAULT 'pending',
    amount_minor_units integer NOT NULL CHECK (amount_minor_units > 0),
    currency text NOT NULL,
    deadline_at timestamptz NOT NULL,
    -- NULL until the gateway has answered.
    checkout_url text
);
