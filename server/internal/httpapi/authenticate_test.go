package httpapi_test

import (
	"cmp"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

type operation struct {
	*openapi3.Operation
	method, path string
}

func listOperations(t *testing.T) []operation {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, details := range pathItem.Operations() {
			operations = append(operations, operation{details, method, path})
		}
	}
	return operations
}

func (o operation) acceptsID(t *testing.T) bool {
	encoded, err := json.Marshal(o.Operation)
	require.NoError(t, err)
	// Ids in a response schema are references, which are not expanded here.
	return strings.Contains(o.path, "{") || strings.Contains(string(encoded), `"format":"uuid"`)
}

func TestEveryOperationButSignInRefusesARequestWithoutAToken(t *testing.T) {
	t.Parallel()
	publicPaths := []string{"/auth/code/request", "/auth/code/verify", "/auth/login", "/auth/refresh", "/auth/logout"}
	server := testkit.NewServer(t)
	ids := newAccountIDs(server)

	for _, operation := range listOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			expected := api.ProblemCodeUnauthenticated
			if slices.Contains(publicPaths, operation.path) {
				expected = api.ProblemCodeInvalidRequest
			}
			client := testkit.Client{T: t, BaseURL: server.URL}

			client.Call(operation.method, ids.fillPath(operation.path), nil).RequireProblem(expected)
		})
	}
}

// accountIDs are the ids of one account's resources.
type accountIDs struct {
	user                             *testkit.User
	child, trustedContact            uuid.UUID
	draft, scheduled, held, lovedOne uuid.UUID
	draftFile                        testkit.File
	scheduledMedia                   uuid.UUID
}

func newAccountIDs(server *testkit.Server) accountIDs {
	t, user := server.T, server.NewUser()
	server.Clock.Set(testkit.StartTime)
	child := user.CreateChild(testkit.NewTrustedContact("Jonas", "jonas@example.com"))
	photo := testkit.NewFile(t, api.MediaTypePhoto, testkit.GenerateBytes(100))
	draftFile := testkit.NewFile(t, api.MediaTypePhoto, testkit.GenerateBytes(100))
	draft := testkit.NewCreateRequest(t, testkit.MemoryInput{LovedOneID: child.ID, Files: []testkit.File{draftFile}})
	scheduled := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID, Files: []testkit.File{photo}})
	held := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID, LocalDateTime: "2027-01-11T09:00"})
	user.Post("/memories", draft).RequireStatus(http.StatusOK)
	server.RunPassAt(held.DeliverAt)
	return accountIDs{
		user: user, child: child.ID, trustedContact: child.TrustedContacts[0].ID, lovedOne: user.CreateLovedOne("lise@example.com").ID,
		draft: draft.ID, scheduled: scheduled.ID, held: held.ID, draftFile: draftFile, scheduledMedia: photo.ID,
	}
}

// fillPath replaces the parameters that path still has.
func (a accountIDs) fillPath(path string) string {
	return strings.NewReplacer(
		"{lovedOneId}", a.child.String(), "{trustedContactId}", a.trustedContact.String(),
		"{memoryId}", a.scheduled.String(), "{mediaId}", a.draftFile.ID.String(),
	).Replace(path)
}

// foreignRequest is a well-formed request that names a resource of another account.
type foreignRequest struct {
	// path defaults to the operation's, filled with the other account's ids.
	path string
	body any
	// expected defaults to not_found. A media id in a body is refused like an id of any other memory.
	expected api.ProblemCode
}

