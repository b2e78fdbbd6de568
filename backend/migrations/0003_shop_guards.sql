ALTER TABLE deals ADD CONSTRAINT deals_do_not_overlap
  EXCLUDE USING gist (product_id WITH =, tstzrange(starts_at, ends_at) WITH &&);
--> statement-breakpoint
-- A product's rating stays equal to a recount, whoever writes, hides or erases a review.
CREATE FUNCTION count_product_review() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' AND NOT OLD.hidden THEN
    UPDATE products SET rating_sum = rating_sum - OLD.rating, rating_count = rating_count - 1 WHERE id = OLD.product_id;
  END IF;
  IF TG_OP <> 'DELETE' AND NOT NEW.hidden THEN
    UPDATE products SET rating_sum = rating_sum + NEW.rating, rating_count = rating_count + 1 WHERE id = NEW.product_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER product_reviews_counted AFTER INSERT OR DELETE OR UPDATE OF rating, hidden ON product_reviews
  FOR EACH ROW EXECUTE FUNCTION count_product_review();
