-- A call that was in flight while its account was deleted must leave nothing behind. The lock waits for the deletion.
CREATE FUNCTION refuse_deleted_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid AND deleted_at IS NULL FOR KEY SHARE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'the account was deleted' USING ERRCODE = 'serialization_failure';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON orders FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('user_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON bookings FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('parent_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON children FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('user_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON addresses FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('user_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON uploads FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('owner_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON sessions FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('user_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON caregivers FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON booking_messages FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('sender_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON posts FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('author_id');
--> statement-breakpoint
CREATE TRIGGER owner_is_present BEFORE INSERT ON comments FOR EACH ROW EXECUTE FUNCTION refuse_deleted_owner('author_id');
