CREATE TABLE "products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"fiber_g" double precision,
	"has_alcohol" boolean NOT NULL,
	"serving_grams" double precision,
	"package_grams" double precision,
	"scan_count" integer NOT NULL,
	"stems" text[] NOT NULL
);
--> statement-breakpoint
CREATE INDEX "products_stems_index" ON "products" USING gin (array_to_tsvector("stems"));--> statement-breakpoint
CREATE INDEX "products_popular_stems_index" ON "products" USING gin (array_to_tsvector("stems")) WHERE scan_count >= 5;