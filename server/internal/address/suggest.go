package address

import (
	"maps"
	"slices"

	"github.com/nyaruka/phonenumbers"
)

// SuggestMobile reads text, which lacks the country code or its "+", as a mobile number of the
// country that has the IANA zone zoneName. It returns the international format, or "". The result
// is a guess for a person to confirm.
func SuggestMobile(text, zoneName string) string {
	for _, region := range slices.Sorted(maps.Keys(phonenumbers.GetSupportedRegions())) {
		if suggestion := formatMobileInZone(text, region, zoneName); suggestion != "" {
			return suggestion
		}
	}
	return formatMobileInZone("+"+text, "", zoneName)
}

// formatMobileInZone returns "" unless text is a mobile number in zoneName that text messages reach.
func formatMobileInZone(text, region, zoneName string) string {
	mobileE164, err := NormalizeMobile(text, region)
	if err != nil || !SupportsSMS(mobileE164) {
		return ""
	}
	number, err := phonenumbers.Parse(mobileE164, "")
	if err != nil {
		return ""
	}
	zoneNames, err := phonenumbers.GetTimezonesForNumber(number)
	if err != nil || !slices.Contains(zoneNames, zoneName) {
		return ""
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}
