-- Whatever can make a restock alert due asks for a look at its product, in the same transaction.
CREATE FUNCTION check_restock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO restock_checks VALUES ((to_jsonb(NEW) ->> TG_ARGV[0])::uuid);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER back_in_stock AFTER UPDATE OF stock, removed ON variants FOR EACH ROW
  WHEN ((OLD.stock = 0 OR OLD.removed) AND NEW.stock > 0) EXECUTE FUNCTION check_restock('product_id');
--> statement-breakpoint
CREATE TRIGGER new_in_stock AFTER INSERT ON variants FOR EACH ROW
  WHEN (NEW.stock > 0) EXECUTE FUNCTION check_restock('product_id');
--> statement-breakpoint
CREATE TRIGGER back_on_sale AFTER UPDATE OF active ON products FOR EACH ROW
  WHEN (NEW.active AND NOT OLD.active) EXECUTE FUNCTION check_restock('id');
--> statement-breakpoint
CREATE TRIGGER newly_awaited AFTER INSERT ON restock_alerts FOR EACH ROW EXECUTE FUNCTION check_restock('product_id');
--> statement-breakpoint
INSERT INTO restock_checks SELECT DISTINCT product_id FROM restock_alerts;
