package openpage

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/archive"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/richtext"
)

const (
	indexFileName  = "index.html"
	styleDirectory = "Page style/"
)

var mediaDirectories = map[db.MediaType]string{
	db.MediaTypePhoto: "Photos/",
	db.MediaTypeVoice: "Voice/",
	db.MediaTypeVideo: "Videos/",
}

// offlineMemoryPage is the index.html of one memory inside a ZIP file.
type offlineMemoryPage struct {
	Letter  letterView
	Replies []api.Reply
}

// serveArchive is "Download all".
func (h *handlers) serveArchive(c *gin.Context, visit visit) error {
	content, err := h.loadContent(c, visit.memorySummary)
	if err != nil {
		return err
	}
	return h.streamArchive(c, content.Memory.Title, func(writer *archive.Writer) error {
		return h.addMemory(c, writer, "", content, nil)
	})
}

// streamArchive sends a ZIP file with the entries of addEntries and the offline pages' assets.
func (h *handlers) streamArchive(c *gin.Context, name string, addEntries func(*archive.Writer) error) error {
	c.Header("Content-Type", "application/zip")
	setAttachmentName(c, archive.SanitizeName(name)+".zip")
	if c.Request.Method == http.MethodHead {
		return nil
	}
	writer := archive.NewWriter(c.Writer)
	if err := addEntries(writer); err != nil {
		return err
	}
	for _, assetName := range slices.Sorted(maps.Keys(assets)) {
		if assetName == scriptName {
			continue
		}
		if err := writer.AddDocument(styleDirectory+assetName, h.deps.Clock.Now(), assets[assetName]); err != nil {
			return err
		}
	}
	return writer.Close()
}

// addMemory adds a memory's page, text and files. directory is "" or one component ending in "/".
func (h *handlers) addMemory(ctx context.Context, writer *archive.Writer, directory string, content memoryContent, replies []api.Reply) error {
	writtenAt := content.Memory.WrittenAt.In(content.Zone)
	letter := buildLetter(content, time.Time{}, buildOfflineLinks)
	stylePath := styleDirectory
	if directory != "" {
		stylePath = "../" + styleDirectory
	}
	page, err := renderDocument(offlineMemoryTemplate, layoutData{
		AssetPath: stylePath,
		IsOffline: true,
		Content:   offlineMemoryPage{Letter: letter, Replies: replies},
	})
	if err != nil {
		return err
	}
	if err := writer.AddDocument(directory+indexFileName, writtenAt, page); err != nil {
		return err
	}
	text := fmt.Sprintf("%s\n\nFrom %s, for %s\n%s\n\n%s\n",
		letter.Title, letter.SenderName, letter.RecipientName, strings.Join(letter.WrittenPhrases, " "), richtext.RenderText(content.Body))
	if err := writer.AddDocument(directory+archive.SanitizeName(letter.Title)+".txt", writtenAt, []byte(text)); err != nil {
		return err
	}
	for _, file := range content.listFiles() {
		entry, err := writer.CreateMedia(directory+file.getArchivePath(), writtenAt)
		if err != nil {
			return err
		}
		if err := h.decryptMedia(ctx, entry, file.MediaItem, 0, file.Bytes); err != nil {
			return err
		}
	}
	return nil
}

func (f mediaFile) getArchivePath() string {
	return mediaDirectories[f.Type] + f.getBaseName() + mediaExtensions[f.ContentType]
}

func buildOfflineLinks(file mediaFile) mediaLinks {
	fileURL := toRelativeURL(file.getArchivePath())
	return mediaLinks{URL: fileURL, DownloadURL: fileURL}
}

func toRelativeURL(path string) string {
	return (&url.URL{Path: path}).String()
}
