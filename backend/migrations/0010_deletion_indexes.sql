CREATE INDEX "operator_log_by_target" ON "operator_log" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_by_author" ON "reports" USING btree ("author_id");