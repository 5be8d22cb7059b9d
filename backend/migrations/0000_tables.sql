CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"lab_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passwords" (
	"lab_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "passwords_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "count_events" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"stock_id" uuid NOT NULL,
	"tank_id" uuid,
	"arrival_index" integer NOT NULL,
	"kind" text NOT NULL,
	"count" integer,
	"female_count" integer,
	"male_count" integer,
	"target_tank_id" uuid,
	"target_stock_id" uuid,
	"transfer_id" uuid,
	"recount_difference" integer NOT NULL,
	CONSTRAINT "count_events_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "health_events" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"stock_id" uuid NOT NULL,
	"tank_id" uuid,
	"arrival_index" integer NOT NULL,
	"kind" text NOT NULL,
	"count" integer NOT NULL,
	"sign" text NOT NULL,
	"cause" text,
	"rack_id" uuid,
	CONSTRAINT "health_events_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "round_events" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"rack_id" uuid NOT NULL,
	"is_fed" boolean NOT NULL,
	CONSTRAINT "round_events_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "transfer_events" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"transfer_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "transfer_events_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "void_events" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"event_type" text NOT NULL,
	"event_id" uuid NOT NULL,
	"event_at" timestamp with time zone NOT NULL,
	"stock_id" uuid,
	CONSTRAINT "void_events_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "water_readings" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"rack_id" uuid,
	"water_system_id" uuid,
	"param" text NOT NULL,
	"value" double precision NOT NULL,
	"entered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "water_readings_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"content_hash" text NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "files_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "lab_heads" (
	"lab_id" uuid PRIMARY KEY NOT NULL,
	"commit_id" uuid NOT NULL,
	"sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "labs" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"name" text NOT NULL,
	"mode" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"source_lab_id" uuid,
	"strain_renewal_age_days" integer NOT NULL,
	"stock_retirement_age_days" integer NOT NULL,
	"cross_rest_days" integer NOT NULL,
	"parent_return_days" integer NOT NULL,
	"protocol_expiry_warning_days" integer NOT NULL,
	"max_adults_per_litre" double precision NOT NULL,
	"repeated_death_days" integer NOT NULL,
	CONSTRAINT "labs_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "users_lab_id_id_pk" PRIMARY KEY("lab_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bio_tools" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"location" text NOT NULL,
	"notes" text NOT NULL,
	"strain_ids" uuid[] NOT NULL,
	CONSTRAINT "bio_tools_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "crosses" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"female_stock_id" uuid NOT NULL,
	"male_stock_id" uuid NOT NULL,
	"female_tank_id" uuid NOT NULL,
	"male_tank_id" uuid NOT NULL,
	"setup_date" date NOT NULL,
	"outcome" text NOT NULL,
	"fertilization_date" date,
	"egg_count" integer,
	"viable_embryo_count" integer,
	"parents_returned_at" timestamp with time zone,
	"offspring_stock_id" uuid NOT NULL,
	"notes" text NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "crosses_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "experiments" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"title" text NOT NULL,
	"stock_ids" uuid[] NOT NULL,
	"protocol_id" uuid NOT NULL,
	"start" date NOT NULL,
	"notes" text NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "experiments_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "param_ranges" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"param" text NOT NULL,
	"min" double precision NOT NULL,
	"max" double precision NOT NULL,
	CONSTRAINT "param_ranges_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "protocols" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"approved_fish_limit" integer,
	"valid_until" date,
	"body" text,
	"file_ref" uuid,
	"file_name" text NOT NULL,
	CONSTRAINT "protocols_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "racks" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"name" text NOT NULL,
	"template" text NOT NULL,
	"rows" integer NOT NULL,
	"cols" integer NOT NULL,
	"pos_x" integer NOT NULL,
	"pos_y" integer NOT NULL,
	"default_volume_l" double precision NOT NULL,
	"water_system_id" uuid,
	CONSTRAINT "racks_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"name" text NOT NULL,
	"grid_x" integer NOT NULL,
	"grid_y" integer NOT NULL,
	CONSTRAINT "rooms_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "stocks" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"code" text NOT NULL,
	"strain_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"birth_date" date NOT NULL,
	"female_parent_id" uuid,
	"male_parent_id" uuid,
	"origin" text NOT NULL,
	"source_stock_id" uuid,
	"protocol_id" uuid,
	"initial_count" integer NOT NULL,
	"genotype" text NOT NULL,
	"notes" text NOT NULL,
	"current_count" integer NOT NULL,
	"unassigned_count" integer NOT NULL,
	"status" text NOT NULL,
	"event_count" integer NOT NULL,
	"first_event_at" timestamp with time zone,
	"last_event_at" timestamp with time zone,
	CONSTRAINT "stocks_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "strains" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"name" text NOT NULL,
	"alleles" text[] NOT NULL,
	"aliases" text[] NOT NULL,
	"genotype" text NOT NULL,
	"description" text NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "strains_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "tank_assignments" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"stock_id" uuid NOT NULL,
	"tank_id" uuid NOT NULL,
	"count" integer NOT NULL,
	"female_count" integer,
	"male_count" integer,
	"from" timestamp with time zone NOT NULL,
	"to" timestamp with time zone,
	CONSTRAINT "tank_assignments_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "tanks" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"rack_id" uuid,
	"row" integer,
	"col" integer,
	"column_span" integer NOT NULL,
	"label_code" text,
	"volume_l" double precision NOT NULL,
	"state" text NOT NULL,
	"stock_id" uuid,
	CONSTRAINT "tanks_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"direction" text NOT NULL,
	"institution" text NOT NULL,
	"permit_no" text NOT NULL,
	"stock_ids" uuid[] NOT NULL,
	"fish_count" integer NOT NULL,
	"date" date NOT NULL,
	"lines" jsonb NOT NULL,
	"notes" text NOT NULL,
	"state" text NOT NULL,
	"closed_at" timestamp with time zone,
	"closed_by" uuid,
	CONSTRAINT "transfers_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "water_systems" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"version" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "water_systems_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "change_sets" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "change_sets_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"records" json NOT NULL,
	"events" json NOT NULL,
	"written_keys" json NOT NULL,
	CONSTRAINT "change_sets_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"lab_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "commits_lab_id_id_pk" PRIMARY KEY("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"lab_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "revisions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"change_set_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"action" text NOT NULL,
	"changes" json NOT NULL,
	CONSTRAINT "revisions_lab_id_record_id_sequence_pk" PRIMARY KEY("lab_id","record_id","sequence")
);
--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_voided_by_fk" FOREIGN KEY ("lab_id","voided_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_stock_id_fk" FOREIGN KEY ("lab_id","stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_tank_id_fk" FOREIGN KEY ("lab_id","tank_id") REFERENCES "public"."tanks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_target_tank_id_fk" FOREIGN KEY ("lab_id","target_tank_id") REFERENCES "public"."tanks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_target_stock_id_fk" FOREIGN KEY ("lab_id","target_stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_transfer_id_fk" FOREIGN KEY ("lab_id","transfer_id") REFERENCES "public"."transfers"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_events" ADD CONSTRAINT "health_events_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_events" ADD CONSTRAINT "health_events_voided_by_fk" FOREIGN KEY ("lab_id","voided_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_events" ADD CONSTRAINT "health_events_stock_id_fk" FOREIGN KEY ("lab_id","stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_events" ADD CONSTRAINT "health_events_tank_id_fk" FOREIGN KEY ("lab_id","tank_id") REFERENCES "public"."tanks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_events" ADD CONSTRAINT "round_events_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_events" ADD CONSTRAINT "round_events_voided_by_fk" FOREIGN KEY ("lab_id","voided_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_events" ADD CONSTRAINT "round_events_rack_id_fk" FOREIGN KEY ("lab_id","rack_id") REFERENCES "public"."racks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_events" ADD CONSTRAINT "transfer_events_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_events" ADD CONSTRAINT "transfer_events_transfer_id_fk" FOREIGN KEY ("lab_id","transfer_id") REFERENCES "public"."transfers"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "void_events" ADD CONSTRAINT "void_events_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "void_events" ADD CONSTRAINT "void_events_stock_id_fk" FOREIGN KEY ("lab_id","stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_readings" ADD CONSTRAINT "water_readings_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_readings" ADD CONSTRAINT "water_readings_voided_by_fk" FOREIGN KEY ("lab_id","voided_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_readings" ADD CONSTRAINT "water_readings_rack_id_fk" FOREIGN KEY ("lab_id","rack_id") REFERENCES "public"."racks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_readings" ADD CONSTRAINT "water_readings_water_system_id_fk" FOREIGN KEY ("lab_id","water_system_id") REFERENCES "public"."water_systems"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_fk" FOREIGN KEY ("lab_id","uploaded_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "labs" ADD CONSTRAINT "labs_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bio_tools" ADD CONSTRAINT "bio_tools_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crosses" ADD CONSTRAINT "crosses_female_stock_id_fk" FOREIGN KEY ("lab_id","female_stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crosses" ADD CONSTRAINT "crosses_male_stock_id_fk" FOREIGN KEY ("lab_id","male_stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crosses" ADD CONSTRAINT "crosses_female_tank_id_fk" FOREIGN KEY ("lab_id","female_tank_id") REFERENCES "public"."tanks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crosses" ADD CONSTRAINT "crosses_male_tank_id_fk" FOREIGN KEY ("lab_id","male_tank_id") REFERENCES "public"."tanks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crosses" ADD CONSTRAINT "crosses_created_by_fk" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiments" ADD CONSTRAINT "experiments_protocol_id_fk" FOREIGN KEY ("lab_id","protocol_id") REFERENCES "public"."protocols"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiments" ADD CONSTRAINT "experiments_created_by_fk" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "param_ranges" ADD CONSTRAINT "param_ranges_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "protocols" ADD CONSTRAINT "protocols_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "racks" ADD CONSTRAINT "racks_room_id_fk" FOREIGN KEY ("lab_id","room_id") REFERENCES "public"."rooms"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "racks" ADD CONSTRAINT "racks_water_system_id_fk" FOREIGN KEY ("lab_id","water_system_id") REFERENCES "public"."water_systems"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocks" ADD CONSTRAINT "stocks_strain_id_fk" FOREIGN KEY ("lab_id","strain_id") REFERENCES "public"."strains"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocks" ADD CONSTRAINT "stocks_owner_id_fk" FOREIGN KEY ("lab_id","owner_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocks" ADD CONSTRAINT "stocks_protocol_id_fk" FOREIGN KEY ("lab_id","protocol_id") REFERENCES "public"."protocols"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocks" ADD CONSTRAINT "stocks_female_parent_id_fk" FOREIGN KEY ("lab_id","female_parent_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocks" ADD CONSTRAINT "stocks_male_parent_id_fk" FOREIGN KEY ("lab_id","male_parent_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocks" ADD CONSTRAINT "stocks_source_stock_id_fk" FOREIGN KEY ("lab_id","source_stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strains" ADD CONSTRAINT "strains_created_by_fk" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tank_assignments" ADD CONSTRAINT "tank_assignments_stock_id_fk" FOREIGN KEY ("lab_id","stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tank_assignments" ADD CONSTRAINT "tank_assignments_tank_id_fk" FOREIGN KEY ("lab_id","tank_id") REFERENCES "public"."tanks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tanks" ADD CONSTRAINT "tanks_rack_id_fk" FOREIGN KEY ("lab_id","rack_id") REFERENCES "public"."racks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tanks" ADD CONSTRAINT "tanks_stock_id_fk" FOREIGN KEY ("lab_id","stock_id") REFERENCES "public"."stocks"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_closed_by_fk" FOREIGN KEY ("lab_id","closed_by") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_systems" ADD CONSTRAINT "water_systems_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_sets" ADD CONSTRAINT "change_sets_user_id_fk" FOREIGN KEY ("lab_id","user_id") REFERENCES "public"."users"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_lab_id_lab_heads_lab_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."lab_heads"("lab_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revisions" ADD CONSTRAINT "revisions_change_set_id_fk" FOREIGN KEY ("lab_id","change_set_id") REFERENCES "public"."change_sets"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_lab_id_email_index" ON "invitations" USING btree ("lab_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_code_hash_index" ON "invitations" USING btree ("code_hash");--> statement-breakpoint
CREATE INDEX "session_tokens_session_id_index" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "count_events_lab_id_sequence_index" ON "count_events" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE INDEX "count_events_lab_id_stock_id_index" ON "count_events" USING btree ("lab_id","stock_id");--> statement-breakpoint
CREATE INDEX "count_events_lab_id_at_index" ON "count_events" USING btree ("lab_id","at");--> statement-breakpoint
CREATE UNIQUE INDEX "health_events_lab_id_sequence_index" ON "health_events" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE INDEX "health_events_lab_id_stock_id_index" ON "health_events" USING btree ("lab_id","stock_id");--> statement-breakpoint
CREATE INDEX "health_events_lab_id_at_index" ON "health_events" USING btree ("lab_id","at");--> statement-breakpoint
CREATE UNIQUE INDEX "round_events_lab_id_sequence_index" ON "round_events" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "transfer_events_lab_id_sequence_index" ON "transfer_events" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "void_events_lab_id_sequence_index" ON "void_events" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "water_readings_lab_id_sequence_index" ON "water_readings" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "labs_lab_id_sequence_index" ON "labs" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "users_lab_id_sequence_index" ON "users" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "bio_tools_lab_id_sequence_index" ON "bio_tools" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "crosses_lab_id_sequence_index" ON "crosses" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "experiments_lab_id_sequence_index" ON "experiments" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "param_ranges_lab_id_sequence_index" ON "param_ranges" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "protocols_lab_id_sequence_index" ON "protocols" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "racks_lab_id_sequence_index" ON "racks" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_lab_id_sequence_index" ON "rooms" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "stocks_lab_id_sequence_index" ON "stocks" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "strains_lab_id_sequence_index" ON "strains" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "tank_assignments_lab_id_sequence_index" ON "tank_assignments" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "tanks_lab_id_sequence_index" ON "tanks" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_lab_id_sequence_index" ON "transfers" USING btree ("lab_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "water_systems_lab_id_sequence_index" ON "water_systems" USING btree ("lab_id","sequence");