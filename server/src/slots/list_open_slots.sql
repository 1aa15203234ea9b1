-- $1: earliest start, $2: current time, $3: the caller's device id or NULL.
-- The subqueries hide the bounds from the planner. Given their values and a long history, it plans every execution anew.
SELECT id, kind AS "kind: SlotKind", starts_at, hold_expires_at
FROM slots
WHERE withdrawn_at IS NULL AND day_off IS NULL
    AND starts_at >= (SELECT $1::timestamptz) AND starts_at < (SELECT $1 + interval '366 days')
    AND (hold_device_id IS NULL OR hold_expires_at <= $2 OR hold_device_id = $3)
    AND id NOT IN (
        SELECT slot_id FROM bookings
        WHERE status <> 'cancelled' AND starts_at >= (SELECT $1) AND starts_at < (SELECT $1 + interval '366 days')
    )
ORDER BY starts_at
