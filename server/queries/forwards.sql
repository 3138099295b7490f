-- ListMemoriesOfTrustedLink returns the other memories that a trusted link may list and forward.
-- They have a link of the same trusted contact, and either went to every address that this link
-- went to, or are no later than its own. The second case ends when an address that may have
-- received this link is superseded, because that address can belong to a stranger. A message
-- that was superseded before it was sent did not go to its address.
-- name: ListMemoriesOfTrustedLink :many
WITH own_deliveries AS (
    SELECT address, is_superseded FROM deliveries WHERE deliveries.link_id = @link_id AND deliveries.status <> 'bounced'
), candidates AS (
    SELECT memories.id, memories.title, memories.deliver_at, memories.time_zone, memories.credit_kind,
        links.key_id, links.token_wrapped, memories.deliver_at <= own_memory.deliver_at AS is_no_later,
        ARRAY(SELECT address FROM own_deliveries) <@ ARRAY(
            SELECT other.address FROM deliveries AS other
            WHERE other.link_id = links.id
                AND (other.status = 'sent' OR (other.status <> 'bounced' AND NOT other.is_superseded))
        ) AS has_same_addresses
    FROM links AS own_link
    JOIN memories AS own_memory ON own_memory.id = own_link.memory_id
    JOIN links ON links.trusted_contact_id = own_link.trusted_contact_id AND links.memory_id <> own_link.memory_id
    JOIN memories ON memories.id = links.memory_id AND memories.loved_one_id = own_memory.loved_one_id
    WHERE own_link.id = @link_id AND EXISTS (SELECT FROM own_deliveries)
)
SELECT DISTINCT ON (candidates.deliver_at, candidates.id)
    candidates.id, candidates.title, candidates.deliver_at::timestamptz AS deliver_at,
    candidates.time_zone::text AS time_zone, candidates.credit_kind, candidates.key_id, candidates.token_wrapped,
    candidates.has_same_addresses::boolean AS has_same_addresses, forward.created_at AS forwarded_at
FROM candidates
LEFT JOIN deliveries AS forward
    ON forward.memory_id = candidates.id AND forward.role = 'recipient' AND forward.status IN ('queued', 'sent')
WHERE candidates.has_same_addresses
    OR (candidates.is_no_later AND NOT EXISTS (SELECT FROM own_deliveries WHERE is_superseded))
ORDER BY candidates.deliver_at, candidates.id, candidates.has_same_addresses DESC, forward.created_at DESC;

-- name: ListMemoriesOfForward :many
SELECT DISTINCT ON (memories.deliver_at, memories.id)
    memories.title, memories.deliver_at::timestamptz AS deliver_at, memories.time_zone::text AS time_zone,
    memories.credit_kind, links.key_id, links.token_wrapped
FROM deliveries AS own
JOIN deliveries AS other ON other.request_id = own.request_id AND other.memory_id <> own.memory_id
JOIN links ON links.id = other.link_id
JOIN memories ON memories.id = other.memory_id
WHERE own.link_id = @link_id AND own.request_id = @request_id::uuid AND other.source_link_id = own.source_link_id
ORDER BY memories.deliver_at, memories.id;

-- name: ListRecipientLinkIDs :many
SELECT id, memory_id FROM links WHERE memory_id = ANY (@memory_ids::uuid[]) AND role = 'recipient';

-- name: ListRecentRequestTimes :many
SELECT min(created_at)::timestamptz AS created_at FROM deliveries
WHERE source_link_id = @source_link_id::uuid AND created_at > @since
GROUP BY request_id
ORDER BY 1;

-- name: ListHeldMemoryIDs :many
SELECT id FROM memories WHERE loved_one_id = @loved_one_id AND is_held ORDER BY deliver_at;

-- name: CountHeldMemories :many
SELECT loved_one_id, count(*)::integer AS held_count FROM memories
WHERE loved_one_id = ANY (@loved_one_ids::uuid[]) AND is_held
GROUP BY loved_one_id;

-- name: GetOwnAddressesOfLovedOne :one
SELECT coalesce(email, '')::text AS email, coalesce(mobile_e164, '')::text AS mobile_e164
FROM loved_ones WHERE id = @id AND user_id = @user_id AND deleted_at IS NULL;
