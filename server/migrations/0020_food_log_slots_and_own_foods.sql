CREATE TYPE "public"."own_food_kind" AS ENUM('food', 'favorite', 'meal', 'recipe');--> statement-breakpoint
CREATE TABLE "own_foods" (
	"member_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" "own_food_kind" NOT NULL,
	"name" text NOT NULL,
	"items" jsonb NOT NULL,
	"portions" jsonb NOT NULL,
	"cooked_grams" double precision,
	"serving_count" double precision,
	"barcode" text,
	"is_starred" boolean NOT NULL,
	"is_deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "own_foods_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
ALTER TABLE "food_logs" ADD COLUMN "quantity" double precision;--> statement-breakpoint
ALTER TABLE "food_logs" ADD COLUMN "unit" text;--> statement-breakpoint
ALTER TABLE "food_logs" ADD COLUMN "kcal_without_macros" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "food_logs" ADD COLUMN "fiber_g" double precision;--> statement-breakpoint
ALTER TABLE "food_logs" ADD COLUMN "slot" "meal_slot";--> statement-breakpoint
ALTER TABLE "own_foods" ADD CONSTRAINT "own_foods_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;