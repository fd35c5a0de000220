ALTER TABLE "grocery_checks" ADD COLUMN "name" text, ADD COLUMN "unit" text, ADD COLUMN "purchase" jsonb;--> statement-breakpoint
UPDATE "grocery_checks" SET "name" = substring("key" from '^(.*)\|'), "unit" = substring("key" from '[^|]*$');--> statement-breakpoint
UPDATE "grocery_checks" AS checks
SET "purchase" = jsonb_build_object(
	'quantity', amount -> 'quantity',
	'range', jsonb_build_object('from', lists."range_start", 'to', lists."range_end")
)
FROM "grocery_lists" AS lists, jsonb_array_elements(lists."amounts") AS amount
WHERE lists."member_id" = checks."member_id"
	AND amount ->> 'unit' = checks."unit"
	AND lower(regexp_replace(amount ->> 'name', '\s+', ' ', 'g')) = checks."name";--> statement-breakpoint
-- A check of an item that is on no list was never shown.
DELETE FROM "grocery_checks" WHERE "purchase" IS NULL;--> statement-breakpoint
ALTER TABLE "grocery_checks"
	DROP COLUMN "key",
	ALTER COLUMN "name" SET NOT NULL,
	ALTER COLUMN "unit" SET NOT NULL,
	ALTER COLUMN "purchase" SET NOT NULL,
	ADD CONSTRAINT "grocery_checks_member_id_name_unit_pk" PRIMARY KEY("member_id","name","unit");
