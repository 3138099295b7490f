package delivery

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
)

const (
	// jobsPerQueue keeps SendConcurrency sends busy while other jobs load their rows.
	jobsPerQueue = 4
	// sendWindow is how long a job begins new sends. It leaves the rest of the job timeout to the last.
	sendWindow = 15 * time.Second
	// inFlightPerConnection lets a connection send one message while its previous one is recorded.
	inFlightPerConnection = 2
)

// sendArgs maps the id of each delivery in a job to the number of the attempt that the job makes.
type sendArgs struct {
	Attempts map[uuid.UUID]int `json:"attempts"`
}

func (sendArgs) Kind() string { return "send_deliveries" }

// getQueue gives each channel its own queue, so that a stalled gateway holds up no email.
func getQueue(channel db.DeliveryChannel) string { return "delivery_" + string(channel) }

// AddWorkers adds this package's queues and its worker to config.
func AddWorkers(config *river.Config, deps *platform.Dependencies) {
	service := New(deps)
	worker := &sendWorker{service: service, committer: &groupCommitter{service: service}, limitsByQueue: map[string]sendLimits{}}
	connectionCount := int64(max(deps.SendConcurrency, 1))
	for _, channel := range []db.DeliveryChannel{db.DeliveryChannelEmail, db.DeliveryChannelSMS} {
		config.Queues[getQueue(channel)] = river.QueueConfig{MaxWorkers: jobsPerQueue}
		worker.limitsByQueue[getQueue(channel)] = sendLimits{
			connections: semaphore.NewWeighted(connectionCount),
			inFlight:    semaphore.NewWeighted(inFlightPerConnection * connectionCount),
		}
	}
	river.AddWorker(config.Workers, worker)
}

// sendLimits are shared by the jobs of one queue.
type sendLimits struct {
	// connections is held during a send.
	connections *semaphore.Weighted
	// inFlight is held until the outcome is committed, so it bounds what a killed process sends twice.
	inFlight *semaphore.Weighted
}

// acquire takes one unit of both limits, or of neither if ctx ends first.
func (l sendLimits) acquire(ctx context.Context) error {
	if err := l.inFlight.Acquire(ctx, 1); err != nil {
		return err
	}
	err := l.connections.Acquire(ctx, 1)
	if err != nil {
		l.inFlight.Release(1)
	}
	return err
}

type sendWorker struct {
	river.WorkerDefaults[sendArgs]
	service       *Service
	committer     *groupCommitter
	limitsByQueue map[string]sendLimits
}

// Work makes one attempt for each delivery that the job still holds. A failed send is an outcome,
// not an error: River runs the job again only for deliveries whose outcome was not recorded.
func (w *sendWorker) Work(ctx context.Context, job *river.Job[sendArgs]) error {
	messages, err := w.service.loadMessages(ctx, job.Args.Attempts)
	if err != nil {
		return err
	}
	limits := w.limitsByQueue[job.Queue]
	windowCtx, cancel := context.WithTimeout(ctx, sendWindow)
	defer cancel()
	var attempts errgroup.Group
	for _, message := range messages {
		if limits.acquire(windowCtx) != nil {
			return cmp.Or(attempts.Wait(), river.JobSnooze(0))
		}
		attempts.Go(func() error { return w.attemptAndRecord(ctx, message, limits) })
	}
	return attempts.Wait()
}

// attemptAndRecord releases the units of limits that the caller acquired.
func (w *sendWorker) attemptAndRecord(ctx context.Context, message outgoing, limits sendLimits) error {
	defer limits.inFlight.Release(1)
	outcomes := w.service.attemptMessage(ctx, message)
	limits.connections.Release(1)
	// A send that our own shutdown or timeout interrupted does not use an attempt.
	if ctx.Err() != nil && outcomes[0].result == resultFailed {
		return river.JobSnooze(0)
	}
	return w.committer.record(ctx, outcomes)
}
