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
    body TEXT,
    attachment TEXT
  );
  CREATE INDEX messages_unread ON messages (sequence) WHERE read_at IS NULL;
  CREATE INDEX messages_media ON messages (sequence) WHERE attachment IS NOT NULL;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    envelope_id TEXT NOT NULL UNIQUE,
    event_name TEXT NOT NULL,
    message_id TEXT,
    attachment_id TEXT,
    accepted_at INTEGER,
    payload TEXT NOT NULL,
    encrypted_payload TEXT
  );
  CREATE INDEX outbox_unaccepted ON outbox (sequence) WHERE accepted_at IS NULL;

  CREATE TABLE transfers (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    message_id TEXT NOT NULL UNIQUE,
    attachment_id TEXT NOT NULL,
    envelope_id TEXT UNIQUE,
    is_outgoing INTEGER NOT NULL,
    is_video INTEGER NOT NULL
  );

  CREATE TABLE received_envelopes (id TEXT PRIMARY KEY, is_rejected INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TABLE preferences (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
