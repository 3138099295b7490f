package openpage

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/address"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/problem"
)

// forwardForm is the address as it was typed.
type forwardForm struct {
	To formField
}

type forwardSection struct {
	forwardForm
	// PassedOn is the date of the first forward that has not failed, or "".
	PassedOn string
	Forwards []forwardRow
	// Held are the other memories that this trusted contact holds for the same loved one.
	Held []memoryRow
	// MemoryCount is Held and this memory together.
	MemoryCount int
}

type forwardRow struct {
	// Address is empty in a forward that someone else made.
	Address     string
	ForwardedBy *string
	Date        string
	IsSent      bool
	HasFailed   bool
}

func (h *handlers) buildForwardSection(ctx context.Context, visit visit, form forwardForm) (*forwardSection, error) {
	form.To.Name = "to"
	section := &forwardSection{forwardForm: form}
	if visit.Link == nil && visit.NoDirectContact {
		return section, nil
	}
	if !visit.hasRole(db.LinkRoleTrusted) {
		return nil, nil
	}
	deliveries := delivery.New(h.deps)
	forwards, err := deliveries.ListForwards(ctx, *visit.Link)
	if err != nil {
		return nil, err
	}
	for _, forward := range forwards {
		row := forwardRow{
			Address:     forward.To,
			ForwardedBy: forward.ForwardedBy,
			Date:        visit.formatDate(forward.CreatedAt),
			IsSent:      forward.Status == api.DeliveryStatusSent,
			HasFailed:   forward.Status == api.DeliveryStatusFailed || forward.Status == api.DeliveryStatusBounced,
		}
		if section.PassedOn == "" && !row.HasFailed {
			section.PassedOn = row.Date
		}
		section.Forwards = append(section.Forwards, row)
	}
	held, err := deliveries.ListHeld(ctx, *visit.Link)
	if err != nil {
		return nil, err
	}
	for _, memory := range held {
		detail := "Not passed on yet"
		if memory.ForwardedAt != nil {
			detail = "Passed on " + visit.formatDate(*memory.ForwardedAt)
		}
		section.Held = append(section.Held, buildLinkedRow(memory, detail))
	}
	section.MemoryCount = len(held) + 1
	return section, nil
}

// listMoreMemories returns the memories that were forwarded in one message with this one.
func (h *handlers) listMoreMemories(ctx context.Context, visit visit) ([]memoryRow, error) {
	if !visit.hasRole(db.LinkRoleRecipient) || visit.ForwardID == uuid.Nil {
		return nil, nil
	}
	memories, err := delivery.New(h.deps).ListForwardedWith(ctx, *visit.Link, visit.ForwardID)
	if err != nil {
		return nil, err
	}
	rows := make([]memoryRow, len(memories))
	for index, memory := range memories {
		rows[index] = buildLinkedRow(memory, "Delivered "+message.FormatDate(memory.DeliverAt))
	}
	return rows, nil
}

func buildLinkedRow(memory delivery.LinkedMemory, detail string) memoryRow {
	stamp := stampView{Date: memory.DeliverAt, CreditKind: memory.CreditKind}
	return memoryRow{URL: memory.URL, Title: memory.Title, Detail: detail, Stamp: stamp}
}

func (h *handlers) submitForward(c *gin.Context, visit visit) error {
	if !visit.hasRole(db.LinkRoleTrusted) {
		return h.writeMemoryPage(c, http.StatusForbidden, visit, submittedForms{})
	}
	form := forwardForm{To: formField{Value: c.PostForm("to")}}
	err := delivery.New(h.deps).Forward(c, *visit.Link, form.To.Value, c.PostForm("scope") == "all")
	// "nothing_to_send" means that the address already has it, as after a double click.
	if err == nil || problem.HasCode(err, api.ProblemCodeNothingToSend) {
		return redirectToMemory(c, visit)
	}
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	if !isRefusal || refusal.Code == api.ProblemCodeNotFound {
		return err
	}
	form.To.Error = describeForwardError(refusal)
	// The sender's country may not be the loved one's, so the completed number is shown before it is used.
	if suggestion := address.SuggestMobile(form.To.Value, visit.Zone.String()); suggestion != "" && len(refusal.Fields) > 0 {
		form.To.Value, form.To.Error = suggestion, "We added the country code. If this is the right number, forward again."
	}
	return h.writeMemoryPage(c, refusal.HTTPStatus(), visit, submittedForms{Forward: form})
}

func (v visit) hasRole(role db.LinkRole) bool {
	return v.Link != nil && v.Link.Role == role
}

func describeForwardError(refusal *problem.Error) string {
	switch {
	case refusal.Code == api.ProblemCodeRateLimited:
		return "This link can forward 5 times a day. Try again tomorrow, or print the card."
	case len(refusal.Fields) > 0 && refusal.Fields[0].Code == api.FieldErrorCodeSmsUnsupported:
		return "Text messages reach European numbers only. Use an email address, or print the card."
	default:
		return "Enter an email address, or a mobile number with its country code."
	}
}
