package openpage

import (
	"context"
	"fmt"
	"io"
	"mime"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yearpost.app/server/internal/archive"
	"yearpost.app/server/internal/content"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/problem"
)

// downloadParameter asks for a file as an attachment. Its value is the name, without an extension.
const downloadParameter = "download"

// mediaExtensions is the allowlist of content types. A browser runs no script in any of them.
var mediaExtensions = map[string]string{
	"image/jpeg":      ".jpg",
	"audio/mp4":       ".m4a",
	"audio/webm":      ".webm",
	"video/mp4":       ".mp4",
	"video/quicktime": ".mov",
}

var mediaNouns = map[db.MediaType]string{
	db.MediaTypePhoto: "Photo",
	db.MediaTypeVoice: "Recording",
	db.MediaTypeVideo: "Video",
}

// getBaseName returns a name such as "Photo 07", which sorts in display order.
func (f mediaFile) getBaseName() string {
	return fmt.Sprintf("%s %02d", mediaNouns[f.Type], f.Number)
}

func (h *handlers) serveLinkMedia(c *gin.Context) error {
	mediaID, err := uuid.Parse(c.Param("mediaId"))
	if err != nil {
		return errUnknownLink
	}
	item, err := h.deps.Queries.GetLinkMedia(c, db.GetLinkMediaParams{
		TokenHash: link.HashToken(readLinkToken(c)),
		MediaID:   mediaID,
	})
	if err != nil {
		return problem.MapNoRows(err, "media item")
	}
	return h.streamMedia(c, item)
}

func (h *handlers) servePreviewMedia(c *gin.Context) error {
	memoryID, isValid := link.VerifyPreviewToken(h.deps.Signer, c.Param("token"), time.Now())
	if !isValid {
		return errExpiredLink
	}
	mediaID, err := uuid.Parse(c.Param("mediaId"))
	if err != nil {
		return errUnknownLink
	}
	item, err := h.deps.Queries.GetPreviewMedia(c, db.GetPreviewMediaParams{MemoryID: memoryID, MediaID: mediaID})
	if err != nil {
		return problem.MapNoRows(err, "media item")
	}
	return h.streamMedia(c, item)
}

// streamMedia decrypts the requested range straight into the response. It holds no database connection.
func (h *handlers) streamMedia(c *gin.Context, item db.MediaItem) error {
	extension, isAllowed := mediaExtensions[item.ContentType]
	if !isAllowed {
		return fmt.Errorf("media item %s has the unsupported content type %q", item.ID, item.ContentType)
	}
	c.Header("Content-Type", item.ContentType)
	c.Header("Cache-Control", "private, max-age=3600")
	// The bytes of a media item never change.
	c.Header("ETag", `"`+item.ID.String()+`"`)
	if name := c.Query(downloadParameter); name != "" {
		setAttachmentName(c, archive.SanitizeName(name)+extension)
	}
	offset, length := negotiateRange(c, item.Bytes)
	if length == 0 || c.Request.Method == http.MethodHead {
		return nil
	}
	return h.decryptMedia(c, c.Writer, item, offset, length)
}

// negotiateRange sets the status and headers for a resource of size bytes, and returns the bytes
// to send; length is 0 if there are none. http.ServeContent interprets Range and the conditional
// headers. It is given a HEAD request because its own 32 KiB copy loop would slow the stream.
func negotiateRange(c *gin.Context, size int64) (offset, length int64) {
	request := *c.Request
	request.Method = http.MethodHead
	// No player asks for several ranges at once, and RFC 9110 allows answering with the whole file.
	if strings.Contains(request.Header.Get("Range"), ",") {
		request.Header.Del("Range")
	}
	http.ServeContent(c.Writer, &request, "", time.Time{}, io.NewSectionReader(nil, 0, size))

	switch c.Writer.Status() {
	case http.StatusOK:
		return 0, size
	case http.StatusPartialContent:
		var lastOffset int64
		if _, err := fmt.Sscanf(c.Writer.Header().Get("Content-Range"), "bytes %d-%d", &offset, &lastOffset); err == nil {
			return offset, lastOffset - offset + 1
		}
	}
	return 0, 0
}

func (h *handlers) decryptMedia(ctx context.Context, destination io.Writer, item db.MediaItem, offset, length int64) error {
	media, err := content.OpenMedia(ctx, h.deps, item)
	if err != nil {
		return err
	}
	defer media.Close()
	if err := media.CopyRange(destination, offset, length); err != nil {
		return fmt.Errorf("stream media item %s: %w", item.ID, err)
	}
	return nil
}

func setAttachmentName(c *gin.Context, fileName string) {
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
}
