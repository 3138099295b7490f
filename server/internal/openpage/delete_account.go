package openpage

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/deletion"
	"yearpost.app/server/internal/problem"
)

// deletionPage is either step of the form. No response depends on whether the address has an account.
type deletionPage struct {
	Email         formField
	Code          formField
	KeepScheduled bool
	IsCodeSent    bool
}

func readDeletionForm(c *gin.Context) deletionPage {
	return deletionPage{
		Email:         formField{Name: "email", Value: c.PostForm("email")},
		Code:          formField{Name: "code", Value: c.PostForm("code")},
		KeepScheduled: c.PostForm("scheduled") != "erase",
		// Only the second step has this field.
		IsCodeSent: c.Request.PostForm.Has("code"),
	}
}

func showDeletionForm(c *gin.Context) error {
	return writePage(c, http.StatusOK, deleteAccountTemplate, readDeletionForm(c))
}

func redirectToDeletionForm(c *gin.Context) error {
	c.Redirect(http.StatusSeeOther, "/delete-account")
	return nil
}

func (h *handlers) requestDeletionCode(c *gin.Context) error {
	page := readDeletionForm(c)
	if err := deletion.New(h.deps).RequestCodeForEmail(c, page.Email.Value, c.ClientIP()); err != nil {
		return writeDeletionRefusal(c, page, err)
	}
	page.IsCodeSent, page.Code.Value = true, ""
	return writePage(c, http.StatusOK, deleteAccountTemplate, page)
}

func (h *handlers) confirmDeletion(c *gin.Context) error {
	page := readDeletionForm(c)
	if err := deletion.New(h.deps).DeleteByEmail(c, page.Email.Value, page.Code.Value, page.KeepScheduled); err != nil {
		return writeDeletionRefusal(c, page, err)
	}
	advice := "Your memories have been erased"
	if page.KeepScheduled {
		advice = "Your scheduled memories will still arrive"
	}
	return writePage(c, http.StatusOK, statusTemplate, statusPage{
		Icon:    "check",
		Heading: "Your account is deleted",
		Advice:  advice,
		Paragraphs: []string{
			"If you have a plan, remember to cancel it in your phone’s app store.",
			"Thank you for trusting us with your memories.",
		},
	})
}

// writeDeletionRefusal shows the current step again, with the reason beside its field.
func writeDeletionRefusal(c *gin.Context, page deletionPage, err error) error {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	if !isRefusal {
		return err
	}
	field, invalidText := &page.Email, "Enter the email address you sign in with."
	if page.IsCodeSent {
		field, invalidText = &page.Code, "That code isn’t right. Check the newest email and try again."
	}
	switch refusal.Code {
	case api.ProblemCodeRateLimited:
		field.Error = "That’s too many requests in a short time. Wait a little and try again."
	case api.ProblemCodeCodeExpired:
		field.Error = "That code has expired. Ask for a new one below."
	case api.ProblemCodeTooManyAttempts:
		field.Error = "That’s too many tries for this code. Ask for a new one below."
	default:
		field.Error = invalidText
	}
	return writePage(c, refusal.HTTPStatus(), deleteAccountTemplate, page)
}
