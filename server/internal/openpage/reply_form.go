package openpage

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/reply"
)

// replyForm is the reply as it was typed.
type replyForm struct {
	Reaction string
	Note     formField
	// IsRefused is set when the form was posted and not stored.
	IsRefused bool
}

type replySection struct {
	replyForm
	Reactions     []reply.Reaction
	MaxNoteLength int
	// Sent is the reply of this link's role, if there is one.
	Sent   *api.Reply
	SentOn string
	// IsOwn is true at the address that the writer was redirected to. Only there is the content shown,
	// because others can hold the same link: a trusted contact who printed the card, or a wrong address.
	IsOwn bool
}

func (h *handlers) buildReplySection(ctx context.Context, visit visit, form replyForm) (*replySection, error) {
	if visit.Memory.PurgeAt != nil {
		return nil, nil
	}
	form.Note.Name = "note"
	section := &replySection{replyForm: form, Reactions: reply.Reactions, MaxNoteLength: reply.MaxNoteLength}
	if visit.Link == nil {
		return section, nil
	}
	replies, err := reply.List(ctx, h.deps.Queries, visit.Memory.ID)
	if err != nil {
		return nil, err
	}
	for _, sent := range replies {
		if sent.FromRole == api.Role(visit.Link.Role) {
			section.Sent, section.SentOn = &sent, visit.formatDate(sent.CreatedAt)
			section.IsOwn = sent.ID == visit.ReplyID
		}
	}
	return section, nil
}

func (h *handlers) submitReply(c *gin.Context, visit visit) error {
	if visit.Memory.PurgeAt != nil {
		return h.writeMemoryPage(c, http.StatusForbidden, visit, submittedForms{})
	}
	form := replyForm{Reaction: c.PostForm("reaction"), Note: formField{Value: c.PostForm("note")}}
	content, err := reply.ParseContent(form.Reaction, form.Note.Value)
	if err != nil {
		form.IsRefused, form.Note.Error = true, describeReplyError(err)
		return h.writeMemoryPage(c, http.StatusUnprocessableEntity, visit, submittedForms{Reply: form})
	}
	visit.ReplyID, err = reply.New(h.deps).Send(c, visit.Memory, visit.getAuthor(), content)
	if errors.Is(err, reply.ErrAlreadyReplied) {
		form.IsRefused = true
		return h.writeMemoryPage(c, http.StatusConflict, visit, submittedForms{Reply: form})
	}
	if err != nil {
		return err
	}
	return redirectToMemory(c, visit)
}

func (v visit) getAuthor() reply.Author {
	if v.Link.TrustedContactName != nil {
		return reply.Author{Role: v.Link.Role, Name: *v.Link.TrustedContactName}
	}
	return reply.Author{Role: v.Link.Role, Name: v.RecipientName}
}

func describeReplyError(err error) string {
	switch {
	case errors.Is(err, problem.ErrRequired):
		return "Choose a reaction or write a note first."
	case errors.Is(err, problem.ErrTooLong):
		return fmt.Sprintf("Your note is longer than %d characters. Shorten it a little and send it again.", reply.MaxNoteLength)
	default:
		return "Your reply has a character we can’t send. Check anything you pasted, and send it again."
	}
}
