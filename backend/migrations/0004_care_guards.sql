-- Guards of childcare that the table definitions cannot express.
ALTER TABLE bookings ADD CONSTRAINT caregiver_in_one_place
  EXCLUDE USING gist (caregiver_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (claimed);
--> statement-breakpoint
ALTER TABLE booked_children ADD CONSTRAINT child_in_one_place
  EXCLUDE USING gist (child_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (claimed);
--> statement-breakpoint
-- Search reads a neighborhood's few caregivers without passing its many parents.
CREATE INDEX caregivers_by_neighborhood ON users (neighborhood_id) WHERE role <> 'parent';
