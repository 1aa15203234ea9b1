-- $1: earliest start, $2: current time, $3: the caller's device id or NULL.
-- The year is written in hours, because calendar arithmetic would be repeated for every row.
SELECT id, kind AS "kind: SlotKind", starts_at, hold_expires_at
FROM slots
WHERE withdrawn_at IS NULL AND day_off IS NULL
    AND starts_at >= $1 AND starts_at < $1 + interval '8784 hours'
    AND (hold_device_id IS NULL OR hold_expires_at <= $2 OR hold_device_id = $3)
    AND id NOT IN (
        SELECT slot_id FROM bookings
        WHERE status <> 'cancelled' AND starts_at >= $1 AND starts_at < $1 + interval '8784 hours'
    )
ORDER BY starts_at
