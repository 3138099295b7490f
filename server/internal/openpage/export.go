package openpage

import (
	"context"
	"encoding/json"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/archive"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/lovedone"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/reply"
	"yearpost.app/server/internal/schedule"
)

var exportStatusNames = map[db.MemoryStatus]string{
	db.MemoryStatusScheduled:  "Scheduled",
	db.MemoryStatusDelivering: "On its way",
	db.MemoryStatusDelivered:  "Delivered",
	db.MemoryStatusFailed:     "Not delivered",
	db.MemoryStatusCancelled:  "Kept as a draft",
}

// exportPage is the index.html at the root of an export.
type exportPage struct {
	ExportDate string
	Memories   []memoryRow
}

// exportedAccount is the content of account.json.
type exportedAccount struct {
	Email       *string        `json:"email"`
	DisplayName string         `json:"displayName"`
	TimeZone    string         `json:"timeZone"`
	CreatedAt   time.Time      `json:"createdAt"`
	LovedOnes   []api.LovedOne `json:"lovedOnes"`
}

// serveExport streams everything that an account holds, with one directory for each memory.
func (h *handlers) serveExport(c *gin.Context) error {
	userID, isValid := link.VerifyExportToken(h.deps.Signer, c.Param("token"), time.Now())
	if !isValid {
		return errExpiredLink
	}
	user, err := h.deps.Queries.GetUser(c, userID)
	if err != nil {
		return problem.MapNoRows(err, "user")
	}
	zone := schedule.LoadStoredZone(user.TimeZone)
	now := h.deps.Clock.Now().In(zone)
	return h.streamArchive(c, "Yearpost memories "+now.Format(time.DateOnly), func(writer *archive.Writer) error {
		if err := h.addAccount(c, writer, user, now); err != nil {
			return err
		}
		rows, err := h.addAllMemories(c, writer, userID)
		if err != nil {
			return err
		}
		page, err := renderDocument(offlineExportTemplate, layoutData{
			AssetPath: styleDirectory,
			IsOffline: true,
			Content:   exportPage{ExportDate: message.FormatDate(now), Memories: rows},
		})
		if err != nil {
			return err
		}
		return writer.AddDocument(indexFileName, now, page)
	})
}

func (h *handlers) addAccount(ctx context.Context, writer *archive.Writer, user db.User, now time.Time) error {
	lovedOnes, err := lovedone.New(h.deps).List(ctx, user.ID)
	if err != nil {
		return err
	}
	document, err := json.MarshalIndent(exportedAccount{
		Email:       user.Email,
		DisplayName: user.DisplayName,
		TimeZone:    user.TimeZone,
		CreatedAt:   user.CreatedAt,
		LovedOnes:   lovedOnes,
	}, "", "  ")
	if err != nil {
		return err
	}
	return writer.AddDocument("account.json", now, document)
}

// addAllMemories loads one memory at a time, and returns the rows of the index page.
func (h *handlers) addAllMemories(ctx context.Context, writer *archive.Writer, userID uuid.UUID) ([]memoryRow, error) {
	memoryIDs, err := h.deps.Queries.ListExportMemoryIDs(ctx, userID)
	if err != nil {
		return nil, err
	}
	directoryNames := archive.NameSet{}
	rows := make([]memoryRow, 0, len(memoryIDs))
	for _, memoryID := range memoryIDs {
		row, err := h.addExportedMemory(ctx, writer, memoryID, directoryNames)
		// A memory may be discarded while a long export runs.
		if problem.HasCode(err, api.ProblemCodeNotFound) {
			continue
		}
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, nil
}

func (h *handlers) addExportedMemory(ctx context.Context, writer *archive.Writer, memoryID uuid.UUID, directoryNames archive.NameSet) (memoryRow, error) {
	summary, err := h.loadSummary(ctx, memoryID)
	if err != nil {
		return memoryRow{}, err
	}
	content, err := h.loadContent(ctx, summary)
	if err != nil {
		return memoryRow{}, err
	}
	replies, err := reply.List(ctx, h.deps.Queries, memoryID)
	if err != nil {
		return memoryRow{}, err
	}
	stamp := summary.buildStamp()
	directory := directoryNames.Reserve(stamp.Date.Format(time.DateOnly)+" "+archive.SanitizeName(summary.Memory.Title)) + "/"
	row := memoryRow{
		URL:    toRelativeURL(directory + indexFileName),
		Title:  summary.Memory.Title,
		Detail: "For " + summary.RecipientName + " · " + exportStatusNames[summary.Memory.Status],
		Stamp:  stamp,
	}
	return row, h.addMemory(ctx, writer, directory, content, replies)
}
