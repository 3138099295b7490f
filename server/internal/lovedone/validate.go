package lovedone

import (
	"fmt"
	"time"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/address"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/usertext"
)

const (
	maxNameLength          = 80
	maxRelationshipLength  = 40
	maxTrustedContactCount = 2
	minBirthYear           = 1900
)

// details are a loved one's normalized fields, which always reach at least one address.
type details struct {
	name         string
	relationship *string
	addresses
	birthday        *api.Birthday
	noDirectContact bool
	trustedContacts []api.TrustedContact
}

type addresses struct {
	email      *string
	mobileE164 *string
}

func parseDetails(input api.LovedOneInput, senderEmail string, now time.Time) (details, error) {
	var fields problem.Fields
	parsed := details{birthday: input.Birthday, noDirectContact: input.NoDirectContact}

	var err error
	parsed.name, err = usertext.ParseLine(input.Name, maxNameLength)
	fields.Add("name", err)
	parsed.relationship, err = parseOptional(input.Relationship, func(text string) (string, error) {
		return usertext.ParseLine(text, maxRelationshipLength)
	})
	fields.Add("relationship", err)
	fields.Add("birthday", checkBirthday(input.Birthday, now))

	var contacts []api.TrustedContactInput
	if input.TrustedContacts != nil {
		contacts = *input.TrustedContacts
	}
	if input.NoDirectContact {
		if isPresent(input.Email) || isPresent(input.MobileE164) {
			fields.Add("noDirectContact", problem.ErrInvalid)
		}
		parsed.trustedContacts = parseTrustedContacts(&fields, contacts, senderEmail)
	} else {
		if len(contacts) > 0 {
			fields.Add("trustedContacts", problem.ErrInvalid)
		}
		parsed.addresses = parseAddresses(&fields, "", input.Email, input.MobileE164)
	}
	return parsed, fields.Err()
}

func parseTrustedContacts(fields *problem.Fields, inputs []api.TrustedContactInput, senderEmail string) []api.TrustedContact {
	if len(inputs) == 0 {
		fields.Add("trustedContacts", problem.ErrRequired)
		return nil
	}
	if len(inputs) > maxTrustedContactCount {
		fields.Add("trustedContacts", problem.ErrTooLong)
		return nil
	}

	contacts := make([]api.TrustedContact, len(inputs))
	for index, input := range inputs {
		prefix := fmt.Sprintf("trustedContacts.%d.", index)
		contact := api.TrustedContact{ID: input.ID, IsSender: input.IsSender}
		if input.IsSender {
			input.Email = &senderEmail
		} else if input.Name == nil {
			fields.Add(prefix+"name", problem.ErrRequired)
		} else {
			var err error
			contact.Name, err = usertext.ParseLine(*input.Name, maxNameLength)
			fields.Add(prefix+"name", err)
		}
		parsed := parseAddresses(fields, prefix, input.Email, input.MobileE164)
		contact.Email, contact.MobileE164 = parsed.email, parsed.mobileE164
		for _, earlier := range contacts[:index] {
			checkDistinct(fields, prefix, contact, earlier)
		}
		contacts[index] = contact
	}
	return contacts
}

func checkDistinct(fields *problem.Fields, prefix string, contact, other api.TrustedContact) {
	if contact.ID == other.ID {
		fields.Add(prefix+"id", problem.ErrDuplicate)
	}
	if isSameAddress(contact.Email, other.Email) {
		fields.Add(prefix+"email", problem.ErrDuplicate)
	}
	if isSameAddress(contact.MobileE164, other.MobileE164) {
		fields.Add(prefix+"mobileE164", problem.ErrDuplicate)
	}
}

// parseAddresses requires an email address or a mobile number that text messages reach.
func parseAddresses(fields *problem.Fields, prefix string, emailText, mobileText *string) addresses {
	email, emailError := parseOptional(emailText, address.NormalizeEmail)
	mobile, mobileError := parseOptional(mobileText, func(text string) (string, error) {
		return address.NormalizeMobile(text, "")
	})
	switch {
	case emailError != nil || mobileError != nil:
		fields.Add(prefix+"email", emailError)
		fields.Add(prefix+"mobileE164", mobileError)
	case email == nil && mobile == nil:
		fields.Add(prefix+"email", problem.ErrUnreachable)
	case email == nil && !address.SupportsSMS(*mobile):
		fields.Add(prefix+"mobileE164", problem.ErrSMSUnsupported)
	}
	return addresses{email: email, mobileE164: mobile}
}

// checkBirthday allows next year, for a child who is not born yet.
func checkBirthday(birthday *api.Birthday, now time.Time) error {
	if birthday == nil {
		return nil
	}
	const leapYear = 2000
	year := leapYear
	if birthday.Year != nil {
		year = *birthday.Year
	}
	date := time.Date(year, time.Month(birthday.Month), birthday.Day, 0, 0, 0, 0, time.UTC)
	if date.Day() != birthday.Day || year < minBirthYear || year > now.Year()+1 {
		return problem.ErrInvalid
	}
	return nil
}

// parseOptional returns nil for absent or blank text.
func parseOptional(text *string, parse func(string) (string, error)) (*string, error) {
	if !isPresent(text) {
		return nil, nil
	}
	value, err := parse(*text)
	if err != nil {
		return nil, err
	}
	return &value, nil
}

func isPresent(text *string) bool { return text != nil && !usertext.IsBlank(*text) }

func isSameAddress(first, second *string) bool {
	return first != nil && second != nil && *first == *second
}