func listForeignRequests(t *testing.T, own, other accountIDs) map[string][]foreignRequest {
	type object = map[string]any
	withDate := func(fields object) object {
		fields["localDateTime"], fields["timeZone"] = testkit.ShortRangeDate, testkit.UserTimeZone
		return fields
	}
	newMemory := func(id, lovedOneID uuid.UUID, files ...testkit.File) api.CreateMemoryJSONRequestBody {
		request := testkit.NewCreateRequest(t, testkit.MemoryInput{LovedOneID: lovedOneID, Files: files})
		request.ID = id
		return request
	}
	newEdit := func(lovedOneID, mediaID uuid.UUID) object {
		body := testkit.EncryptBody(t, testkit.NewDocument("Edited"))
		return object{"content": api.MemoryContent{LovedOneID: lovedOneID, Title: "Edited", Body: body, MediaIds: []uuid.UUID{mediaID}}}
	}
	ownMemory := testkit.GetMemoryPath(own.scheduled)
	foreignContact := api.TrustedContactInput{ID: other.trustedContact, IsSender: true}
	return map[string][]foreignRequest{
		"saveLovedOne": {
			{body: api.LovedOneInput{Name: "Eve", Email: new("eve@example.com")}},
			{path: "/loved-ones/" + own.child.String(), body: testkit.NewChildInput(foreignContact)},
		},
		"deleteLovedOne":          {{}, {path: "/loved-ones/" + other.lovedOne.String()}},
		"confirmLovedOneDetails":  {{}},
		"forwardHeldMemories":     {{}},
		"introduceTrustedContact": {{}, {path: "/loved-ones/" + own.child.String() + "/trusted-contacts/{trustedContactId}/introduce"}},
		"listScheduleOptions":     {{body: object{"timeZone": testkit.UserTimeZone, "lovedOneId": other.child}}},
		"quoteSchedule":           {{body: withDate(object{"lovedOneId": other.child})}, {body: withDate(object{"memoryId": other.scheduled})}},
		"listMemories":            {{path: "/memories?view=scheduled&lovedOneId={lovedOneId}"}},
		"createMemory": {
			{body: newMemory(uuid.New(), other.child)},
			{body: newMemory(other.draft, own.child)},
			{body: newMemory(other.scheduled, own.child)},
			{body: newMemory(uuid.New(), own.child, other.draftFile), expected: api.ProblemCodeMediaConflict},
		},
		"getMemory": {{}},
		"updateMemory": {
			{body: withDate(object{})},
			{path: ownMemory, body: newEdit(other.child, own.scheduledMedia)},
			{path: ownMemory, body: newEdit(own.child, other.scheduledMedia), expected: api.ProblemCodeUploadIncomplete},
		},
		"cancelMemory": {{}, {path: testkit.GetMemoryPath(other.draft)}},
		"stageMedia": {
			{body: object{"media": testkit.ListDeclarations()}},
			{path: ownMemory + "/staged-media", body: object{"media": testkit.ListDeclarations(other.draftFile)}, expected: api.ProblemCodeMediaConflict},
		},
		"uploadChunk": {
			{path: testkit.GetChunkPath(other.draft, other.draftFile.ID, 0), body: other.draftFile.Ciphertext},
			{path: testkit.GetChunkPath(own.draft, other.draftFile.ID, 0), body: other.draftFile.Ciphertext},
		},
		"confirmMemory":    {{body: withDate(object{})}, {path: testkit.GetMemoryPath(other.draft) + "/confirm", body: withDate(object{})}},
		"getRecipientLink": {{}},
		"resendMemory":     {{path: testkit.GetMemoryPath(other.held) + "/resend"}},
		"forwardMemory":    {{path: testkit.GetMemoryPath(other.held) + "/forward", body: object{"id": uuid.New(), "to": "eve@example.com"}}},
	}
}

// sendBody sends bytes as a chunk, and anything else as JSON.
func sendBody(client *testkit.Client, method, path string, body any) *testkit.Response {
	if chunk, isChunk := body.([]byte); isChunk {
		return client.Send(method, client.BaseURL+path, http.Header{"Content-Type": {"application/octet-stream"}}, chunk)
	}
	return client.Call(method, path, body)
}

func TestEveryOperationRefusesAnotherUsersIDs(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	own, other := newAccountIDs(server), newAccountIDs(server)
	requests := listForeignRequests(t, own, other)
	expected := server.TakeSnapshot().ExcludeBookkeeping()

	for _, operation := range listOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			require.Equal(t, operation.acceptsID(t), len(requests[operation.OperationID]) > 0, "an operation that accepts an id needs an entry in listForeignRequests")
			client := testkit.Client{T: t, BaseURL: server.URL, AccessToken: own.user.AccessToken}
			for _, request := range requests[operation.OperationID] {
				path := other.fillPath(cmp.Or(request.path, operation.path))
				sendBody(&client, operation.method, path, request.body).RequireProblem(cmp.Or(request.expected, api.ProblemCodeNotFound))
			}
		})
	}

	require.Equal(t, expected, server.TakeSnapshot().ExcludeBookkeeping())
}

func TestListsHoldNothingOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	newAccountIDs(server)
	user := server.NewUser()

	for _, path := range []string{"/loved-ones", "/memories?view=scheduled", "/memories?view=delivered"} {
		require.JSONEq(t, `{"items": []}`, string(user.Get(path).Body), path)
	}
	require.Zero(t, testkit.Decode[api.MemoryCounts](user.Get("/memory-counts")))
	require.NotContains(t, string(user.Get("/credits/history").RequireStatus(http.StatusOK).Body), testkit.DefaultTitle)
}
