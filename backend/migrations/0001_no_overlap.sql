CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
-- Nobody holds two assignments at once, in any group. Half-open ranges let 10-12 and 12-14 stand side by side.
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_no_overlap"
  EXCLUDE USING gist ("taken_by" WITH =, tstzrange("start_at", "end_at", '[)') WITH &&) WHERE ("status" = 'taken');
