-- +goose Up
CREATE TYPE credit_source AS ENUM ('signup', 'yearly', 'monthly', 'single', 'consume', 'refund');

-- A row outlives its account, so that a transaction never grants again.
CREATE TABLE store_transactions (
    id text PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    product_id text NOT NULL,
    -- The end of a plan's period; NULL for a single memory.
    expires_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX store_transactions_by_user ON store_transactions (user_id, expires_at);

-- The ledger is append-only. A consume row and its refund carry their grant's kind and expires_at.
CREATE TABLE credit_ledger (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind credit_kind NOT NULL,
    delta integer NOT NULL,
    source credit_source NOT NULL,
    grant_id uuid,
    memory_id uuid REFERENCES memories ON DELETE SET NULL,
    period_start date,
    expires_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT credit_ledger_grant_matches_source CHECK ((grant_id IS NOT NULL) = (source IN ('consume', 'refund')))
);
CREATE INDEX credit_ledger_by_user ON credit_ledger (user_id, sequence_number);
CREATE INDEX credit_ledger_by_memory ON credit_ledger (memory_id, sequence_number) WHERE memory_id IS NOT NULL;
CREATE UNIQUE INDEX credit_ledger_one_signup ON credit_ledger (user_id) WHERE source = 'signup';

-- The sum of each grant's ledger rows, maintained by a trigger so that a balance does not scan the ledger.
CREATE TABLE credit_grants (
    id uuid PRIMARY KEY REFERENCES credit_ledger ON DELETE CASCADE,
    user_id uuid NOT NULL,
    kind credit_kind NOT NULL,
    expires_at timestamptz,
    remaining integer NOT NULL CONSTRAINT credit_grants_not_overdrawn CHECK (remaining >= 0)
);
CREATE INDEX credit_grants_unspent ON credit_grants (user_id) WHERE remaining > 0;

-- +goose StatementBegin
CREATE FUNCTION update_credit_grant() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.grant_id IS NULL THEN
        INSERT INTO credit_grants (id, user_id, kind, expires_at, remaining)
        VALUES (NEW.id, NEW.user_id, NEW.kind, NEW.expires_at, NEW.delta);
    ELSE
        UPDATE credit_grants SET remaining = remaining + NEW.delta WHERE id = NEW.grant_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER credit_ledger_update_grant AFTER INSERT ON credit_ledger
    FOR EACH ROW EXECUTE FUNCTION update_credit_grant();
