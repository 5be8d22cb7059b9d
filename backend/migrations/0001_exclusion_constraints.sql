-- Drizzle cannot declare these. Unlike a partial unique index, an exclusion constraint can be
-- deferred, which lets one transaction swap two tanks.
ALTER TABLE "tanks" ADD CONSTRAINT "tanks_position_exclusion"
	EXCLUDE ("rack_id" WITH =, "row" WITH =, "col" WITH =, "lab_id" WITH =)
	WHERE (NOT "deleted" AND "state" <> 'retired') DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
-- The "C" collation folds only ASCII, so that no locale makes this stricter than normalizeCode.
ALTER TABLE "tanks" ADD CONSTRAINT "tanks_label_exclusion"
	EXCLUDE (lower("label_code" COLLATE "C") WITH =, "lab_id" WITH =)
	WHERE (NOT "deleted") DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
ALTER TABLE "tank_assignments" ADD CONSTRAINT "tank_assignments_open_exclusion"
	EXCLUDE ("tank_id" WITH =, "lab_id" WITH =)
	WHERE (NOT "deleted" AND "to" IS NULL) DEFERRABLE INITIALLY DEFERRED;
