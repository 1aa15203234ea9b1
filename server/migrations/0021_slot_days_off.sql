-- Set on a slot that was booked when its date became a day off, so that a cancellation does not open it again.
ALTER TABLE slots ADD COLUMN day_off date REFERENCES days_off ON DELETE SET NULL;
CREATE INDEX slots_day_off ON slots (day_off) WHERE day_off IS NOT NULL;
