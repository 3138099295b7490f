package address

import (
	"strings"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"

	"yearpost.app/server/internal/problem"
)

// NormalizeMobile returns a mobile number in E.164 form. region is the ISO 3166 code that a number
// in national format belongs to; with an empty region only "+" and "00" prefixes are accepted.
func NormalizeMobile(text, region string) (string, error) {
	text = strings.TrimSpace(norm.NFKC.String(removeFormatCharacters(text)))
	if text == "" {
		return "", problem.ErrRequired
	}
	if digits, ok := strings.CutPrefix(text, "00"); ok {
		text = "+" + digits
	}
	number, err := phonenumbers.Parse(text, region)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", problem.ErrInvalid
	}
	numberType := phonenumbers.GetNumberType(number)
	if numberType != phonenumbers.MOBILE && numberType != phonenumbers.FIXED_LINE_OR_MOBILE {
		return "", problem.ErrInvalid
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// SupportsSMS reports whether mobileE164 is European: in ITU zone 3 or 4, or the Faroe Islands.
func SupportsSMS(mobileE164 string) bool {
	return strings.HasPrefix(mobileE164, "+3") || strings.HasPrefix(mobileE164, "+4") ||
		strings.HasPrefix(mobileE164, "+298")
}

// GetRegion returns the ISO 3166 code of mobileE164, or "" when it has none.
func GetRegion(mobileE164 string) string {
	number, err := phonenumbers.Parse(mobileE164, "")
	if err != nil {
		return ""
	}
	return phonenumbers.GetRegionCodeForNumber(number)
}
