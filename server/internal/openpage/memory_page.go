package openpage

import (
	"context"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yearpost.app/server/internal/link"
)

type memoryPage struct {
	Path        string
	Query       string
	IsPreview   bool
	Letter      letterView
	ArchiveSize string
	PurgeDate   string
	// MoreMemories arrived in the same forward as this one.
	MoreMemories []memoryRow
	// Reply is nil once the sender's account is deleted.
	Reply *replySection
	// Forward is nil for the recipient.
	Forward *forwardSection
}

// submittedForms holds a refused form, which the page shows again.
type submittedForms struct {
	Reply   replyForm
	Forward forwardForm
}

func (h *handlers) showMemory(c *gin.Context, visit visit) error {
	return h.writeMemoryPage(c, http.StatusOK, visit, submittedForms{})
}

func (h *handlers) writeMemoryPage(c *gin.Context, status int, visit visit, forms submittedForms) error {
	page, err := h.buildMemoryPage(c, visit, forms)
	if err != nil {
		return err
	}
	return writePage(c, status, memoryTemplate, page)
}

func (h *handlers) buildMemoryPage(ctx context.Context, visit visit, forms submittedForms) (memoryPage, error) {
	content, err := h.loadContent(ctx, visit.memorySummary)
	if err != nil {
		return memoryPage{}, err
	}
	readAt := h.deps.Clock.Now()
	if !visit.isOpen() {
		// A preview reads as the page will on its day.
		readAt = *visit.Memory.DeliverAt
	}
	page := memoryPage{
		Path:        visit.Path,
		Query:       visit.buildQuery(),
		IsPreview:   visit.Link == nil,
		Letter:      buildLetter(content, readAt, visit.buildMediaLinks),
		ArchiveSize: formatArchiveSize(content.listFiles()),
		PurgeDate:   visit.formatPurgeDate(),
	}
	if page.MoreMemories, err = h.listMoreMemories(ctx, visit); err != nil {
		return memoryPage{}, err
	}
	if page.Forward, err = h.buildForwardSection(ctx, visit, forms.Forward); err != nil {
		return memoryPage{}, err
	}
	page.Reply, err = h.buildReplySection(ctx, visit, forms.Reply)
	return page, err
}

func (v visit) buildMediaLinks(file mediaFile) mediaLinks {
	links := mediaLinks{URL: link.BuildMediaURL(v.Path, file.ID)}
	links.DownloadURL = links.URL + "?" + url.Values{downloadParameter: {file.getBaseName()}}.Encode()
	if file.ThumbnailID != uuid.Nil {
		links.ThumbnailURL = link.BuildMediaURL(v.Path, file.ThumbnailID)
	}
	return links
}

// formatArchiveSize returns "" for a download too small for its size to matter.
func formatArchiveSize(files []mediaFile) string {
	const minByteCount = 1_000_000
	var byteCount int64
	for _, file := range files {
		byteCount += file.Bytes
	}
	if byteCount < minByteCount {
		return ""
	}
	return formatSize(byteCount)
}
