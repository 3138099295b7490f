package demo

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"image/jpeg"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/schedule"
)

//go:embed media/*.jpg media/*.m4a media/*.mp4
var mediaFiles embed.FS

const (
	voiceDurationSec = 12
	videoDurationSec = 6
)

type memory struct {
	to    uuid.UUID
	title string
	// text has one paragraph a line, and italics between asterisks.
	text     string
	photos   []int
	hasVoice bool
	hasVideo bool
	localAt  time.Time
}

type file struct {
	declaration api.MediaDeclaration
	plaintext   []byte
}

// schedule encrypts, uploads and confirms a memory as the app does, and returns its API path.
func (c *client) schedule(content memory) string {
	id, bodyKey, files := uuid.New(), encryption.NewKey(), c.listFiles(content)
	path := "/memories/" + id.String()
	declarations := make([]api.MediaDeclaration, len(files))
	for index, file := range files {
		declarations[index] = file.declaration
	}
	c.call(http.MethodPost, "/memories", api.CreateMemoryJSONBody{
		ID: id, LovedOneID: content.to, Title: content.title, Media: declarations,
		Body: api.EncryptedBody{Key: bodyKey, Cipher: c.encrypt(bodyKey, c.buildBody(content.text))},
	}, nil)
	for _, file := range files {
		chunkPath := fmt.Sprintf("%s/media/%s?offset=0", path, file.declaration.ID)
		c.send(http.MethodPut, chunkPath, "application/octet-stream", c.encrypt(file.declaration.Key, file.plaintext))
	}
	c.call(http.MethodPost, path+"/confirm", api.ConfirmMemoryJSONBody{
		LocalDateTime: content.localAt.Format(schedule.LocalDateTimeLayout), TimeZone: timeZone,
	}, nil)
	return path
}

func (c *client) listFiles(content memory) []file {
	var files []file
	for _, number := range content.photos {
		name := fmt.Sprintf("photo-%d", number)
		photo := c.readImage(name, api.MediaTypePhoto)
		files = append(files, photo, c.readThumbnail(name, photo))
	}
	if content.hasVoice {
		voice := c.readFile("voice.m4a", api.MediaTypeVoice, "audio/mp4")
		voice.declaration.DurationSec = new(voiceDurationSec)
		voice.declaration.Waveform = &api.Waveform{
			20, 85, 40, 25, 55, 70, 65, 90, 45, 30, 50, 20, 75, 35, 60, 95, 40, 65, 30, 25,
			55, 40, 70, 25, 90, 45, 35, 80, 30, 70, 60, 35, 50, 65, 25, 75, 40, 30, 55, 20,
		}
		files = append(files, voice)
	}
	if content.hasVideo {
		video := c.readFile("video.mp4", api.MediaTypeVideo, "video/mp4")
		thumbnail := c.readThumbnail("video", video)
		video.declaration.DurationSec = new(videoDurationSec)
		video.declaration.Width, video.declaration.Height = thumbnail.declaration.Width, thumbnail.declaration.Height
		files = append(files, video, thumbnail)
	}
	return files
}

func (c *client) readThumbnail(name string, owner file) file {
	thumbnail := c.readImage(name+"-thumbnail", api.MediaTypeThumbnail)
	thumbnail.declaration.ThumbnailOf = &owner.declaration.ID
	return thumbnail
}

func (c *client) readImage(name string, mediaType api.MediaType) file {
	image := c.readFile(name+".jpg", mediaType, "image/jpeg")
	config, err := jpeg.DecodeConfig(bytes.NewReader(image.plaintext))
	c.recordError(err)
	image.declaration.Width, image.declaration.Height = &config.Width, &config.Height
	return image
}

func (c *client) readFile(name string, mediaType api.MediaType, contentType api.MediaDeclarationContentType) file {
	plaintext, err := mediaFiles.ReadFile("media/" + name)
	c.recordError(err)
	return file{plaintext: plaintext, declaration: api.MediaDeclaration{
		ID: uuid.New(), Type: mediaType, ContentType: contentType, Bytes: int64(len(plaintext)), Key: encryption.NewKey(),
	}}
}

func (c *client) encrypt(key, plaintext []byte) []byte {
	ciphertext, err := encryption.Encrypt(key, plaintext)
	c.recordError(err)
	return ciphertext
}

func (c *client) buildBody(text string) []byte {
	type node = map[string]any
	var paragraphs []node
	for line := range strings.SplitSeq(text, "\n") {
		var spans []node
		for index, spanText := range strings.Split(line, "*") {
			span := node{"type": "text", "text": spanText}
			if index%2 == 1 {
				span["marks"] = []node{{"type": "italic"}}
			}
			spans = append(spans, span)
		}
		paragraphs = append(paragraphs, node{"type": "paragraph", "content": spans})
	}
	body, err := json.Marshal(node{"type": "doc", "content": paragraphs})
	c.recordError(err)
	return body
}
