CREATE TYPE "public"."episode_status" AS ENUM('uploading', 'processing', 'ready', 'failed', 'published');--> statement-breakpoint
CREATE TYPE "public"."episode_visibility" AS ENUM('public', 'private');--> statement-breakpoint
CREATE TYPE "public"."moderation_state" AS ENUM('visible', 'hidden', 'removed');--> statement-breakpoint
CREATE TYPE "public"."moderation_action" AS ENUM('restore', 'remove');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('sexual', 'violence', 'hate', 'copyright', 'not_anime', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('new_episode', 'invite');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('invited', 'requested', 'active');--> statement-breakpoint
CREATE TYPE "public"."profile_type" AS ENUM('creator', 'production');--> statement-breakpoint
CREATE TYPE "public"."target_type" AS ENUM('episode', 'series', 'creator', 'production');--> statement-breakpoint
CREATE TYPE "public"."credit_role" AS ENUM('original', 'direction', 'animation', 'music', 'voice', 'other');--> statement-breakpoint
CREATE TYPE "public"."series_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"is_creator" boolean DEFAULT false NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 2 and 30)
);
--> statement-breakpoint
CREATE TABLE "episodes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"series_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"title" text NOT NULL,
	"status" "episode_status" DEFAULT 'uploading' NOT NULL,
	"visibility" "episode_visibility" DEFAULT 'public' NOT NULL,
	"moderation_state" "moderation_state" DEFAULT 'visible' NOT NULL,
	"is_public" boolean GENERATED ALWAYS AS (status = 'published' and visibility = 'public' and moderation_state = 'visible') STORED NOT NULL,
	"failure_reason" jsonb,
	"video_key" text,
	"data_saver_video_key" text,
	"poster" jsonb,
	"width" integer,
	"height" integer,
	"duration_sec" integer,
	"like_count" integer DEFAULT 0 NOT NULL,
	"recent_like_count" integer DEFAULT 0 NOT NULL,
	"scheduled_at" timestamp (3) with time zone,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "episodes_number_unique" UNIQUE("series_id","number"),
	CONSTRAINT "episodes_number_range" CHECK ("episodes"."number" between 1 and 9999),
	CONSTRAINT "episodes_title_length" CHECK (char_length("episodes"."title") between 1 and 60),
	CONSTRAINT "episodes_counts" CHECK ("episodes"."recent_like_count" between 0 and "episodes"."like_count"),
	CONSTRAINT "episodes_failed_has_reason" CHECK (("episodes"."status" = 'failed') = ("episodes"."failure_reason" is not null)),
	CONSTRAINT "episodes_playable_has_video" CHECK ("episodes"."status" not in ('ready', 'published') or num_nulls("episodes"."video_key", "episodes"."poster", "episodes"."width", "episodes"."height", "episodes"."duration_sec") = 0),
	CONSTRAINT "episodes_public_has_date" CHECK (not "episodes"."is_public" or "episodes"."published_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "subtitles" (
	"episode_id" uuid NOT NULL,
	"language" text NOT NULL,
	"cues" jsonb NOT NULL,
	CONSTRAINT "subtitles_episode_id_language_pk" PRIMARY KEY("episode_id","language")
);
--> statement-breakpoint
CREATE TABLE "unclaimed_images" (
	"key" text PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"image" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"episode_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"offset_bytes" integer DEFAULT 0 NOT NULL,
	"chunk_keys" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"heartbeat_at" timestamp (3) with time zone,
	CONSTRAINT "uploads_id_unique" UNIQUE("id"),
	CONSTRAINT "uploads_offset" CHECK ("uploads"."offset_bytes" between 0 and "uploads"."size_bytes")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"target_type" "profile_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_user_id_target_id_pk" PRIMARY KEY("user_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"episode_id" uuid NOT NULL,
	"moderator_id" uuid,
	"action" "moderation_action" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"episode_id" uuid NOT NULL,
	"reporter_key" text NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"episode_title" text NOT NULL,
	"series_title" text NOT NULL,
	"owner_name" text NOT NULL,
	"decision_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_once_per_reporter" UNIQUE("episode_id","reporter_key"),
	CONSTRAINT "reports_note_length" CHECK (char_length("reports"."note") between 0 and 500)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"ref_id" uuid NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "notifications_once_per_user" UNIQUE("ref_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "creator_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"search_text" text NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar" jsonb,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"favorite_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "creator_profiles_name_unique" UNIQUE("normalized_name"),
	CONSTRAINT "creator_profiles_name_length" CHECK (char_length("creator_profiles"."name") between 2 and 30),
	CONSTRAINT "creator_profiles_bio_length" CHECK (char_length("creator_profiles"."bio") between 0 and 300),
	CONSTRAINT "creator_profiles_counts" CHECK (least("creator_profiles"."follower_count", "creator_profiles"."like_count", "creator_profiles"."favorite_count") >= 0)
);
--> statement-breakpoint
CREATE TABLE "production_members" (
	"production_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "membership_status" NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "production_members_production_id_user_id_pk" PRIMARY KEY("production_id","user_id"),
	CONSTRAINT "production_members_joined_at" CHECK (("production_members"."status" = 'active') = ("production_members"."joined_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "productions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"search_text" text NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar" jsonb,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"favorite_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "productions_name_unique" UNIQUE("normalized_name"),
	CONSTRAINT "productions_name_length" CHECK (char_length("productions"."name") between 2 and 30),
	CONSTRAINT "productions_bio_length" CHECK (char_length("productions"."bio") between 0 and 300),
	CONSTRAINT "productions_counts" CHECK (least("productions"."follower_count", "productions"."like_count", "productions"."favorite_count") >= 0)
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"target_type" "target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"applied_tags" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorites_user_id_target_id_pk" PRIMARY KEY("user_id","target_id"),
	CONSTRAINT "favorites_target_type" CHECK ("favorites"."target_type" <> 'episode')
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"target_type" "target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"applied_tags" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_user_id_target_id_pk" PRIMARY KEY("user_id","target_id"),
	CONSTRAINT "follows_target_type" CHECK ("follows"."target_type" <> 'episode')
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"user_id" uuid NOT NULL,
	"target_type" "target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"applied_tags" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"is_recent" boolean DEFAULT true NOT NULL,
	CONSTRAINT "likes_user_id_target_id_pk" PRIMARY KEY("user_id","target_id"),
	CONSTRAINT "likes_target_type" CHECK ("likes"."target_type" <> 'series')
);
--> statement-breakpoint
CREATE TABLE "feed_rankings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"pages" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"tag_weights" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reranker_models" (
	"trained_at" timestamp (3) with time zone PRIMARY KEY DEFAULT now() NOT NULL,
	"coefficients" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series_statistics" (
	"series_id" uuid PRIMARY KEY NOT NULL,
	"trending_count" integer NOT NULL,
	"neighbor_ids" uuid[] NOT NULL,
	"similarities" real[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"series_id" uuid NOT NULL,
	"role" "credit_role" NOT NULL,
	"creator_id" uuid,
	"free_name" text,
	"sort_index" integer NOT NULL,
	CONSTRAINT "credits_one_person" CHECK (num_nonnulls("credits"."creator_id", "credits"."free_name") = 1),
	CONSTRAINT "credits_free_name_length" CHECK (char_length("credits"."free_name") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"synopsis" text DEFAULT '' NOT NULL,
	"tags" text[] NOT NULL,
	"search_text" text NOT NULL,
	"search_tags" text[] NOT NULL,
	"cover" jsonb,
	"owner_type" "profile_type" NOT NULL,
	"owner_id" uuid NOT NULL,
	"owner_creator_id" uuid GENERATED ALWAYS AS (case when owner_type = 'creator' then owner_id end) STORED,
	"owner_production_id" uuid GENERATED ALWAYS AS (case when owner_type = 'production' then owner_id end) STORED,
	"favorite_count" integer DEFAULT 0 NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"status" "series_status" DEFAULT 'draft' NOT NULL,
	"episode_count" integer DEFAULT 0 NOT NULL,
	"total_duration_sec" integer DEFAULT 0 NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"max_episode_like_count" integer DEFAULT 0 NOT NULL,
	"latest_published_at" timestamp (3) with time zone,
	"first_poster" jsonb,
	CONSTRAINT "series_title_length" CHECK (char_length("series"."title") between 1 and 60),
	CONSTRAINT "series_synopsis_length" CHECK (char_length("series"."synopsis") between 0 and 500),
	CONSTRAINT "series_tag_count" CHECK (cardinality("series"."tags") between 0 and 5),
	CONSTRAINT "series_counts" CHECK (least("series"."favorite_count", "series"."follower_count", "series"."like_count") >= 0),
	CONSTRAINT "series_draft_is_empty" CHECK ("series"."status" = 'published' or "series"."episode_count" = 0)
);
--> statement-breakpoint
CREATE TABLE "watch_events" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"episode_id" uuid NOT NULL,
	"watched_sec" integer NOT NULL,
	"viewed" boolean NOT NULL,
	"completed" boolean NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "watch_events_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "watch_events_watched_sec" CHECK ("watch_events"."watched_sec" >= 0),
	CONSTRAINT "watch_events_completed_is_viewed" CHECK ("watch_events"."viewed" or not "watch_events"."completed")
);
--> statement-breakpoint
CREATE TABLE "watch_history" (
	"user_id" uuid NOT NULL,
	"episode_id" uuid NOT NULL,
	"series_id" uuid NOT NULL,
	"position_sec" integer NOT NULL,
	"is_completed" boolean NOT NULL,
	"watched_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "watch_history_user_id_episode_id_pk" PRIMARY KEY("user_id","episode_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "episodes" ADD CONSTRAINT "episodes_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subtitles" ADD CONSTRAINT "subtitles_episode_id_episodes_id_fk" FOREIGN KEY ("episode_id") REFERENCES "public"."episodes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unclaimed_images" ADD CONSTRAINT "unclaimed_images_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_episode_id_episodes_id_fk" FOREIGN KEY ("episode_id") REFERENCES "public"."episodes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_decisions" ADD CONSTRAINT "moderation_decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_decision_id_moderation_decisions_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."moderation_decisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creator_profiles" ADD CONSTRAINT "creator_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_members" ADD CONSTRAINT "production_members_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_members" ADD CONSTRAINT "production_members_user_id_creator_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."creator_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "productions" ADD CONSTRAINT "productions_owner_id_creator_profiles_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."creator_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_rankings" ADD CONSTRAINT "feed_rankings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_creator_id_creator_profiles_user_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creator_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_owner_creator_id_creator_profiles_user_id_fk" FOREIGN KEY ("owner_creator_id") REFERENCES "public"."creator_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_owner_production_id_productions_id_fk" FOREIGN KEY ("owner_production_id") REFERENCES "public"."productions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_events" ADD CONSTRAINT "watch_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_events" ADD CONSTRAINT "watch_events_episode_id_episodes_id_fk" FOREIGN KEY ("episode_id") REFERENCES "public"."episodes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_history" ADD CONSTRAINT "watch_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_history" ADD CONSTRAINT "watch_history_episode_id_episodes_id_fk" FOREIGN KEY ("episode_id") REFERENCES "public"."episodes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "episodes_series_newest" ON "episodes" USING btree ("series_id","published_at","id") WHERE "episodes"."is_public";--> statement-breakpoint
CREATE INDEX "episodes_recent_likes" ON "episodes" USING btree ("recent_like_count","published_at","id") WHERE "episodes"."is_public";--> statement-breakpoint
CREATE INDEX "episodes_uploading" ON "episodes" USING btree ("created_at") WHERE "episodes"."status" = 'uploading';--> statement-breakpoint
CREATE INDEX "episodes_scheduled" ON "episodes" USING btree ("scheduled_at") WHERE "episodes"."scheduled_at" is not null;--> statement-breakpoint
CREATE INDEX "uploads_heartbeat" ON "uploads" USING btree ("heartbeat_at") WHERE "uploads"."heartbeat_at" is not null;--> statement-breakpoint
CREATE INDEX "blocks_target" ON "blocks" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("episode_id","created_at") WHERE "reports"."decision_id" is null;--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_key");--> statement-breakpoint
CREATE INDEX "notifications_user_newest" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "creator_profiles_search" ON "creator_profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "creator_profiles_search_order" ON "creator_profiles" USING btree ("search_text" collate "C");--> statement-breakpoint
CREATE INDEX "creator_profiles_search_characters" ON "creator_profiles" USING gin (string_to_array("search_text", null));--> statement-breakpoint
CREATE INDEX "production_members_user" ON "production_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "productions_search" ON "productions" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "productions_search_order" ON "productions" USING btree ("search_text" collate "C");--> statement-breakpoint
CREATE INDEX "productions_search_characters" ON "productions" USING gin (string_to_array("search_text", null));--> statement-breakpoint
CREATE INDEX "productions_owner" ON "productions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "favorites_user_newest" ON "favorites" USING btree ("user_id","created_at","target_id");--> statement-breakpoint
CREATE INDEX "favorites_target" ON "favorites" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "follows_user_newest" ON "follows" USING btree ("user_id","created_at","target_id");--> statement-breakpoint
CREATE INDEX "follows_target" ON "follows" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "likes_user_newest" ON "likes" USING btree ("user_id","created_at","target_id");--> statement-breakpoint
CREATE INDEX "likes_target" ON "likes" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "likes_recent" ON "likes" USING btree ("created_at") WHERE "likes"."is_recent";--> statement-breakpoint
CREATE INDEX "feed_rankings_user" ON "feed_rankings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "credits_series" ON "credits" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "credits_creator" ON "credits" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "series_owner" ON "series" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "series_owner_creator" ON "series" USING btree ("owner_creator_id");--> statement-breakpoint
CREATE INDEX "series_owner_production" ON "series" USING btree ("owner_production_id");--> statement-breakpoint
CREATE INDEX "series_newest" ON "series" USING btree ("latest_published_at","id");--> statement-breakpoint
CREATE INDEX "series_search" ON "series" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "series_search_order" ON "series" USING btree ("search_text" collate "C");--> statement-breakpoint
CREATE INDEX "series_search_characters" ON "series" USING gin (string_to_array("search_text", null));--> statement-breakpoint
CREATE INDEX "series_search_tags" ON "series" USING gin ("search_tags");--> statement-breakpoint
CREATE INDEX "watch_events_user" ON "watch_events" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "watch_events_episode" ON "watch_events" USING btree ("episode_id","at","user_id","viewed","completed");--> statement-breakpoint
CREATE INDEX "watch_events_completed" ON "watch_events" USING btree ("user_id","episode_id","at") WHERE "watch_events"."completed";--> statement-breakpoint
CREATE INDEX "watch_history_user_newest" ON "watch_history" USING btree ("user_id","watched_at","episode_id");--> statement-breakpoint
CREATE INDEX "watch_history_user_series" ON "watch_history" USING btree ("user_id","series_id","watched_at");--> statement-breakpoint
CREATE INDEX "watch_history_episode" ON "watch_history" USING btree ("episode_id");