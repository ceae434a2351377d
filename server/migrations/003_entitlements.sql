-- Up Migration

CREATE TABLE purchases (
  -- SHA-256 of the store's name with its purchase id. Receipts are not stored.
  purchase_digest bytea PRIMARY KEY,
  -- When access ends: the expiry, the end of a grace period, or the time of a refund.
  expires_at timestamptz NOT NULL
);

CREATE TABLE entitlements (
  -- SHA-256 of the installId.
  install_digest bytea NOT NULL,
  purchase_digest bytea NOT NULL REFERENCES purchases,
  verified_at timestamptz NOT NULL,
  PRIMARY KEY (install_digest, purchase_digest)
);

-- A purchase's most recently verified installs.
CREATE INDEX entitlements_purchase_index ON entitlements (purchase_digest, verified_at);
