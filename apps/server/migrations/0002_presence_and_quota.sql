CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
DROP INDEX "envelopes_recipient_device_id_sequence_index";--> statement-breakpoint
DROP INDEX "receipts_sender_device_id_sequence_index";--> statement-breakpoint
ALTER TABLE "envelopes" ALTER COLUMN "sequence" DROP IDENTITY;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "connection_id" uuid;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "last_envelope_sequence" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "pending_envelope_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "pending_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "envelopes_recipient_device_id_sequence_index" ON "envelopes" USING btree ("recipient_device_id","sequence") WHERE "envelopes"."sequence" > 0;--> statement-breakpoint
CREATE INDEX "receipts_sender_device_id_sequence_index" ON "receipts" USING btree ("sender_device_id","sequence") WHERE "receipts"."sequence" > 0;--> statement-breakpoint
UPDATE "devices" SET ("last_envelope_sequence", "pending_envelope_count", "pending_bytes") = (
	SELECT coalesce(max("sequence"), 0), count(*), coalesce(sum(octet_length("ciphertext")), 0) + (
		SELECT coalesce(sum(octet_length("ciphertext")), 0) FROM "attachment_chunks"
		WHERE "recipient_device_id" = "devices"."id"
	)
	FROM "envelopes" WHERE "recipient_device_id" = "devices"."id"
);--> statement-breakpoint
-- Free space in each page lets the counters be updated without touching an index.
ALTER TABLE "devices" SET (fillfactor = 50);--> statement-breakpoint
-- Triggers maintain the quota counters, because cascades delete rows that no statement names.
CREATE FUNCTION "subtract_pending_usage"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE devices SET
		pending_bytes = pending_bytes - usage.byte_count,
		pending_envelope_count = pending_envelope_count - usage.envelope_count
	FROM (
		SELECT recipient_device_id, sum(octet_length(ciphertext)) AS byte_count,
			count(*) FILTER (WHERE TG_TABLE_NAME = 'envelopes') AS envelope_count
		FROM deleted_rows GROUP BY recipient_device_id
	) AS usage
	WHERE devices.id = usage.recipient_device_id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION "add_chunk_usage"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE devices SET pending_bytes = pending_bytes
		+ octet_length(NEW.ciphertext) - coalesce(octet_length(OLD.ciphertext), 0)
	WHERE id = NEW.recipient_device_id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "subtract_pending_usage" AFTER DELETE ON "envelopes"
	REFERENCING OLD TABLE AS deleted_rows
	FOR EACH STATEMENT EXECUTE FUNCTION "subtract_pending_usage"();--> statement-breakpoint
CREATE TRIGGER "subtract_pending_usage" AFTER DELETE ON "attachment_chunks"
	REFERENCING OLD TABLE AS deleted_rows
	FOR EACH STATEMENT EXECUTE FUNCTION "subtract_pending_usage"();--> statement-breakpoint
CREATE TRIGGER "add_chunk_usage" AFTER INSERT OR UPDATE ON "attachment_chunks"
	FOR EACH ROW EXECUTE FUNCTION "add_chunk_usage"();
