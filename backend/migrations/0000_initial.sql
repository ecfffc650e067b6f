CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"target_id" text NOT NULL,
	"occurrence" text NOT NULL,
	"plants" jsonb NOT NULL,
	"details" jsonb NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone,
	"state" text NOT NULL,
	"outcome" text,
	"resolving_log_id" uuid,
	"push_id" uuid
);
--> statement-breakpoint
CREATE TABLE "forecasts" (
	"cell_key" text PRIMARY KEY NOT NULL,
	"fetched_at" timestamp(3) with time zone,
	"days" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hourly" jsonb,
	"refresh_at" timestamp(3) with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"alert_id" uuid,
	"ticket_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deliver_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"attempt_count" integer NOT NULL,
	"window_started_at" timestamp(3) with time zone NOT NULL,
	"request_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_identities" (
	"provider_id" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "social_identities_provider_id_subject_pk" PRIMARY KEY("provider_id","subject")
);
--> statement-breakpoint
CREATE TABLE "care_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bed_id" uuid NOT NULL,
	"plant_id" uuid,
	"type" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"local_date" date NOT NULL,
	"note" text NOT NULL,
	"chore_id" text
);
--> statement-breakpoint
CREATE TABLE "care_tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bed_id" uuid NOT NULL,
	"plant_id" uuid,
	"type" text NOT NULL,
	"interval_days" integer NOT NULL,
	"created_on" date NOT NULL,
	"snoozed_until" date,
	"recent_logs" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "harvests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plant_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"local_date" date NOT NULL,
	"weight_g" integer NOT NULL,
	"count" integer NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"photo_key" uuid,
	"at" timestamp(3) with time zone NOT NULL,
	"question_id" uuid NOT NULL,
	"details" jsonb
);
--> statement-breakpoint
CREATE TABLE "coach_usages" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"used_question_count" integer NOT NULL,
	"question_limit" integer,
	"resets_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "coach_usages_within_limit" CHECK ("coach_usages"."used_question_count" <= "coach_usages"."question_limit")
);
--> statement-breakpoint
CREATE TABLE "beds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"season_id" uuid NOT NULL,
	"name" text NOT NULL,
	"width_cells" integer NOT NULL,
	"length_cells" integer NOT NULL,
	"sun_class" text NOT NULL,
	"version" integer NOT NULL,
	"last_watered_on" date,
	"chore_logs" jsonb,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted_on" date
);
--> statement-breakpoint
CREATE TABLE "plants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bed_id" uuid NOT NULL,
	"crop_id" text NOT NULL,
	"variety" text DEFAULT '' NOT NULL,
	"cell_x" integer NOT NULL,
	"cell_y" integer NOT NULL,
	"status" text DEFAULT 'planned' NOT NULL,
	"planted_on" date,
	"ended_on" date,
	"last_fed_on" date,
	"last_harvest_on" date,
	"last_photo_on" date,
	"health_score" integer
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"status" text NOT NULL,
	"summary" text
);
--> statement-breakpoint
CREATE TABLE "journeys" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"step" integer NOT NULL,
	"step_state" jsonb NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"spot" jsonb,
	"bed_id" uuid
);
--> statement-breakpoint
CREATE TABLE "spot_assessments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"photo_keys" jsonb NOT NULL,
	"photo_lights" jsonb NOT NULL,
	"observed_sun_hours" double precision NOT NULL,
	"sun_class" text NOT NULL,
	"notes" text NOT NULL,
	"has_mismatch" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plant_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plant_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"local_date" date NOT NULL,
	"iso_week" text NOT NULL,
	"score" integer NOT NULL,
	"findings" jsonb NOT NULL,
	"anomaly" boolean NOT NULL,
	"leaf_cover" real NOT NULL
);
--> statement-breakpoint
CREATE TABLE "celebrations" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"content" jsonb NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"acknowledged_at" timestamp(3) with time zone,
	CONSTRAINT "celebrations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "frozen_days" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "frozen_days_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "mission_tallies" (
	"user_id" uuid NOT NULL,
	"period" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"mission_ids" jsonb NOT NULL,
	"record_counts" jsonb NOT NULL,
	"recent_activities" jsonb NOT NULL,
	CONSTRAINT "mission_tallies_user_id_period_start_date_pk" PRIMARY KEY("user_id","period","start_date")
);
--> statement-breakpoint
CREATE TABLE "progress_metrics" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"value" bigint NOT NULL,
	CONSTRAINT "progress_metrics_user_id_name_pk" PRIMARY KEY("user_id","name")
);
--> statement-breakpoint
CREATE TABLE "user_badges" (
	"user_id" uuid NOT NULL,
	"badge_id" text NOT NULL,
	"earned_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "user_badges_user_id_badge_id_pk" PRIMARY KEY("user_id","badge_id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"reply" text,
	"at" timestamp(3) with time zone NOT NULL,
	"replied_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tier_changes" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"agent_email" text NOT NULL,
	"previous_tier" text NOT NULL,
	"next_tier" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"tier" text DEFAULT 'free' NOT NULL,
	"units" text DEFAULT 'metric' NOT NULL,
	"muted_alert_types" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"zone" text,
	"lat" double precision,
	"lon" double precision,
	"forecast_cell_key" text GENERATED ALWAYS AS (round(lat * 10)::int::text || ',' || round(lon * 10)::int::text) STORED,
	"place_name" text DEFAULT '' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"last_frost_date" text,
	"first_frost_date" text,
	"has_custom_frost_dates" boolean DEFAULT false NOT NULL,
	"monthly_normals" jsonb,
	"xp" integer DEFAULT 0 NOT NULL,
	"streak" integer DEFAULT 0 NOT NULL,
	"freezes" integer DEFAULT 0 NOT NULL,
	"last_active_on" date,
	"last_check_in" date,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "active_days" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"activity_count" integer NOT NULL,
	CONSTRAINT "active_days_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "xp_entries" (
	"user_id" uuid NOT NULL,
	"source_key" text NOT NULL,
	"amount" integer NOT NULL,
	"local_date" date NOT NULL,
	"revision" bigserial NOT NULL,
	CONSTRAINT "xp_entries_user_id_source_key_pk" PRIMARY KEY("user_id","source_key")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_identities" ADD CONSTRAINT "social_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_logs" ADD CONSTRAINT "care_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_logs" ADD CONSTRAINT "care_logs_bed_id_beds_id_fk" FOREIGN KEY ("bed_id") REFERENCES "public"."beds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_logs" ADD CONSTRAINT "care_logs_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_bed_id_beds_id_fk" FOREIGN KEY ("bed_id") REFERENCES "public"."beds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_usages" ADD CONSTRAINT "coach_usages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "beds" ADD CONSTRAINT "beds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "beds" ADD CONSTRAINT "beds_season_id_seasons_id_fk" FOREIGN KEY ("season_id") REFERENCES "public"."seasons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plants" ADD CONSTRAINT "plants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plants" ADD CONSTRAINT "plants_bed_id_beds_id_fk" FOREIGN KEY ("bed_id") REFERENCES "public"."beds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journeys" ADD CONSTRAINT "journeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_assessments" ADD CONSTRAINT "spot_assessments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plant_photos" ADD CONSTRAINT "plant_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plant_photos" ADD CONSTRAINT "plant_photos_plant_id_plants_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."plants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "celebrations" ADD CONSTRAINT "celebrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "frozen_days" ADD CONSTRAINT "frozen_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_tallies" ADD CONSTRAINT "mission_tallies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_metrics" ADD CONSTRAINT "progress_metrics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tier_changes" ADD CONSTRAINT "tier_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "active_days" ADD CONSTRAINT "active_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_entries" ADD CONSTRAINT "xp_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_user_id_type_target_id_occurrence_index" ON "alerts" USING btree ("user_id","type","target_id","occurrence");--> statement-breakpoint
CREATE INDEX "alerts_user_id_due_at_id_index" ON "alerts" USING btree ("user_id","due_at","id");--> statement-breakpoint
CREATE INDEX "alerts_open_index" ON "alerts" USING btree ("user_id") WHERE state in ('pending', 'sent');--> statement-breakpoint
CREATE INDEX "alerts_pending_index" ON "alerts" USING btree ("user_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "push_messages_user_id_index" ON "push_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_messages_expires_at_index" ON "push_messages" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_token_hash_index" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sessions_previous_token_hash_index" ON "sessions" USING btree ("previous_token_hash");--> statement-breakpoint
CREATE INDEX "social_identities_user_id_index" ON "social_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "care_logs_user_id_at_id_index" ON "care_logs" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "care_logs_user_id_local_date_index" ON "care_logs" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "care_logs_bed_id_at_id_index" ON "care_logs" USING btree ("bed_id","at","id");--> statement-breakpoint
CREATE INDEX "care_logs_bed_id_type_local_date_index" ON "care_logs" USING btree ("bed_id","type","local_date");--> statement-breakpoint
CREATE INDEX "care_logs_bed_id_type_plant_id_local_date_index" ON "care_logs" USING btree ("bed_id","type","plant_id","local_date");--> statement-breakpoint
CREATE INDEX "care_logs_plant_id_at_index" ON "care_logs" USING btree ("plant_id","at");--> statement-breakpoint
CREATE INDEX "care_tasks_user_id_index" ON "care_tasks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "care_tasks_bed_id_index" ON "care_tasks" USING btree ("bed_id");--> statement-breakpoint
CREATE INDEX "care_tasks_plant_id_index" ON "care_tasks" USING btree ("plant_id");--> statement-breakpoint
CREATE INDEX "harvests_user_id_at_id_index" ON "harvests" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "harvests_plant_id_at_index" ON "harvests" USING btree ("plant_id","at");--> statement-breakpoint
CREATE INDEX "coach_messages_user_id_at_id_index" ON "coach_messages" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_messages_question_id_role_index" ON "coach_messages" USING btree ("question_id","role");--> statement-breakpoint
CREATE INDEX "coach_messages_photo_key_index" ON "coach_messages" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "beds_user_id_index" ON "beds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "beds_season_id_index" ON "beds" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "plants_user_id_index" ON "plants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plants_bed_id_ended_on_index" ON "plants" USING btree ("bed_id","ended_on");--> statement-breakpoint
CREATE INDEX "seasons_user_id_index" ON "seasons" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "seasons_user_id_status_index" ON "seasons" USING btree ("user_id","status") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "spot_assessments_user_id_index" ON "spot_assessments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_files_user_id_index" ON "media_files" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "plant_photos_plant_id_iso_week_index" ON "plant_photos" USING btree ("plant_id","iso_week");--> statement-breakpoint
CREATE INDEX "plant_photos_user_id_local_date_index" ON "plant_photos" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "plant_photos_key_index" ON "plant_photos" USING btree ("key");--> statement-breakpoint
CREATE INDEX "celebrations_user_id_sequence_number_index" ON "celebrations" USING btree ("user_id","sequence_number") WHERE acknowledged_at is null;--> statement-breakpoint
CREATE INDEX "tickets_user_id_at_id_index" ON "tickets" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "tickets_state_at_id_index" ON "tickets" USING btree ("state","at","id");--> statement-breakpoint
CREATE INDEX "tier_changes_user_id_index" ON "tier_changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "xp_entries_user_id_revision_index" ON "xp_entries" USING btree ("user_id","revision");