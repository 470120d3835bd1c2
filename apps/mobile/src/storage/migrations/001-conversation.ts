export const createConversationTables = `
  CREATE TABLE pairing (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    room_id TEXT NOT NULL,
    peer_device_id TEXT NOT NULL,
    peer_public_key TEXT NOT NULL,
    role TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    sealed_at INTEGER,
    ratchet_state TEXT NOT NULL
  );

  CREATE TABLE messages (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    is_outgoing INTEGER NOT NULL,
    kind TEXT NOT NULL,
    status TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    delivered_at INTEGER,
    read_at INTEGER,
    lifetime_ms INTEGER,
    expires_at INTEGER,
    is_starred INTEGER NOT NULL DEFAULT 0,
    was_retried INTEGER NOT NULL DEFAULT 0,
    text_revision INTEGER NOT NULL DEFAULT 0,
    own_reaction TEXT,
    own_reaction_revision INTEGER NOT NULL DEFAULT 0,
    peer_reaction TEXT,
    peer_reaction_revision INTEGER NOT NULL DEFAULT 0,
    reply_to_id TEXT,
    body TEXT,
    attachment TEXT
  );
  CREATE INDEX messages_unread ON messages (sequence) WHERE read_at IS NULL;
  CREATE INDEX messages_media ON messages (sequence) WHERE attachment IS NOT NULL;
  CREATE INDEX messages_starred ON messages (sequence) WHERE is_starred;
  CREATE INDEX messages_expiring ON messages (expires_at) WHERE expires_at IS NOT NULL;
  CREATE INDEX messages_replies ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;

  CREATE TABLE search_texts (sequence INTEGER PRIMARY KEY, folded_text TEXT NOT NULL);

  CREATE TABLE deleted_messages (id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    envelope_id TEXT NOT NULL UNIQUE,
    event_name TEXT NOT NULL,
    message_id TEXT,
    attachment_id TEXT,
    accepted_at INTEGER,
    is_silent INTEGER NOT NULL DEFAULT 0,
    resend_count INTEGER NOT NULL DEFAULT 0,
    payload TEXT,
    encrypted_payload TEXT
  );
  CREATE INDEX outbox_unaccepted ON outbox (sequence) WHERE accepted_at IS NULL;
  CREATE INDEX outbox_message ON outbox (message_id);

  CREATE TABLE transfers (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    message_id TEXT NOT NULL UNIQUE,
    attachment_id TEXT NOT NULL,
    envelope_id TEXT UNIQUE,
    is_outgoing INTEGER NOT NULL,
    is_video INTEGER NOT NULL
  );

  CREATE TABLE orphan_candidates (file_id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE received_envelopes (id TEXT PRIMARY KEY, is_rejected INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TABLE preferences (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
