CREATE TABLE "alert_revisions" (
	"alert_id" text NOT NULL,
	"revision" integer NOT NULL,
	"alert" jsonb NOT NULL,
	"stored_at" timestamp with time zone NOT NULL,
	CONSTRAINT "alert_revisions_alert_id_revision_pk" PRIMARY KEY("alert_id","revision")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" text PRIMARY KEY NOT NULL,
	"alert" jsonb NOT NULL,
	"revision" integer NOT NULL,
	"subject" text NOT NULL,
	"basin" text,
	"source" text,
	"dated_at" timestamp with time zone NOT NULL,
	"settled" boolean NOT NULL,
	"ends_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "liftings" (
	"id" serial PRIMARY KEY NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lifting" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "desk_actions" (
	"id" serial PRIMARY KEY NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"path" text NOT NULL,
	"body" jsonb
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"url" text NOT NULL,
	"digest" text NOT NULL,
	"content" "bytea",
	"posted_at" timestamp with time zone NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"problem" text,
	"tsunami" boolean DEFAULT false NOT NULL,
	"unread" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_states" (
	"id" text PRIMARY KEY NOT NULL,
	"next_poll_at" timestamp with time zone NOT NULL,
	"leased_until" timestamp with time zone,
	"last_success_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"problem" text,
	"conditions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"memo" jsonb
);
--> statement-breakpoint
ALTER TABLE "alert_revisions" ADD CONSTRAINT "alert_revisions_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_subject_index" ON "alerts" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "alerts_ends_at_index" ON "alerts" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "liftings_at_index" ON "liftings" USING btree ("at");--> statement-breakpoint
CREATE INDEX "documents_url_index" ON "documents" USING btree ("url");--> statement-breakpoint
CREATE INDEX "documents_digest_index" ON "documents" USING btree ("digest");--> statement-breakpoint
CREATE INDEX "documents_unread_index" ON "documents" USING btree ("unread");