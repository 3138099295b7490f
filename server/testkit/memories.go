package testkit

import (
	"cmp"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/internal/upload"
)

// Local times in UserTimeZone, by their range at StartTime.
const (
	ShortRangeDate = "2027-07-10T09:00"
	LongRangeDate  = "2030-01-10T09:00"
)

// The content of a MemoryInput that names none.
const (
	DefaultTitle = "For your birthday"
	DefaultText  = "I am thinking of you today."
)

var contentTypes = map[api.MediaType]api.MediaDeclarationContentType{
	api.MediaTypePhoto:     "image/jpeg",
	api.MediaTypeThumbnail: "image/jpeg",
	api.MediaTypeVoice:     "audio/mp4",
	api.MediaTypeVideo:     "video/mp4",
}

// File is a media file, encrypted as the app encrypts it.
type File struct {
	api.MediaDeclaration
	Plaintext  []byte
	Ciphertext []byte
}

// NewFile encrypts plaintext. A recording or a video lasts 10 seconds.
func NewFile(t testing.TB, mediaType api.MediaType, plaintext []byte) File {
	t.Helper()
	declaration := api.MediaDeclaration{
		ID: uuid.New(), Type: mediaType, ContentType: contentTypes[mediaType], Bytes: int64(len(plaintext)), Key: encryption.NewKey(),
	}
	if mediaType == api.MediaTypeVoice || mediaType == api.MediaTypeVideo {
		declaration.DurationSec = new(10)
	}
	ciphertext, err := encryption.Encrypt(declaration.Key, plaintext)
	require.NoError(t, err)
	return File{MediaDeclaration: declaration, Plaintext: plaintext, Ciphertext: ciphertext}
}

// NewThumbnail encrypts plaintext as the thumbnail of owner.
func NewThumbnail(t testing.TB, owner File, plaintext []byte) File {
	t.Helper()
	thumbnail := NewFile(t, api.MediaTypeThumbnail, plaintext)
	thumbnail.ThumbnailOf = &owner.ID
	return thumbnail
}

// GenerateBytes returns size pseudo-random bytes, the same for the same size.
func GenerateBytes(size int) []byte {
	data := make([]byte, size)
	_, _ = rand.NewChaCha8([32]byte{byte(size), byte(size >> 8), byte(size >> 16)}).Read(data)
	return data
}

// ListDeclarations returns the declarations of files.
func ListDeclarations(files ...File) []api.MediaDeclaration {
	declarations := make([]api.MediaDeclaration, len(files))
	for index, file := range files {
		declarations[index] = file.MediaDeclaration
	}
	return declarations
}

// NewDocument returns the ProseMirror JSON of one paragraph of text.
func NewDocument(text string) string {
	encoded, _ := json.Marshal(text)
	return fmt.Sprintf(`{"type":"doc","content":[{"type":"paragraph","content":[{"type":"text","text":%s}]}]}`, encoded)
}

// EncryptBody encrypts the ProseMirror JSON document under a new key.
func EncryptBody(t testing.TB, document string) api.EncryptedBody {
	t.Helper()
	key := encryption.NewKey()
	ciphertext, err := encryption.Encrypt(key, []byte(document))
	require.NoError(t, err)
	return api.EncryptedBody{Cipher: ciphertext, Key: key}
}

// MemoryInput describes a memory. Only LovedOneID is required.
type MemoryInput struct {
	LovedOneID uuid.UUID
	Title      string
	// Document is ProseMirror JSON.
	Document string
	Files    []File
	// LocalDateTime is in UserTimeZone, and ShortRangeDate when empty.
	LocalDateTime string
}

// NewCreateRequest returns the createMemory request of input, with a new id.
func NewCreateRequest(t testing.TB, input MemoryInput) api.CreateMemoryJSONRequestBody {
	t.Helper()
	return api.CreateMemoryJSONRequestBody{
		ID:         uuid.New(),
		LovedOneID: input.LovedOneID,
		Title:      cmp.Or(input.Title, DefaultTitle),
		Body:       EncryptBody(t, cmp.Or(input.Document, NewDocument(DefaultText))),
		Media:      ListDeclarations(input.Files...),
	}
}

// GetMemoryPath returns the API path of a memory.
func GetMemoryPath(memoryID uuid.UUID) string { return "/memories/" + memoryID.String() }

