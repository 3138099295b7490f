package memory

import (
	"context"
	"crypto/sha256"
	"encoding/hex"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/problem"
)

// computeRevision identifies one version of a memory's whole content. The body suffices, because
// the client encrypts it under a new key whenever it sends any content.
func computeRevision(bodyCipher []byte) string {
	digest := sha256.Sum256(bodyCipher)
	return hex.EncodeToString(digest[:])
}

// checkRevision refuses a request that was made for other content than is stored, such as one that
// timed out and arrives after its successor. A nil expected skips the check. newContent is what the
// request would store, or nil; if it is already stored, the request is a repeat.
func (c change) checkRevision(ctx context.Context, expected *string, newContent *api.MemoryContent) error {
	if expected == nil {
		return nil
	}
	body, err := c.queries.GetMemoryBody(ctx, c.memory.ID)
	if err != nil {
		return err
	}
	actual := computeRevision(body.BodyCipher)
	isRepeat := newContent != nil && actual == computeRevision(newContent.Body.Cipher)
	if actual != *expected && !isRepeat {
		return problem.New(api.ProblemCodeRevisionMismatch, "the stored revision is %s", actual)
	}
	return nil
}
