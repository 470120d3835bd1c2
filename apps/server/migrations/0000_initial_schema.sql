CREATE TYPE "public"."envelope_event" AS ENUM('envelope:new', 'unpair:request', 'unpair:confirm', 'unpair:decline', 'burn:notice');--> statement-breakpoint
CREATE TYPE "public"."failure_reason" AS ENUM('mismatch', 'cancelled', 'interrupted', 'timeout');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('initiator', 'joiner');--> statement-breakpoint
CREATE TYPE "public"."receipt_status" AS ENUM('delivered', 'failed');--> statement-breakpoint
CREATE TYPE "public"."room_state" AS ENUM('waiting', 'comparing', 'paired', 'failed', 'peerDeleted');--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" jsonb,
	"last_seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "envelopes" (
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "envelopes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_name" "envelope_event" NOT NULL,
	"room_id" uuid NOT NULL,
	"sender_device_id" uuid NOT NULL,
	"recipient_device_id" uuid NOT NULL,
	"ciphertext" text NOT NULL,
	"nonce" text NOT NULL,
	"attachment_id" uuid,
	"is_silent" boolean,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "envelopes_recipient_device_id_id_pk" PRIMARY KEY("recipient_device_id","id")
);
--> statement-breakpoint
CREATE TABLE "pairing_messages" (
	"room_id" uuid NOT NULL,
	"sender_role" "member_role" NOT NULL,
	"step_index" smallint NOT NULL,
	"payload" text NOT NULL,
	CONSTRAINT "pairing_messages_room_id_sender_role_step_index_pk" PRIMARY KEY("room_id","sender_role","step_index")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"envelope_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "receipts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sender_device_id" uuid NOT NULL,
	"status" "receipt_status" NOT NULL,
	CONSTRAINT "receipts_sender_device_id_envelope_id_pk" PRIMARY KEY("sender_device_id","envelope_id")
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"has_committed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "room_members_room_id_role_unique" UNIQUE("room_id","role")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text,
	"state" "room_state" NOT NULL,
	"failure_reason" "failure_reason",
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rooms_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
ALTER TABLE "envelopes" ADD CONSTRAINT "envelopes_recipient_device_id_devices_id_fk" FOREIGN KEY ("recipient_device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_messages" ADD CONSTRAINT "pairing_messages_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_sender_device_id_devices_id_fk" FOREIGN KEY ("sender_device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_last_seen_at_index" ON "devices" USING btree ("last_seen_at");--> statement-breakpoint
CREATE INDEX "envelopes_recipient_device_id_sequence_index" ON "envelopes" USING btree ("recipient_device_id","sequence");--> statement-breakpoint
CREATE INDEX "envelopes_event_name_created_at_index" ON "envelopes" USING btree ("event_name","created_at");--> statement-breakpoint
CREATE INDEX "receipts_sender_device_id_sequence_index" ON "receipts" USING btree ("sender_device_id","sequence");--> statement-breakpoint
CREATE INDEX "rooms_state_expires_at_index" ON "rooms" USING btree ("state","expires_at");--> statement-breakpoint
CREATE INDEX "rooms_created_at_index" ON "rooms" USING btree ("created_at") WHERE "rooms"."code_hash" is not null;