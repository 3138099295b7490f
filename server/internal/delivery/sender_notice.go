package delivery

import (
	"fmt"
	"slices"
	"strings"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/notice"
)

// buildSenderNotice returns the email that the sender gets when memory moves to state, if any.
func buildSenderNotice(memory lockedMemory, state memoryState) (notice.Email, bool) {
	switch {
	case state.status == memory.Status || memory.SenderEmail == nil:
		return notice.Email{}, false
	case state.status == db.MemoryStatusFailed:
		return notice.Email{To: *memory.SenderEmail, Content: buildFailedEmail(memory)}, true
	case state.status == db.MemoryStatusDelivered && memory.NotificationsEnabled:
		return notice.Email{To: *memory.SenderEmail, Content: buildDeliveredEmail(memory, state)}, true
	default:
		return notice.Email{}, false
	}
}

func buildFailedEmail(memory lockedMemory) message.Email {
	var explanations []string
	for _, delivery := range memory.deliveries {
		if explanation := explainFailure(delivery); !delivery.IsSuperseded && !slices.Contains(explanations, explanation) {
			explanations = append(explanations, explanation)
		}
	}
	if len(explanations) == 0 {
		explanations = []string{"We have no email address or European mobile number to send it to."}
	}
	return message.Email{
		Subject: fmt.Sprintf("We couldn’t deliver your memory for %s", memory.LovedOneName),
		Heading: fmt.Sprintf("Your memory hasn’t reached %s yet", memory.LovedOneName),
		Paragraphs: []string{
			fmt.Sprintf("“%s” is safe, but we couldn’t deliver it.", memory.Title),
			strings.Join(explanations, "\n"),
			"Open the memory in Yearpost, check the contact details and send it again. It won’t use another credit. " +
				"You can also share its link yourself.",
		},
		Footnotes: []string{"We always tell you when a memory can’t be delivered, whatever your notification settings."},
	}
}

func explainFailure(delivery db.Delivery) string {
	switch getReason(delivery) {
	case reasonAddressRejected:
		return fmt.Sprintf("%s doesn’t exist or no longer accepts messages.", delivery.Address)
	case reasonMailboxFull:
		return fmt.Sprintf("The mailbox of %s is full.", delivery.Address)
	case reasonNotConfirmed, reasonLost:
		return fmt.Sprintf("We got no confirmation that our message reached %s.", delivery.Address)
	default:
		explanation := fmt.Sprintf("We couldn’t get a message through to %s. The address may well be right.", delivery.Address)
		if delivery.NextAttemptAt != nil {
			explanation += fmt.Sprintf(" We’ll keep trying once a day for %d days.", dailyRetryCount)
		}
		return explanation
	}
}

func buildDeliveredEmail(memory lockedMemory, state memoryState) message.Email {
	summary := fmt.Sprintf("We have sent “%s” to %s.", memory.Title, memory.LovedOneName)
	if state.isHeld {
		summary = fmt.Sprintf("We have sent “%s” to a trusted contact, who can pass it on to %s.", memory.Title, memory.LovedOneName)
	}
	return message.Email{
		Subject:    fmt.Sprintf("Your memory for %s was delivered", memory.LovedOneName),
		Heading:    "Its day has come",
		Paragraphs: []string{summary, "If a reply comes, you will find it with the memory in Yearpost."},
		Footnotes:  []string{"You get this email because notifications are on. You can turn them off in Yearpost’s Settings."},
	}
}
