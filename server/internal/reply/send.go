package reply

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/events"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/usertext"
)

// MaxNoteLength is the longest note, in code points.
const MaxNoteLength = 500

// ErrAlreadyReplied reports that the role has used its one reply.
var ErrAlreadyReplied = errors.New("the role has already replied to this memory")

// Reaction is an emoji that a reply may carry.
type Reaction struct {
	Emoji string
	// Name is what a screen reader says.
	Name string
}

// Reactions are the accepted reactions, in display order.
var Reactions = []Reaction{
	{Emoji: "❤️", Name: "Love"},
	{Emoji: "🥹", Name: "Moved to tears"},
	{Emoji: "😂", Name: "Laughing"},
	{Emoji: "🤗", Name: "A hug"},
	{Emoji: "🙏", Name: "Thank you"},
}

// Content is a reaction, a note, or both.
type Content struct {
	Reaction string
	Note     string
}

// Author is the person behind a link.
type Author struct {
	Role db.LinkRole
	Name string
}

// ParseContent normalizes a posted form. Its errors are problem.ValueError values.
func ParseContent(reaction, note string) (Content, error) {
	isKnown := slices.ContainsFunc(Reactions, func(known Reaction) bool { return known.Emoji == reaction })
	if reaction != "" && !isKnown {
		return Content{}, problem.ErrInvalid
	}
	note, err := usertext.ParseMultiline(note, MaxNoteLength)
	if err != nil {
		return Content{}, err
	}
	if reaction == "" && note == "" {
		return Content{}, problem.ErrRequired
	}
	return Content{Reaction: reaction, Note: note}, nil
}

// Service stores replies and tells the sender.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service {
	return &Service{deps: deps}
}

// Send stores the reply of author's role and returns its id. Repeating the stored reply changes
// nothing, and any other second reply is ErrAlreadyReplied. If the sender's account is deleted, the
// error is "not_found".
func (s *Service) Send(ctx context.Context, memory db.Memory, author Author, content Content) (uuid.UUID, error) {
	replyID := uuid.New()
	err := s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		sender, err := tx.LockUser(ctx, memory.UserID)
		if err != nil {
			return problem.MapNoRows(err, "sender")
		}
		rowCount, err := tx.CreateReply(ctx, db.CreateReplyParams{
			ID:        replyID,
			MemoryID:  memory.ID,
			FromRole:  author.Role,
			FromName:  author.Name,
			Reaction:  content.Reaction,
			Note:      content.Note,
			CreatedAt: s.deps.Clock.Now(),
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			replyID, err = getSameReplyID(ctx, tx.Queries, memory.ID, author, content)
			return err
		}
		event := api.LiveEvent{Type: api.LiveEventTypeReplyReceived, MemoryID: memory.ID}
		if err := events.Publish(ctx, tx.Queries, sender.ID, event); err != nil {
			return err
		}
		if !sender.NotificationsEnabled {
			return nil
		}
		return notice.EnqueueEmail(ctx, s.deps, tx.Tx, *sender.Email, buildEmail(memory.Title, author, content))
	})
	return replyID, err
}

func getSameReplyID(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, author Author, content Content) (uuid.UUID, error) {
	replyID, err := queries.GetSameReplyID(ctx, db.GetSameReplyIDParams{
		MemoryID: memoryID,
		FromRole: author.Role,
		FromName: author.Name,
		Reaction: content.Reaction,
		Note:     content.Note,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, ErrAlreadyReplied
	}
	return replyID, err
}

func buildEmail(title string, author Author, content Content) message.Email {
	return message.Email{
		Subject:    author.Name + " replied to your memory",
		Eyebrow:    "A reply",
		Heading:    author.Name + " wrote back",
		Paragraphs: []string{author.Name + " has answered your memory “" + title + "”:"},
		Quote:      strings.TrimSpace(content.Reaction + " " + content.Note),
		Footnotes: []string{
			"The reply is kept with the memory in the Yearpost app. You can switch these emails off in Settings.",
		},
	}
}
