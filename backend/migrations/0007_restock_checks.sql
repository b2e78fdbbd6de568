CREATE TABLE "restock_checks" (
	"product_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE INDEX "deleted_users" ON "users" USING btree ("id") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "alerts_by_product" ON "restock_alerts" USING btree ("product_id");