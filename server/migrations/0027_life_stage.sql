CREATE TYPE "public"."life_stage" AS ENUM('regular_cycles', 'hormonal_contraception', 'pregnant', 'breastfeeding', 'postpartum', 'perimenopause', 'postmenopause', 'pregnant_or_breastfeeding');--> statement-breakpoint
ALTER TABLE "intakes" ADD COLUMN "life_stage" "life_stage";--> statement-breakpoint
UPDATE "intakes" SET "life_stage" = 'pregnant_or_breastfeeding' WHERE "is_pregnant_or_breastfeeding";--> statement-breakpoint
ALTER TABLE "intakes" DROP COLUMN "is_pregnant_or_breastfeeding";
