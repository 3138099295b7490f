-- name: InsertCreditEntry :exec
INSERT INTO credit_ledger (user_id, kind, delta, source, grant_id, memory_id, period_start, expires_at, created_at)
VALUES (@user_id, @kind, @delta, @source, @grant_id, @memory_id, @period_start, @expires_at, @created_at);

-- FindUsableGrant returns the grant to spend next: short before long, then the first to expire.
-- name: FindUsableGrant :one
SELECT * FROM credit_grants
WHERE user_id = @user_id AND remaining > 0 AND kind >= @minimum_kind
    AND (expires_at IS NULL OR expires_at > @now::timestamptz)
ORDER BY kind, expires_at NULLS LAST
LIMIT 1;

-- name: ListCreditBalances :many
SELECT kind, expires_at, sum(remaining)::integer AS remaining FROM credit_grants
WHERE user_id = @user_id AND remaining > 0 AND (expires_at IS NULL OR expires_at > @now::timestamptz)
GROUP BY expires_at, kind
ORDER BY expires_at, kind;

-- name: GetLastCreditEntryOfMemory :one
SELECT * FROM credit_ledger WHERE memory_id = @memory_id::uuid ORDER BY sequence_number DESC LIMIT 1;

-- ListCreditHistory omits the refund of a credit that had expired, since it returned nothing.
-- name: ListCreditHistory :many
SELECT entry.id, entry.sequence_number, entry.kind, entry.delta, entry.source, entry.expires_at,
    entry.created_at, memories.title AS memory_title
FROM credit_ledger AS entry
LEFT JOIN memories ON memories.id = entry.memory_id
WHERE entry.user_id = @user_id AND entry.sequence_number < @before_sequence_number::bigint
    AND (entry.expires_at IS NULL OR entry.expires_at > entry.created_at)
ORDER BY entry.sequence_number DESC
LIMIT @row_limit::integer;

-- name: InsertStoreTransaction :execrows
INSERT INTO store_transactions (id, user_id, product_id, expires_at, created_at)
VALUES (@id, @user_id::uuid, @product_id, @expires_at, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: GetStoreTransaction :one
SELECT * FROM store_transactions WHERE id = @id;

-- name: GetLastPlanTransaction :one
SELECT * FROM store_transactions WHERE user_id = @user_id::uuid AND expires_at IS NOT NULL
ORDER BY expires_at DESC
LIMIT 1;

-- name: DeleteCreditsOfUser :exec
WITH detached AS (UPDATE store_transactions SET user_id = NULL WHERE store_transactions.user_id = @user_id::uuid)
DELETE FROM credit_ledger WHERE credit_ledger.user_id = @user_id::uuid;
