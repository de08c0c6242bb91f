CREATE TYPE "public"."unit_status" AS ENUM('available', 'reserved', 'sold');--> statement-breakpoint
CREATE TYPE "public"."unit_type" AS ENUM('apartment', 'commercial', 'parking', 'storage', 'hotel');--> statement-breakpoint
CREATE TYPE "public"."inspection_status" AS ENUM('assigned', 'in_progress', 'completed');--> statement-breakpoint
CREATE TYPE "public"."item_state" AS ENUM('unchecked', 'ok', 'defect');--> statement-breakpoint
CREATE TYPE "public"."remark_severity" AS ENUM('minor', 'major', 'critical');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('inspector', 'head');--> statement-breakpoint
CREATE TYPE "public"."sync_result_status" AS ENUM('applied', 'superseded', 'rejected');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"predecessor_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"value" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "complexes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"district" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"photo_media_ids" text[] DEFAULT '{}' NOT NULL,
	"sales_phone" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "complexes_name_key_unique" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"complex_id" uuid NOT NULL,
	"source_name" text NOT NULL,
	"source_key" text NOT NULL,
	"type" "unit_type" NOT NULL,
	"rooms" integer,
	"area_m2" numeric(9, 2) NOT NULL,
	"floor" integer,
	"building_floor_count" integer,
	"building" text DEFAULT '' NOT NULL,
	"section" text DEFAULT '' NOT NULL,
	"unit_number" text,
	"price" bigint NOT NULL,
	"completion_quarter" text,
	"photo_media_ids" text[] DEFAULT '{}' NOT NULL,
	"plan_media_id" text,
	"characteristics" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"status" "unit_status" NOT NULL,
	"is_listed" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "units_source_unique" UNIQUE("source_name","source_key"),
	CONSTRAINT "units_price_check" CHECK ("units"."price" >= 0),
	CONSTRAINT "units_area_check" CHECK ("units"."area_m2" >= 0),
	CONSTRAINT "units_rooms_check" CHECK ("units"."rooms" >= 0),
	CONSTRAINT "units_quarter_check" CHECK ("units"."completion_quarter" ~ '^[0-9]{4}-Q[1-4]$')
);
--> statement-breakpoint
CREATE TABLE "checklist_templates" (
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"unit_type" "unit_type" NOT NULL,
	"sections" jsonb NOT NULL,
	"item_count" integer GENERATED ALWAYS AS (jsonb_array_length(jsonb_path_query_array(sections, '$[*].items[*]'))) STORED NOT NULL,
	CONSTRAINT "checklist_templates_id_version_pk" PRIMARY KEY("id","version"),
	CONSTRAINT "checklist_templates_version_check" CHECK ("checklist_templates"."version" >= 1)
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"inspector_id" uuid NOT NULL,
	"team_id" uuid,
	"template_id" text NOT NULL,
	"template_version" integer NOT NULL,
	"plan_media_id" text,
	"status" "inspection_status" DEFAULT 'assigned' NOT NULL,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"responsible_id" uuid,
	"revision" integer DEFAULT 1 NOT NULL,
	"remark_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "inspections_completion_check" CHECK (num_nonnulls("inspections"."completed_at", "inspections"."responsible_id", "inspections"."team_id") = case when "inspections"."status" = 'completed' then 3 else 0 end),
	CONSTRAINT "inspections_start_check" CHECK (("inspections"."status" = 'assigned') = ("inspections"."started_at" is null))
);
--> statement-breakpoint
CREATE TABLE "item_results" (
	"inspection_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"state" "item_state" NOT NULL,
	"defect_flags" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "item_results_inspection_id_item_id_pk" PRIMARY KEY("inspection_id","item_id"),
	CONSTRAINT "item_results_flags_check" CHECK ("item_results"."state" = 'defect' or "item_results"."defect_flags" = '[]')
);
--> statement-breakpoint
CREATE TABLE "deleted_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"remote_key" uuid
);
--> statement-breakpoint
CREATE TABLE "remark_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"remark_id" uuid NOT NULL,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "remark_photos_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"remote_key" uuid,
	CONSTRAINT "remark_photos_remote_key_unique" UNIQUE("remote_key")
);
--> statement-breakpoint
CREATE TABLE "remarks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inspection_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"sequence_number" integer NOT NULL,
	"text" text NOT NULL,
	"severity" "remark_severity" NOT NULL,
	"plan_x" double precision,
	"plan_y" double precision,
	"author_id" uuid NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"device_id" text,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "remarks_sequence_unique" UNIQUE("inspection_id","sequence_number"),
	CONSTRAINT "remarks_text_check" CHECK (char_length("remarks"."text") between 1 and 1000),
	CONSTRAINT "remarks_pin_check" CHECK (("remarks"."plan_x" is null) = ("remarks"."plan_y" is null) and "remarks"."plan_x" between 0 and 1 and "remarks"."plan_y" between 0 and 1)
);
--> statement-breakpoint
CREATE TABLE "management_contacts" (
	"team_id" uuid NOT NULL,
	"title" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"email" text DEFAULT '' NOT NULL,
	CONSTRAINT "management_contacts_team_id_title_pk" PRIMARY KEY("team_id","title")
);
--> statement-breakpoint
CREATE TABLE "reward_rates" (
	"team_id" uuid NOT NULL,
	"month" text NOT NULL,
	"per_inspection" integer NOT NULL,
	"per_remark" integer NOT NULL,
	CONSTRAINT "reward_rates_team_id_month_pk" PRIMARY KEY("team_id","month"),
	CONSTRAINT "reward_rates_month_check" CHECK ("reward_rates"."month" ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
	CONSTRAINT "reward_rates_amount_check" CHECK ("reward_rates"."per_inspection" >= 0 and "reward_rates"."per_remark" >= 0)
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "teams_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "sync_operations" (
	"id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"status" "sync_result_status" NOT NULL,
	"code" text,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sync_operations_id_staff_id_pk" PRIMARY KEY("id","staff_id")
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_inspector_id_staff_members_id_fk" FOREIGN KEY ("inspector_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_responsible_id_staff_members_id_fk" FOREIGN KEY ("responsible_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_template_fk" FOREIGN KEY ("template_id","template_version") REFERENCES "public"."checklist_templates"("id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_results" ADD CONSTRAINT "item_results_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remark_photos" ADD CONSTRAINT "remark_photos_remark_id_remarks_id_fk" FOREIGN KEY ("remark_id") REFERENCES "public"."remarks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remarks" ADD CONSTRAINT "remarks_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remarks" ADD CONSTRAINT "remarks_author_id_staff_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "management_contacts" ADD CONSTRAINT "management_contacts_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_rates" ADD CONSTRAINT "reward_rates_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_operations" ADD CONSTRAINT "sync_operations_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_staff_index" ON "refresh_tokens" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "units_complex_index" ON "units" USING btree ("complex_id","status");--> statement-breakpoint
CREATE INDEX "inspections_unit_index" ON "inspections" USING btree ("unit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "inspections_open_unit_unique" ON "inspections" USING btree ("unit_id") WHERE "inspections"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "inspections_inspector_index" ON "inspections" USING btree ("inspector_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "inspections_team_index" ON "inspections" USING btree ("team_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "deleted_photos_pending_index" ON "deleted_photos" USING btree ("remote_key") WHERE "deleted_photos"."remote_key" is not null;--> statement-breakpoint
CREATE INDEX "remark_photos_remark_index" ON "remark_photos" USING btree ("remark_id");--> statement-breakpoint
CREATE INDEX "staff_members_team_index" ON "staff_members" USING btree ("team_id");