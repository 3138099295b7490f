package openpage

import (
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/problem"
)

// pastedPunctuation may follow a link that was copied out of a sentence. No token contains it.
const pastedPunctuation = ".,;:!)]>\"' "

const replyQueryParameter = "reply"

// visit is an authorized request for one memory.
type visit struct {
	memorySummary
	// Path is the address of the memory's page, under which its other routes lie.
	Path string
	// Link is nil in the sender's preview.
	Link *db.Link
	// ForwardID names the forward that carried this memory together with others, or is uuid.Nil.
	ForwardID uuid.UUID
	// ReplyID names the reply that this visitor wrote, or is uuid.Nil.
	ReplyID uuid.UUID
}

type visitHandler func(c *gin.Context, visit visit) error

// isOpen reports whether delivery has started. GetLinkMedia applies the same rule in SQL.
func (v visit) isOpen() bool {
	status := v.Memory.Status
	return status == db.MemoryStatusDelivering || status == db.MemoryStatusDelivered || status == db.MemoryStatusFailed
}

// buildQuery returns the query string that forms and redirects carry along.
func (v visit) buildQuery() string {
	query := url.Values{}
	if v.ForwardID != uuid.Nil {
		query.Set(delivery.ForwardQueryParameter, v.ForwardID.String())
	}
	if v.ReplyID != uuid.Nil {
		query.Set(replyQueryParameter, v.ReplyID.String())
	}
	if len(query) == 0 {
		return ""
	}
	return "?" + query.Encode()
}

// readQueryID returns uuid.Nil if the query parameter is absent or not an id.
func readQueryID(c *gin.Context, parameter string) uuid.UUID {
	id, err := uuid.Parse(strings.TrimRight(c.Query(parameter), pastedPunctuation))
	if err != nil {
		return uuid.Nil
	}
	return id
}

// readLinkToken accepts a token that was typed from a printed card in either case.
func readLinkToken(c *gin.Context) string {
	return strings.ToLower(strings.TrimRight(c.Param("token"), pastedPunctuation))
}

// resolveLink returns the visit of the request's link, whose memory is either scheduled or open.
func (h *handlers) resolveLink(c *gin.Context) (visit, error) {
	token := readLinkToken(c)
	pageLink, err := h.deps.Queries.GetPageLink(c, link.HashToken(token))
	if err != nil {
		return visit{}, problem.MapNoRows(err, "link")
	}
	summary, err := h.loadSummary(c, pageLink.MemoryID)
	if err != nil {
		return visit{}, err
	}
	resolved := visit{memorySummary: summary, Path: link.BuildPageURL("", token), Link: &pageLink}
	if !resolved.isOpen() && summary.Memory.Status != db.MemoryStatusScheduled {
		return visit{}, errUnknownLink
	}
	resolved.ForwardID, resolved.ReplyID = readQueryID(c, delivery.ForwardQueryParameter), readQueryID(c, replyQueryParameter)
	return resolved, nil
}

// withOpenLink calls handle only once delivery has started. Until then it answers with the
// "not yet" page and notYetStatus.
func (h *handlers) withOpenLink(notYetStatus int, handle visitHandler) handlerFunc {
	return func(c *gin.Context) error {
		visit, err := h.resolveLink(c)
		if err != nil {
			return err
		}
		if !visit.isOpen() {
			return writePage(c, notYetStatus, notYetTemplate, buildNotYetPage(visit, h.deps.Clock.Now()))
		}
		return handle(c, visit)
	}
}

// withPreview calls handle for the sender's signed address, whatever the memory's status.
func (h *handlers) withPreview(handle visitHandler) handlerFunc {
	return func(c *gin.Context) error {
		token := c.Param("token")
		memoryID, isValid := link.VerifyPreviewToken(h.deps.Signer, token, time.Now())
		if !isValid {
			return errExpiredLink
		}
		summary, err := h.loadSummary(c, memoryID)
		if err != nil {
			return err
		}
		// Deleting the account ends the sender's access to the memories that are kept.
		if summary.Memory.PurgeAt != nil {
			return errExpiredLink
		}
		return handle(c, visit{memorySummary: summary, Path: "/preview/" + token})
	}
}

// redirectToMemory has no fragment, so the browser keeps the one in the form's action.
func redirectToMemory(c *gin.Context, visit visit) error {
	c.Redirect(http.StatusSeeOther, visit.Path+visit.buildQuery())
	return nil
}
