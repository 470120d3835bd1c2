CREATE TABLE "join_attempts" (
	"key" uuid PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "notified_envelope_sequence" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "join_attempts" ADD CONSTRAINT "join_attempts_key_devices_id_fk" FOREIGN KEY ("key") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;