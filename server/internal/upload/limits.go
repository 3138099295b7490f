package upload

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/problem"
)

const (
	maxPhotoCount       = 20
	maxVideoCount       = 10
	maxRecordingCount   = 50
	maxVoiceDurationSec = 900
)

// The size limits other than the video's are well above what the app produces.
var rulesByType = map[api.MediaType]struct {
	maxBytes     int64
	contentTypes []api.MediaDeclarationContentType
}{
	api.MediaTypePhoto:     {30_000_000, []api.MediaDeclarationContentType{"image/jpeg"}},
	api.MediaTypeThumbnail: {2_000_000, []api.MediaDeclarationContentType{"image/jpeg"}},
	api.MediaTypeVoice:     {50_000_000, []api.MediaDeclarationContentType{"audio/mp4", "audio/webm"}},
	api.MediaTypeVideo:     {500_000_000, []api.MediaDeclarationContentType{"video/mp4", "video/quicktime"}},
}

// mediaTotals accumulates the files of one memory.
type mediaTotals struct {
	photoCount, videoCount, recordingCount, voiceDurationSec int
}

func (t *mediaTotals) add(mediaType db.MediaType, durationSec *int) {
	switch mediaType {
	case db.MediaTypePhoto:
		t.photoCount++
	case db.MediaTypeVideo:
		t.videoCount++
	case db.MediaTypeVoice:
		t.recordingCount++
		if durationSec != nil {
			t.voiceDurationSec += *durationSec
		}
	case db.MediaTypeThumbnail:
	}
}

func (t *mediaTotals) checkLimits() error {
	switch {
	case t.photoCount > maxPhotoCount:
		return problem.New(api.ProblemCodeTooManyPhotos, "%d photos exceed the limit of %d", t.photoCount, maxPhotoCount)
	case t.videoCount > maxVideoCount:
		return problem.New(api.ProblemCodeTooManyVideos, "%d videos exceed the limit of %d", t.videoCount, maxVideoCount)
	case t.voiceDurationSec > maxVoiceDurationSec:
		return problem.New(api.ProblemCodeVoiceTooLong, "%d s of voice exceed the limit of %d s", t.voiceDurationSec, maxVoiceDurationSec)
	case t.recordingCount > maxRecordingCount:
		return problem.New(api.ProblemCodeVoiceTooLong, "%d recordings exceed the limit of %d", t.recordingCount, maxRecordingCount)
	}
	return nil
}

// validateDeclarations checks each declared file, and their totals against the limits of a memory.
func validateDeclarations(declarations []api.MediaDeclaration) error {
	var fields problem.Fields
	var totals mediaTotals
	for index, declaration := range declarations {
		if maxBytes := rulesByType[declaration.Type].maxBytes; declaration.Bytes > maxBytes {
			return problem.New(api.ProblemCodeMediaTooLarge,
				"media.%d has %d bytes, and a %s may have %d", index, declaration.Bytes, declaration.Type, maxBytes)
		}
		name, err := findInvalidField(declarations, index)
		fields.Add(fmt.Sprintf("media.%d.%s", index, name), err)
		totals.add(db.MediaType(declaration.Type), declaration.DurationSec)
	}
	if err := fields.Err(); err != nil {
		return err
	}
	return totals.checkLimits()
}

// findInvalidField returns the first invalid field of declarations[index], and its error.
func findInvalidField(declarations []api.MediaDeclaration, index int) (string, error) {
	declaration, earlier := declarations[index], declarations[:index]
	switch {
	case findDeclaration(earlier, declaration.ID) != nil:
		return "id", problem.ErrDuplicate
	case !slices.Contains(rulesByType[declaration.Type].contentTypes, declaration.ContentType):
		return "contentType", problem.ErrInvalid
	case len(declaration.Key) != encryption.KeySize:
		return "key", problem.ErrInvalid
	case declaration.Type == api.MediaTypeVoice && declaration.DurationSec == nil:
		return "durationSec", problem.ErrRequired
	case declaration.Type == api.MediaTypeThumbnail:
		return "thumbnailOf", validateThumbnailOwner(declarations, index)
	case declaration.ThumbnailOf != nil:
		return "thumbnailOf", problem.ErrInvalid
	}
	return "", nil
}

func validateThumbnailOwner(declarations []api.MediaDeclaration, index int) error {
	ownerID := declarations[index].ThumbnailOf
	if ownerID == nil {
		return problem.ErrRequired
	}
	owner := findDeclaration(declarations, *ownerID)
	if owner == nil || (owner.Type != api.MediaTypePhoto && owner.Type != api.MediaTypeVideo) {
		return problem.ErrInvalid
	}
	for _, other := range declarations[:index] {
		if other.ThumbnailOf != nil && *other.ThumbnailOf == *ownerID {
			return problem.ErrDuplicate
		}
	}
	return nil
}

func findDeclaration(declarations []api.MediaDeclaration, id uuid.UUID) *api.MediaDeclaration {
	for index := range declarations {
		if declarations[index].ID == id {
			return &declarations[index]
		}
	}
	return nil
}
