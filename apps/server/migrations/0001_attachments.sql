CREATE TABLE "attachment_chunks" (
	"recipient_device_id" uuid NOT NULL,
	"attachment_id" uuid NOT NULL,
	"chunk_index" smallint NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "attachment_chunks_pk" PRIMARY KEY("recipient_device_id","attachment_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid NOT NULL,
	"sender_device_id" uuid NOT NULL,
	"recipient_device_id" uuid NOT NULL,
	"envelope_id" uuid,
	CONSTRAINT "attachments_recipient_device_id_id_pk" PRIMARY KEY("recipient_device_id","id")
);
--> statement-breakpoint
ALTER TABLE "attachment_chunks" ADD CONSTRAINT "attachment_chunks_attachment_fk" FOREIGN KEY ("recipient_device_id","attachment_id") REFERENCES "public"."attachments"("recipient_device_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_recipient_device_id_devices_id_fk" FOREIGN KEY ("recipient_device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_envelope_fk" FOREIGN KEY ("recipient_device_id","envelope_id") REFERENCES "public"."envelopes"("recipient_device_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_envelope_id_index" ON "attachments" USING btree ("envelope_id");--> statement-breakpoint
CREATE INDEX "attachments_sender_device_id_id_index" ON "attachments" USING btree ("sender_device_id","id");--> statement-breakpoint
-- Ciphertext is incompressible, so PostgreSQL should not try to compress it.
ALTER TABLE "attachment_chunks" ALTER COLUMN "ciphertext" SET STORAGE EXTERNAL;
