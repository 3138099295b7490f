package openpage

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/qrcode"
)

type cardPage struct {
	Path      string
	URLPrefix string
	Token     string
	Code      qrcode.Code
	Date      string
	PurgeDate string
	IsOpen    bool
	// The names are empty until the memory is open; the card then has lines to write them on.
	SenderName    string
	RecipientName string
}

// showCard shows the printable card. It carries the recipient's link, whichever link opened it.
func (h *handlers) showCard(c *gin.Context) error {
	visit, err := h.resolveLink(c)
	if err != nil {
		return err
	}
	token, err := link.GetRecipientToken(c, h.deps.Queries, h.deps.Keyring, visit.Memory.ID)
	if err != nil {
		return err
	}
	page := cardPage{
		Path:      visit.Path,
		URLPrefix: link.BuildPageURL(h.deps.PublicURL, ""),
		Token:     token,
		Date:      visit.formatDate(*visit.Memory.DeliverAt),
		PurgeDate: visit.formatPurgeDate(),
		IsOpen:    visit.isOpen(),
	}
	if page.IsOpen {
		page.SenderName, page.RecipientName = visit.SenderName, visit.RecipientName
	}
	if page.Code, err = qrcode.Encode(link.BuildPageURL(h.deps.PublicURL, token)); err != nil {
		return err
	}
	return writePage(c, http.StatusOK, cardTemplate, page)
}
