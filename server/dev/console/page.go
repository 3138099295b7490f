package console

import (
	_ "embed"
	"html/template"
	"net/http"
	"regexp"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"yearpost.app/server/dev/demo"
	"yearpost.app/server/dev/fake"
)

//go:embed page.html
var pageSource string

var (
	pageTemplate = template.Must(template.New("page").Parse(pageSource))
	codePattern  = regexp.MustCompile(`(?m)^\d{6}$`)
	linkPattern  = regexp.MustCompile(`https?://\S+/m/\S+`)
)

type upcomingDelivery struct {
	Title         string
	LovedOneName  string
	SenderName    string
	LocalDateTime time.Time
	DeliverAt     time.Time
}

type listedMessage struct {
	fake.Message
	Index int
	Code  string
	Link  string
}

func (c *Console) handlePage(writer http.ResponseWriter, request *http.Request) error {
	rows, err := c.Deps.Pool.Query(request.Context(), `
		SELECT title, loved_ones.name, users.display_name, local_date_time, deliver_at
		FROM memories
		JOIN loved_ones ON loved_ones.id = loved_one_id
		JOIN users ON users.id = memories.user_id
		WHERE status = 'scheduled' ORDER BY deliver_at LIMIT 50`)
	if err != nil {
		return err
	}
	upcoming, err := pgx.CollectRows(rows, pgx.RowToStructByPos[upcomingDelivery])
	if err != nil {
		return err
	}

	var messages []listedMessage
	for index, message := range slices.Backward(c.Outbox.Messages()) {
		messages = append(messages, listedMessage{
			Message: message, Index: index,
			Code: codePattern.FindString(message.Text), Link: linkPattern.FindString(message.Text),
		})
	}
	return pageTemplate.Execute(writer, map[string]any{
		"Now": c.Clock.Now(), "Upcoming": upcoming, "Messages": messages,
		"DemoEmail": demo.Email, "DemoPassword": demo.Password,
	})
}
