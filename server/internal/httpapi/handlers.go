package httpapi

import (
	"yearpost.app/server/api"
	"yearpost.app/server/internal/account"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/deletion"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/lovedone"
	"yearpost.app/server/internal/memory"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/upload"
)

const defaultPageLimit = 30

// handlers implements api.StrictServerInterface, in one file for each area.
type handlers struct {
	deps       *platform.Dependencies
	accounts   *account.Service
	credits    *credit.Service
	deletions  *deletion.Service
	deliveries *delivery.Service
	lovedOnes  *lovedone.Service
	memories   *memory.Service
	uploads    *upload.Service
}

func newHandlers(deps *platform.Dependencies) *handlers {
	return &handlers{
		deps:       deps,
		accounts:   account.New(deps),
		credits:    credit.New(deps),
		deletions:  deletion.New(deps),
		deliveries: delivery.New(deps),
		lovedOnes:  lovedone.New(deps),
		memories:   memory.New(deps),
		uploads:    upload.New(deps),
	}
}

func getPageLimit(requested *api.Limit) int {
	if requested == nil {
		return defaultPageLimit
	}
	return *requested
}
