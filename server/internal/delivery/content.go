package delivery

import (
	"fmt"
	"time"

	"yearpost.app/server/internal/message"
)

// maxListedMemories keeps a forward of many memories below the size at which mail clients clip it.
const maxListedMemories = 30

const safetyFootnote = "Yearpost never asks for a password or a payment to open a memory. " +
	"You need no app and no account. Anyone with the link can open it, so keep it private."

// content is what one message to a recipient or a trusted contact says. It holds no memory's body.
type content struct {
	senderName    string
	lovedOneName  string
	addresseeName string
	forwardedBy   *string
	isTrusted     bool
	isToSender    bool
	// url opens the first memory, whose page lists the others.
	url      string
	memories []memoryContent
	// purgeAt is the earliest purge date, when the sender has deleted the account.
	purgeAt *time.Time
}

type memoryContent struct {
	title       string
	url         string
	writtenAt   time.Time
	deliverAt   time.Time
	isLongRange bool
}

func (c content) buildEmail() message.Email {
	var email message.Email
	switch {
	case len(c.memories) > 1:
		email = c.buildCollectionEmail()
	case c.isTrusted:
		email = c.buildTrustedEmail()
	default:
		email = c.buildRecipientEmail()
	}
	email.Eyebrow = fmt.Sprintf("From %s, for %s", c.senderName, c.lovedOneName)
	if c.purgeAt != nil {
		email.Paragraphs = append(email.Paragraphs, fmt.Sprintf(
			"Please choose “Download all” before %s. %s has closed their Yearpost account, so we keep this only until then.",
			message.FormatDate(*c.purgeAt), c.senderName))
	}
	email.Footnotes = []string{safetyFootnote}
	return email
}

func (c content) buildRecipientEmail() message.Email {
	memory := c.memories[0]
	paragraphs := []string{
		fmt.Sprintf("Dear %s,", c.lovedOneName),
		fmt.Sprintf("On %s, %s made this memory for you and asked Yearpost to keep it safe until %s.",
			message.FormatDate(memory.writtenAt), c.senderName, message.FormatDate(memory.deliverAt)),
		"That day has come, and it is yours to open whenever you are ready.",
	}
	if c.forwardedBy != nil {
		paragraphs[2] = c.describeForward("it") + " Open it whenever you are ready."
	}
	return message.Email{
		Subject:    fmt.Sprintf("A memory from %s: %s", c.senderName, memory.title),
		Heading:    memory.title,
		Stamp:      &message.Stamp{Date: memory.deliverAt, IsLongRange: memory.isLongRange},
		Paragraphs: paragraphs,
		Button:     &message.Button{Label: "Open your memory", URL: c.url},
	}
}

func (c content) buildTrustedEmail() message.Email {
	memory := c.memories[0]
	author := c.senderName
	if c.isToSender {
		author = "you"
	}
	return message.Email{
		Subject: fmt.Sprintf("A memory for %s from %s: %s", c.lovedOneName, c.senderName, memory.title),
		Heading: memory.title,
		Stamp:   &message.Stamp{Date: memory.deliverAt, IsLongRange: memory.isLongRange},
		Paragraphs: []string{
			fmt.Sprintf("Dear %s,", c.addresseeName),
			fmt.Sprintf("On %s, %s made this memory for %s and asked Yearpost to keep it safe until %s.",
				message.FormatDate(memory.writtenAt), author, c.lovedOneName, message.FormatDate(memory.deliverAt)),
			fmt.Sprintf("It comes to you as %[1]s’s trusted contact. Open it together, or keep this email until %[1]s is ready. "+
				"On its page you can forward it to %[1]s or print a card to hand over.", c.lovedOneName),
		},
		Button: &message.Button{Label: fmt.Sprintf("Open the memory for %s", c.lovedOneName), URL: c.url},
	}
}

// buildCollectionEmail is the email of a forward that holds several memories.
func (c content) buildCollectionEmail() message.Email {
	count := len(c.memories)
	email := message.Email{
		Subject: fmt.Sprintf("%d memories from %s", count, c.senderName),
		Heading: fmt.Sprintf("%d memories have been waiting for you", count),
		Paragraphs: []string{
			fmt.Sprintf("Dear %s,", c.lovedOneName),
			fmt.Sprintf("%s made these memories for you and asked Yearpost to keep them safe. %s",
				c.senderName, c.describeForward("them")),
		},
		Button: &message.Button{Label: "Open your memories", URL: c.url},
	}
	if count > maxListedMemories {
		email.Paragraphs = append(email.Paragraphs,
			fmt.Sprintf("The latest %d are listed here. The button leads to all of them.", maxListedMemories))
	}
	for _, memory := range c.memories[:min(count, maxListedMemories)] {
		email.Links = append(email.Links, message.Link{
			Label: memory.title, Caption: "Written " + message.FormatDate(memory.writtenAt), URL: memory.url,
		})
	}
	return email
}

// describeForward returns a sentence on who passed on the memories that pronoun stands for.
func (c content) describeForward(pronoun string) string {
	if *c.forwardedBy == c.senderName {
		return fmt.Sprintf("The time has come to hand %s over.", pronoun)
	}
	return fmt.Sprintf("%s has now passed %s on to you.", *c.forwardedBy, pronoun)
}

// buildText returns the text message. Its own words stay in the GSM alphabet, which fits more in a
// part, and it ends with the link, so that no punctuation is taken for part of it.
func (c content) buildText() string {
	writtenOn := message.FormatDate(c.memories[0].writtenAt)
	var text string
	switch {
	case len(c.memories) > 1:
		text = fmt.Sprintf("%s made %d memories for you. %s Open them:", c.senderName, len(c.memories), c.describeForward("them"))
	case c.forwardedBy != nil:
		text = fmt.Sprintf("%s made a memory for you on %s. %s Open it:", c.senderName, writtenOn, c.describeForward("it"))
	case c.isTrusted:
		text = fmt.Sprintf("%s made a memory for %s. You are the trusted contact. Open it and pass it on:", c.senderName, c.lovedOneName)
	default:
		text = fmt.Sprintf("%s made a memory for you on %s, and its day has come. Open it:", c.senderName, writtenOn)
	}
	return "Yearpost: " + message.ToSingleLine(text) + " " + c.url
}
