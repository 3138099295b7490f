package account

import (
	"fmt"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/message"
)

var codeEmailTexts = map[db.CodePurpose]struct{ subject, heading, instruction, footnote string }{
	db.CodePurposeSignIn: {
		subject:     "Your Yearpost sign-in code",
		heading:     "Your sign-in code",
		instruction: "Enter this code in Yearpost to sign in.",
		footnote:    "If you didn’t ask for it, you can ignore this email. Nobody can sign in with your address alone.",
	},
	db.CodePurposeEmailChange: {
		subject:     "Confirm your new Yearpost address",
		heading:     "Confirm your new address",
		instruction: "Enter this code in Yearpost to use this email address for your account.",
		footnote:    "If you didn’t ask for it, you can ignore this email. Nothing will change.",
	},
	db.CodePurposeAccountDeletion: {
		subject:     "Your code to delete your Yearpost account",
		heading:     "Confirm that you want to delete your account",
		instruction: "Enter this code to delete the Yearpost account of this address, if there is one. This can’t be undone.",
		footnote:    "If you didn’t ask for it, you can ignore this email. Nothing will be deleted.",
	},
}

// passwordSetEmail is true of a first password and of a changed one.
var passwordSetEmail = message.Email{
	Subject: "A password was set for your Yearpost account",
	Heading: "Your new password is set",
	Paragraphs: []string{
		"You can now sign in to Yearpost with it. Any other phone that was signed in has been signed out.",
		"If this wasn’t you, sign in with an email code and set a new password in Settings.",
	},
}

func buildCodeEmail(purpose db.CodePurpose, code string) message.Email {
	text := codeEmailTexts[purpose]
	lifetime := fmt.Sprintf("It works once, for %.0f minutes. Don’t share it with anyone.", codeLifetime.Minutes())
	return message.Email{
		Subject:    text.subject,
		Heading:    text.heading,
		Paragraphs: []string{text.instruction},
		Code:       code,
		Footnotes:  []string{lifetime, text.footnote},
	}
}

func buildEmailChangedEmail(newEmail string) message.Email {
	return message.Email{
		Subject: "Your Yearpost email address was changed",
		Heading: "Your email address was changed",
		Paragraphs: []string{
			fmt.Sprintf("Your Yearpost account now uses %s. This address no longer signs in to it.", newEmail),
			"If this wasn’t you, open Yearpost on a phone that is still signed in. In Settings, set a new password and then change the address back.",
		},
	}
}