// ScheduleMemory creates, uploads and confirms a memory. It needs a fitting credit.
func (c *Client) ScheduleMemory(input MemoryInput) api.Memory {
	c.T.Helper()
	return Decode[api.Memory](c.ConfirmMemory(c.CreateDraft(input), cmp.Or(input.LocalDateTime, ShortRangeDate)))
}

// CreateDraft creates an unconfirmed memory, uploads its files and returns its id.
func (c *Client) CreateDraft(input MemoryInput) uuid.UUID {
	c.T.Helper()
	request := NewCreateRequest(c.T, input)
	c.Post("/memories", request).RequireStatus(http.StatusOK)
	c.UploadFiles(request.ID, input.Files...)
	return request.ID
}

// StageFiles declares files for an edit of a memory, without uploading them.
func (c *Client) StageFiles(memoryID uuid.UUID, files ...File) *Response {
	c.T.Helper()
	return c.Put(GetMemoryPath(memoryID)+"/staged-media", api.StageMediaJSONRequestBody{Media: ListDeclarations(files...)})
}

// UploadFiles uploads declared files from offset 0.
func (c *Client) UploadFiles(memoryID uuid.UUID, files ...File) {
	c.T.Helper()
	for _, file := range files {
		for offset := 0; offset < len(file.Ciphertext); offset += upload.MaxChunkBytes {
			end := min(offset+upload.MaxChunkBytes, len(file.Ciphertext))
			c.UploadChunk(memoryID, file.ID, offset, file.Ciphertext[offset:end]).RequireStatus(http.StatusOK)
		}
	}
}

// UploadChunk sends one chunk.
func (c *Client) UploadChunk(memoryID, mediaID uuid.UUID, offset int, chunk []byte) *Response {
	c.T.Helper()
	url := c.BaseURL + GetChunkPath(memoryID, mediaID, offset)
	return c.Send(http.MethodPut, url, http.Header{"Content-Type": {"application/octet-stream"}}, chunk)
}

// GetChunkPath returns the API path of a chunk at offset.
func GetChunkPath(memoryID, mediaID uuid.UUID, offset int) string {
	return fmt.Sprintf("%s/media/%s?offset=%d", GetMemoryPath(memoryID), mediaID, offset)
}

// ConfirmMemory confirms a memory for localDateTime in UserTimeZone.
func (c *Client) ConfirmMemory(memoryID uuid.UUID, localDateTime string) *Response {
	c.T.Helper()
	return c.Post(GetMemoryPath(memoryID)+"/confirm", api.ConfirmMemoryJSONRequestBody{LocalDateTime: localDateTime, TimeZone: UserTimeZone})
}

// GetMemory returns a confirmed memory.
func (c *Client) GetMemory(memoryID uuid.UUID) api.Memory {
	c.T.Helper()
	return Decode[api.Memory](c.Get(GetMemoryPath(memoryID)))
}

// GetRecipientURL returns the address of a memory's recipient link.
func (c *Client) GetRecipientURL(memoryID uuid.UUID) string {
	c.T.Helper()
	return Decode[api.RecipientLink](c.Get(GetMemoryPath(memoryID) + "/link")).URL
}

// GetCredits returns the balances and the plan.
func (c *Client) GetCredits() api.Credits {
	c.T.Helper()
	return Decode[api.Credits](c.Get("/credits"))
}

// SendReceipt submits the text of a store receipt.
func (c *Client) SendReceipt(text string) *Response {
	c.T.Helper()
	return c.Post("/entitlements/verify", api.VerifyReceiptJSONRequestBody{Receipt: text})
}

// NewReceipt returns the fake receipt of a new transaction for one of the products in package receipt.
func NewReceipt(productID string) string { return "dev:" + productID + ":" + uuid.NewString() }

// BuyProduct buys one of the products in package receipt.
func (c *Client) BuyProduct(productID string) api.Credits {
	c.T.Helper()
	return Decode[api.Credits](c.SendReceipt(NewReceipt(productID)))
}

// BuyYearlyPlan adds 300 short and 60 long credits.
func (c *Client) BuyYearlyPlan() api.Credits {
	c.T.Helper()
	return c.BuyProduct(receipt.ProductYearly)
}
