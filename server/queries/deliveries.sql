-- name: ClaimDueMemories :many
SELECT id, user_id FROM memories
WHERE status = 'scheduled' AND deliver_at <= @now::timestamptz AND id <> ALL (@excluded_ids::uuid[])
ORDER BY deliver_at
LIMIT @row_limit::integer
FOR NO KEY UPDATE SKIP LOCKED;

-- ListAddressees returns who receives each memory now: the loved one, or each trusted contact.
-- name: ListAddressees :many
SELECT memories.id AS memory_id, links.id AS recipient_link_id, contacts.id AS trusted_contact_id,
    coalesce(sender.display_name, contacts.name, loved_ones.name)::text AS name,
    coalesce(sender.email, contacts.email, CASE WHEN contacts.id IS NULL THEN loved_ones.email END, '')::text AS email,
    coalesce(contacts.mobile_e164, CASE WHEN contacts.id IS NULL THEN loved_ones.mobile_e164 END, '')::text AS mobile_e164
FROM memories
JOIN loved_ones ON loved_ones.id = memories.loved_one_id
JOIN links ON links.memory_id = memories.id AND links.role = 'recipient'
LEFT JOIN trusted_contacts AS contacts ON contacts.loved_one_id = loved_ones.id AND loved_ones.no_direct_contact
LEFT JOIN users AS sender ON sender.id = loved_ones.user_id AND contacts.is_sender
WHERE memories.id = ANY (@memory_ids::uuid[])
ORDER BY memories.id, contacts.position;

-- name: CopyLinks :copyfrom
INSERT INTO links (id, memory_id, role, trusted_contact_id, trusted_contact_name, token_hash, key_id, token_wrapped, created_at)
VALUES (@id, @memory_id, @role, @trusted_contact_id, @trusted_contact_name, @token_hash, @key_id, @token_wrapped, @created_at);

-- name: CopyDeliveries :copyfrom
INSERT INTO deliveries (
    id, memory_id, link_id, channel, address, addressee_name, role, forwarded_by, request_id, source_link_id, status, created_at
) VALUES (
    @id, @memory_id, @link_id, @channel, @address, @addressee_name, @role, @forwarded_by, @request_id, @source_link_id, @status, @created_at
);

-- ListDueRetryAddresses omits forwards, whose address was typed for them.
-- name: ListDueRetryAddresses :many
SELECT memory_id, address FROM deliveries
WHERE next_attempt_at <= @now::timestamptz AND NOT is_awaiting_report AND forwarded_by IS NULL;

-- name: ClaimDueRetries :many
UPDATE deliveries SET status = 'queued', attempts = attempts + 1, next_attempt_at = NULL
WHERE id = ANY (ARRAY(
    SELECT due.id FROM deliveries AS due
    WHERE due.next_attempt_at <= @now::timestamptz AND NOT due.is_awaiting_report
    ORDER BY due.next_attempt_at, due.request_id
    LIMIT @row_limit::integer
    FOR NO KEY UPDATE SKIP LOCKED
))
RETURNING id, attempts, channel, address, request_id;

-- name: ListOverdueReports :many
SELECT id, memory_id, attempts FROM deliveries
WHERE next_attempt_at <= @now::timestamptz AND is_awaiting_report
ORDER BY next_attempt_at
LIMIT @row_limit::integer;

-- ListDeliveriesToSend returns the deliveries that a job still holds, with all that their messages say.
-- name: ListDeliveriesToSend :many
SELECT deliveries.id, deliveries.memory_id, deliveries.channel, deliveries.address, deliveries.addressee_name,
    deliveries.role, deliveries.forwarded_by, deliveries.request_id, deliveries.attempts,
    links.key_id, links.token_wrapped,
    memories.title, memories.credit_kind, memories.purge_at, memories.time_zone::text AS time_zone,
    memories.deliver_at::timestamptz AS deliver_at, memories.written_at::timestamptz AS written_at,
    users.display_name AS sender_name, coalesce(users.email = deliveries.address, false)::boolean AS is_to_sender,
    loved_ones.name AS loved_one_name
FROM deliveries
JOIN links ON links.id = deliveries.link_id
JOIN memories ON memories.id = deliveries.memory_id
JOIN users ON users.id = memories.user_id
JOIN loved_ones ON loved_ones.id = memories.loved_one_id
WHERE deliveries.id = ANY (@ids::uuid[]) AND deliveries.status = 'queued' AND deliveries.next_attempt_at IS NULL;

-- LockSentMemories locks in id order, so two transactions with overlapping ids cannot deadlock.
-- name: LockSentMemories :many
SELECT memories.id, memories.user_id, memories.title, memories.status, memories.is_held,
    users.display_name AS sender_name, users.email AS sender_email, users.notifications_enabled,
    loved_ones.name AS loved_one_name
FROM memories
JOIN users ON users.id = memories.user_id
JOIN loved_ones ON loved_ones.id = memories.loved_one_id
WHERE memories.id = ANY (@ids::uuid[])
ORDER BY memories.id
FOR NO KEY UPDATE OF memories;

-- name: LockDeliveriesOfMemories :many
SELECT * FROM deliveries WHERE memory_id = ANY (@memory_ids::uuid[]) ORDER BY created_at, id FOR NO KEY UPDATE;

-- name: UpdateDeliveryState :batchexec
UPDATE deliveries
SET status = @status, last_error = @last_error, next_attempt_at = @next_attempt_at,
    is_awaiting_report = @is_awaiting_report, sent_at = @sent_at
WHERE id = @id;

-- name: UpdateMemoryDeliveryState :exec
UPDATE memories SET status = @status, is_held = @is_held, updated_at = @now WHERE id = ANY (@ids::uuid[]);

-- name: ListDeliveriesOfMemory :many
SELECT * FROM deliveries WHERE memory_id = @memory_id ORDER BY created_at, id;

-- ListDeliveriesOfMessage returns the delivery with this id and those that share its message.
-- name: ListDeliveriesOfMessage :many
SELECT first.id, first.memory_id FROM deliveries AS first WHERE first.id = @id
UNION
SELECT other.id, other.memory_id
FROM deliveries AS first
JOIN deliveries AS other ON other.request_id = first.request_id AND other.address = first.address
WHERE first.id = @id;

-- name: EndDailyRetries :exec
UPDATE deliveries SET next_attempt_at = NULL WHERE memory_id = @memory_id AND status = 'failed';

-- SupersedeDeliveries also ends the retries to an address that is no longer current.
-- name: SupersedeDeliveries :exec
UPDATE deliveries
SET is_superseded = true, next_attempt_at = NULL, is_awaiting_report = false,
    status = CASE WHEN status = 'queued' THEN 'failed' ELSE status END
WHERE memory_id = @memory_id AND forwarded_by IS NULL AND address <> ALL (@current_addresses::text[]);
