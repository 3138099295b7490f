// Package demo loads a made-up family through the API, by replaying its last year on the dev clock.
package demo

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/schedule"
)

const (
	liseEmail = "lise@example.com"
	noorEmail = "noor@example.org"
)

type family struct {
	mia, jonas, lise, tom, noor uuid.UUID
	miaBirthDate                time.Time
}

// Load creates the demo account with memories in every status, and leaves the clock at now.
func Load(ctx context.Context, server Server, now time.Time) error {
	zone, err := schedule.LoadZone(timeZone)
	if err != nil {
		return err
	}
	localNow := now.In(zone)
	morning := time.Date(localNow.Year(), localNow.Month(), localNow.Day(), 9, 0, 0, 0, zone)
	c := &client{ctx: ctx, server: server}

	c.createAccount(morning.AddDate(0, 0, -360))
	people := c.addFamily(morning)
	c.deliverPastMemories(people, morning)
	c.scheduleFutureMemories(people, morning)

	// This address keeps failing, so its memory stays in the status "delivering".
	server.Outbox.FailAddress(noorEmail)
	c.schedule(memory{
		to: people.noor, title: "On the morning of your marathon", localAt: localNow.Add(-time.Minute),
		text: "Noor, a year ago you could not run to the bus. Look at you now.\nI will be at kilometre 30, with the loud sign.",
	})
	c.setClock(now)
	return c.err
}

func (c *client) addFamily(morning time.Time) family {
	jonasEmail, jonasMobile := new("jonas@example.com"), new("+4915123456789")
	miaBirthDate := time.Date(morning.Year()-4, time.May, 3, 9, 0, 0, 0, morning.Location())
	return family{
		miaBirthDate: miaBirthDate,
		mia: c.addLovedOne(api.LovedOneInput{
			Name: "Mia", Relationship: new("Daughter"), NoDirectContact: true,
			Birthday: &api.Birthday{Month: 5, Day: 3, Year: new(miaBirthDate.Year())},
			TrustedContacts: &[]api.TrustedContactInput{
				{ID: uuid.New(), IsSender: true},
				{ID: uuid.New(), Name: new("Jonas"), Email: jonasEmail, MobileE164: jonasMobile},
			},
		}),
		jonas: c.addLovedOne(api.LovedOneInput{
			Name: "Jonas", Relationship: new("Husband"), Email: jonasEmail, MobileE164: jonasMobile,
			Birthday: &api.Birthday{Month: 9, Day: 17, Year: new(morning.Year() - 38)},
		}),
		lise: c.addLovedOne(api.LovedOneInput{
			Name: "Oma Lise", Relationship: new("Grandmother"), Email: new(liseEmail), MobileE164: new("+4915123456780"),
			Birthday: &api.Birthday{Month: 12, Day: 24},
		}),
		tom:  c.addLovedOne(api.LovedOneInput{Name: "Tom", Relationship: new("Brother"), Email: new("tom@bounce.example")}),
		noor: c.addLovedOne(api.LovedOneInput{Name: "Noor", Relationship: new("Friend"), Email: new(noorEmail)}),
	}
}

func (c *client) deliverPastMemories(people family, morning time.Time) {
	memories := []memory{
		{
			to: people.mia, title: "Your first snow", localAt: morning.AddDate(0, 0, -40), photos: []int{4, 5}, hasVideo: true,
			text: "Mia, you stood at the window for an hour and asked who had *spilled* it.\nThen you ate some, to be sure.",
		},
		{
			to: people.tom, title: "You said you would sail by now", localAt: morning.AddDate(0, 0, -5), photos: []int{1},
			text: "Tom, last winter you swore that you would have a boat within the year. This is your reminder.",
		},
		{
			to: people.lise, title: "A year in your new home", localAt: morning.AddDate(0, 0, -2),
			photos: []int{2, 3, 4, 1, 6, 5}, hasVoice: true, hasVideo: true,
			text: "Dear Oma, a year ago we carried forty boxes up those stairs, and you made soup before you had found the plates.\n" +
				"You said it would *never* feel like home. I wonder what you would say today.\nWith all my love, Anna",
		},
	}
	for _, content := range memories {
		c.schedule(content)
	}
	for _, content := range memories {
		c.setClock(content.localAt)
	}
	c.setClock(morning.AddDate(0, 0, -2).Add(24 * time.Minute))
	c.reply(liseEmail, "❤️", "I have listened to it three times. Come for soup on Sunday.")
}

func (c *client) scheduleFutureMemories(people family, morning time.Time) {
	c.buy("monthly")
	c.buy("single")
	c.schedule(memory{
		to: people.jonas, title: "Ten years of us", localAt: morning.AddDate(0, 0, 35).Add(-time.Hour), photos: []int{5, 2, 1},
		text: "Jonas, ten years ago you missed your train on purpose. I have never told you that I saw you let it go.",
	})
	c.schedule(memory{
		to: people.lise, title: "For a day in the garden", localAt: morning.AddDate(0, 0, 162), photos: []int{3, 6, 1, 2}, hasVoice: true,
		text: "Dear Oma, take your coffee outside before you listen to this. Mia and I planted something by the fence.",
	})
	c.schedule(memory{
		to: people.mia, title: "Your first day of school", localAt: people.miaBirthDate.AddDate(6, 3, 20).Add(-2 * time.Hour), photos: []int{6, 3},
		text: "Mia, the bag is bigger than you are. Be kind, ask *everything*, and eat your apple.",
	})
	c.schedule(memory{
		to: people.mia, title: "The day you turn eighteen", localAt: people.miaBirthDate.AddDate(18, 0, 0),
		photos: []int{1, 2, 3, 4, 5}, hasVoice: true, hasVideo: true,
		text: "Dear Mia, today you are three and you *insisted* on wearing boots to bed. I want you to know what this summer sounded like.\n" +
			"Whoever you have become, I was already proud of her.",
	})
	cancelledPath := c.schedule(memory{
		to: people.jonas, title: "When the house is quiet again", localAt: morning.AddDate(16, 0, 0), photos: []int{5},
		text: "Jonas, remember how we used to wish for one quiet evening?",
	})
	c.call(http.MethodDelete, cancelledPath+"?keepContent=true", nil, nil)
}
