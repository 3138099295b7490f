package openpage

import (
	"fmt"
	"html/template"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/richtext"
	"yearpost.app/server/internal/schedule"
	"yearpost.app/server/internal/upload"
)

const (
	// longTitleLength is the length, in code points, above which the title is set smaller.
	longTitleLength = 48
	// adultAge is the age from which the date of writing no longer names the recipient's age.
	adultAge = 18
)

// letterView is a memory as both the open page and the offline copy show it.
type letterView struct {
	Title         string
	HasLongTitle  bool
	SenderName    string
	RecipientName string
	// WrittenPhrases form one line, which breaks only between them.
	WrittenPhrases []string
	Stamp          stampView
	Body           template.HTML
	Photos         []mediaView
	Voices         []mediaView
	Videos         []mediaView
}

type stampView struct {
	Date       time.Time
	CreditKind *db.CreditKind
}

// memoryRow is a link to a memory in a list.
type memoryRow struct {
	URL    string
	Title  string
	Detail string
	Stamp  stampView
}

type mediaView struct {
	mediaLinks
	Name         string
	Size         string
	DurationSec  int
	Duration     string
	Width        *int
	Height       *int
	WaveformPath string
}

type mediaLinks struct {
	URL          string
	DownloadURL  string
	ThumbnailURL string
}

// mediaFile is a photo, recording or video with its number among the files of its type.
type mediaFile struct {
	db.MediaItem
	Number int
	// ThumbnailID is uuid.Nil if the file has none.
	ThumbnailID uuid.UUID
}

// listFiles returns the files in display order, with each thumbnail attached to its original.
func (m memoryContent) listFiles() []mediaFile {
	thumbnails := upload.IndexThumbnails(m.Media)
	var files []mediaFile
	countByType := map[db.MediaType]int{}
	for _, item := range m.Media {
		if item.Type != db.MediaTypeThumbnail {
			countByType[item.Type]++
			files = append(files, mediaFile{MediaItem: item, Number: countByType[item.Type], ThumbnailID: thumbnails[item.ID].ID})
		}
	}
	return files
}

func buildLetter(content memoryContent, readAt time.Time, buildLinks func(mediaFile) mediaLinks) letterView {
	letter := letterView{
		Title:          content.Memory.Title,
		HasLongTitle:   utf8.RuneCountInString(content.Memory.Title) > longTitleLength,
		SenderName:     content.SenderName,
		RecipientName:  content.RecipientName,
		WrittenPhrases: content.describeWriting(readAt),
		Stamp:          content.buildStamp(),
	}
	if content.Body.HasText() {
		letter.Body = richtext.RenderHTML(content.Body)
	}
	for _, file := range content.listFiles() {
		view := buildMediaView(file, buildLinks(file))
		switch file.Type {
		case db.MediaTypeVoice:
			view.WaveformPath = drawWaveform(file.Waveform)
			letter.Voices = append(letter.Voices, view)
		case db.MediaTypeVideo:
			letter.Videos = append(letter.Videos, view)
		default:
			letter.Photos = append(letter.Photos, view)
		}
	}
	return letter
}

func buildMediaView(file mediaFile, links mediaLinks) mediaView {
	view := mediaView{
		mediaLinks: links,
		Name:       fmt.Sprintf("%s %d", mediaNouns[file.Type], file.Number),
		Size:       formatSize(file.Bytes),
		Width:      file.Width,
		Height:     file.Height,
	}
	if file.DurationSec != nil {
		view.DurationSec = *file.DurationSec
	}
	view.Duration = formatDuration(view.DurationSec)
	return view
}

// describeWriting returns "Written 10 January 2027," and "14 years ago, when Mia was 3" for a reader
// at readAt. A zero readAt leaves out the interval, for a copy that may be read at any time.
func (s memorySummary) describeWriting(readAt time.Time) []string {
	writtenAt := s.toLocal(*s.Memory.WrittenAt)
	var details []string
	if interval := formatInterval(writtenAt, s.toLocal(readAt)); interval != "" {
		details = append(details, interval+" ago")
	}
	birthday := schedule.NewBirthday(s.BirthdayMonth, s.BirthdayDay, s.BirthdayYear)
	if age := birthday.GetAge(writtenAt); age != nil && *age == 0 {
		details = append(details, fmt.Sprintf("when %s was a baby", s.RecipientName))
	} else if age != nil && *age < adultAge {
		details = append(details, fmt.Sprintf("when %s was %d", s.RecipientName, *age))
	}
	date := "Written " + message.FormatDate(writtenAt)
	if len(details) == 0 {
		return []string{date}
	}
	return []string{date + ",", strings.Join(details, ", ")}
}
