ALTER TYPE "public"."media_kind" ADD VALUE 'recipe_photo';--> statement-breakpoint
CREATE TABLE "recipe_pictures" (
	"id" text PRIMARY KEY NOT NULL,
	"photo_id" uuid,
	"image" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "recipes" ADD COLUMN "photo_id" uuid;--> statement-breakpoint
ALTER TABLE "recipes" ADD COLUMN "picture_id" text;--> statement-breakpoint
ALTER TABLE "recipe_pictures" ADD CONSTRAINT "recipe_pictures_photo_id_media_files_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_photo_id_media_files_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media_files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_picture_id_recipe_pictures_id_fk" FOREIGN KEY ("picture_id") REFERENCES "public"."recipe_pictures"("id") ON DELETE set null ON UPDATE no action;