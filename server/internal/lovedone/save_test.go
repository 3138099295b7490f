package lovedone_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func getPath(id uuid.UUID) string { return "/loved-ones/" + id.String() }

func listLovedOnes(user *testkit.User) []api.LovedOne {
	return testkit.Decode[api.ListLovedOnes200JSONResponse](user.Get("/loved-ones")).Items
}

func TestSaveNormalizesTypedDetails(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()

	actual := user.SaveLovedOne(uuid.New(), api.LovedOneInput{
		Name: "  Oma  Lise ", Relationship: new(" "), Email: new(" Lise@Example.com "), MobileE164: new("+44 (0)7400 123456"),
	})

	require.Equal(t, "Oma Lise", actual.Name)
	require.Nil(t, actual.Relationship)
	require.Equal(t, "lise@example.com", *actual.Email)
	require.Equal(t, "+447400123456", *actual.MobileE164)
}

func TestSaveRefusesDetailsThatBreakARule(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	email := new("lise@example.com")
	jonas := testkit.NewTrustedContact("Jonas", "jonas@example.com")
	sender := api.TrustedContactInput{ID: uuid.New(), IsSender: true}
	newMobileContact := func(mobile string) api.TrustedContactInput {
		return api.TrustedContactInput{ID: uuid.New(), Name: new("Tom"), MobileE164: &mobile}
	}

	for name, testCase := range map[string]struct {
		input    api.LovedOneInput
		field    string
		expected api.FieldErrorCode
	}{
		"blank name":               {api.LovedOneInput{Name: " ", Email: email}, "name", "required"},
		"name of 81 characters":    {api.LovedOneInput{Name: strings.Repeat("a", 81), Email: email}, "name", "too_long"},
		"no address":               {api.LovedOneInput{Name: "Lise"}, "email", "unreachable"},
		"malformed email":          {api.LovedOneInput{Name: "Lise", Email: new("lise@")}, "email", "invalid"},
		"landline":                 {api.LovedOneInput{Name: "Lise", MobileE164: new("+4930123456")}, "mobileE164", "invalid"},
		"only a US mobile":         {api.LovedOneInput{Name: "Lise", MobileE164: new("+12133734253")}, "mobileE164", "sms_unsupported"},
		"31 April":                 {api.LovedOneInput{Name: "Lise", Email: email, Birthday: &api.Birthday{Month: 4, Day: 31}}, "birthday", "invalid"},
		"29 February 2023":         {api.LovedOneInput{Name: "Lise", Email: email, Birthday: &api.Birthday{Month: 2, Day: 29, Year: new(2023)}}, "birthday", "invalid"},
		"address with the toggle":  {api.LovedOneInput{Name: "Mia", Email: email, NoDirectContact: true}, "noDirectContact", "invalid"},
		"contacts with an address": {api.LovedOneInput{Name: "Mia", Email: email, TrustedContacts: &[]api.TrustedContactInput{jonas}}, "trustedContacts", "invalid"},
		"no trusted contact":       {testkit.NewChildInput(), "trustedContacts", "required"},
		"three trusted contacts":   {testkit.NewChildInput(jonas, sender, newMobileContact("+447400123456")), "trustedContacts", "too_long"},
		"unnamed contact":          {testkit.NewChildInput(api.TrustedContactInput{ID: uuid.New(), Email: email}), "trustedContacts.0.name", "required"},
		"unreachable contact":      {testkit.NewChildInput(newMobileContact("+12133734253")), "trustedContacts.0.mobileE164", "sms_unsupported"},
		"same email twice":         {testkit.NewChildInput(jonas, testkit.NewTrustedContact("J", "JONAS@example.com")), "trustedContacts.1.email", "duplicate"},
		"same mobile twice":        {testkit.NewChildInput(newMobileContact("+447400123456"), newMobileContact("0044 7400 123456")), "trustedContacts.1.mobileE164", "duplicate"},
		"sender entered twice":     {testkit.NewChildInput(sender, testkit.NewTrustedContact("Me", user.Email)), "trustedContacts.1.email", "duplicate"},
	} {
		t.Run(name, func(t *testing.T) {
			client := *user.Client
			client.T = t

			client.Put(getPath(uuid.New()), testCase.input).RequireFieldError(testCase.field, testCase.expected)
		})
	}
}

func TestRefusedEditKeepsTheStoredAddress(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	expected := user.CreateLovedOne("lise@example.com")

	user.Put(getPath(expected.ID), api.LovedOneInput{Name: "Lise"}).RequireStatus(http.StatusUnprocessableEntity)

	require.Equal(t, []api.LovedOne{expected}, listLovedOnes(user))
}

func TestRepeatedSaveStoresOneLovedOne(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	id, input := uuid.New(), testkit.NewChildInput(testkit.NewTrustedContact("Jonas", "jonas@example.com"))
	expected := user.SaveLovedOne(id, input)

	user.SaveLovedOne(id, input)

	require.Equal(t, []api.LovedOne{expected}, listLovedOnes(user))
}

func TestSenderAsTrustedContactFollowsTheAccount(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	user.CreateChild(api.TrustedContactInput{ID: uuid.New(), IsSender: true})

	user.Patch("/me", api.UpdateUserJSONBody{DisplayName: new("Anna")})

	actual := listLovedOnes(user)[0].TrustedContacts[0]
	require.Equal(t, "Anna", actual.Name)
	require.Equal(t, user.Email, *actual.Email)
}

func TestTrustedContactOfAnotherAccountCannotBeOverwritten(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	contact := testkit.NewTrustedContact("Jonas", "jonas@example.com")
	server.NewUser().CreateChild(contact)

	response := server.NewUser().Put(getPath(uuid.New()), testkit.NewChildInput(contact))

	response.RequireProblem(api.ProblemCodeNotFound)
}

func TestScheduledMemoryGoesToTheChildOnceTheyHaveAnAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	child := user.CreateChild(testkit.NewTrustedContact("Jonas", "jonas@example.com"))
	memory := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID})

	user.SaveLovedOne(child.ID, api.LovedOneInput{Name: "Mia", Email: new("mia@example.com")})
	server.RunPassAt(memory.DeliverAt)

	require.Len(t, server.Outbox.MessagesTo("mia@example.com"), 1)
	require.Empty(t, server.Outbox.MessagesTo("jonas@example.com"))
}

func TestAccountHoldsAtMost200LovedOnes(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	for range 200 {
		user.CreateLovedOne("lise@example.com")
	}

	response := user.Put(getPath(uuid.New()), api.LovedOneInput{Name: "Tom", Email: new("tom@example.com")})

	response.RequireProblem(api.ProblemCodeTooManyLovedOnes)
}
