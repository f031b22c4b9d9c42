export default `
CREATE TABLE subscriptions (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  url TEXT NOT NULL,
  interval_hours INTEGER,
  last_refresh_at INTEGER,
  last_attempt_at INTEGER,
  upload_bytes INTEGER,
  download_bytes INTEGER,
  total_bytes INTEGER,
  expires_at INTEGER,
  last_error TEXT,
  status TEXT NOT NULL,
  fetch_directly INTEGER NOT NULL,
  user_agent TEXT,
  device_id TEXT
);

CREATE TABLE servers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  protocol TEXT NOT NULL,
  host TEXT NOT NULL,
  port INTEGER NOT NULL CHECK (port BETWEEN 1 AND 65535),
  params TEXT NOT NULL,
  subscription_id TEXT REFERENCES subscriptions (id) DEFERRABLE INITIALLY DEFERRED,
  position REAL NOT NULL,
  stale INTEGER NOT NULL,
  latency_ms INTEGER,
  last_tested_at INTEGER,
  alive INTEGER
);
CREATE INDEX servers_by_subscription ON servers (subscription_id);

CREATE TABLE server_groups (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  member_ids TEXT NOT NULL,
  selected_id TEXT,
  test_url TEXT NOT NULL,
  interval_sec INTEGER NOT NULL,
  tolerance_ms INTEGER NOT NULL
);

CREATE TABLE rules (
  id TEXT PRIMARY KEY,
  "order" REAL NOT NULL,
  match_type TEXT NOT NULL,
  value TEXT NOT NULL,
  action TEXT NOT NULL,
  target_id TEXT,
  source TEXT NOT NULL
);

CREATE TABLE rule_configs (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  remote_url TEXT,
  auto_update_hours INTEGER,
  last_fetched_at INTEGER,
  last_attempt_at INTEGER,
  last_error TEXT,
  active INTEGER NOT NULL,
  group_selections TEXT NOT NULL
);

CREATE TABLE rule_lists (
  id TEXT PRIMARY KEY,
  text TEXT,
  last_fetched_at INTEGER,
  last_attempt_at INTEGER,
  last_error TEXT
);

-- Each value is JSON. A setting without a row has its default value.
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  started_at INTEGER NOT NULL,
  network TEXT NOT NULL,
  host TEXT NOT NULL,
  ip TEXT NOT NULL,
  port INTEGER NOT NULL,
  app_package TEXT NOT NULL,
  rule_id TEXT NOT NULL,
  rule_text TEXT NOT NULL,
  action TEXT NOT NULL,
  server_id TEXT NOT NULL,
  server_name TEXT NOT NULL,
  up_bytes INTEGER NOT NULL,
  down_bytes INTEGER NOT NULL,
  duration_ms INTEGER NOT NULL,
  open INTEGER NOT NULL,
  failure TEXT
);
CREATE INDEX sessions_by_start ON sessions (started_at);

-- One row: how far the core's journal has been copied into sessions.
CREATE TABLE journal_cursor (cursor TEXT NOT NULL);
INSERT INTO journal_cursor VALUES ('');
`;
