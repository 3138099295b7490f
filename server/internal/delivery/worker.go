package delivery

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"golang.org/x/sync/semaphore"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
)

const (
	// jobsPerQueue keeps SendConcurrency sends busy while other jobs load their rows or record.
	jobsPerQueue = 4
	// sendWindow is how long a job begins new sends. It leaves the rest of the job timeout to the last.
	sendWindow = 15 * time.Second
	// recordInterval is how long outcomes are collected for one transaction. The messages of this
	// interval are among those that a killed process sends twice.
	recordInterval = 20 * time.Millisecond
	// recordTimeout is how long a job retries to record outcomes, which saves sending them again.
	recordTimeout       = 20 * time.Second
	recordRetryInterval = 250 * time.Millisecond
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
	worker := &sendWorker{service: New(deps), slotsByQueue: map[string]*semaphore.Weighted{}}
	for _, channel := range []db.DeliveryChannel{db.DeliveryChannelEmail, db.DeliveryChannelSMS} {
		config.Queues[getQueue(channel)] = river.QueueConfig{MaxWorkers: jobsPerQueue}
		worker.slotsByQueue[getQueue(channel)] = semaphore.NewWeighted(int64(max(deps.SendConcurrency, 1)))
	}
	river.AddWorker(config.Workers, worker)
}

type sendWorker struct {
	river.WorkerDefaults[sendArgs]
	service      *Service
	slotsByQueue map[string]*semaphore.Weighted
}

// Work makes one attempt for each delivery that the job still holds. A failed send is an outcome,
// not an error: River runs the job again only for deliveries whose outcome was not recorded.
func (w *sendWorker) Work(ctx context.Context, job *river.Job[sendArgs]) error {
	messages, err := w.service.loadMessages(ctx, job.Args.Attempts)
	if err != nil {
		return err
	}
	finished := make(chan []outcome, len(messages))
	go w.sendAll(ctx, messages, w.slotsByQueue[job.Queue], finished)

	finishedCount := 0
	var recordErr error
	for group := receiveGroup(finished); len(group) > 0; group = receiveGroup(finished) {
		finishedCount += len(group)
		if err := w.recordWithRetry(context.WithoutCancel(ctx), group); err != nil {
			recordErr = err
		}
	}
	if recordErr == nil && finishedCount < len(messages) {
		return river.JobSnooze(0)
	}
	return recordErr
}

// sendAll writes the outcomes of each message that it sends to finished, and then closes it.
func (w *sendWorker) sendAll(ctx context.Context, messages []outgoing, slots *semaphore.Weighted, finished chan<- []outcome) {
	windowCtx, cancel := context.WithTimeout(ctx, sendWindow)
	defer cancel()
	var sends sync.WaitGroup
	for _, message := range messages {
		if slots.Acquire(windowCtx, 1) != nil {
			break
		}
		sends.Go(func() {
			defer slots.Release(1)
			outcomes := w.service.attemptMessage(ctx, message)
			// A send that our own shutdown or timeout interrupted does not use an attempt.
			if ctx.Err() == nil || outcomes[0].result != resultFailed {
				finished <- outcomes
			}
		})
	}
	sends.Wait()
	close(finished)
}

// receiveGroup waits for one value, and returns it with those that follow within recordInterval.
func receiveGroup(finished <-chan []outcome) [][]outcome {
	var group [][]outcome
	var elapsed <-chan time.Time
	for {
		select {
		case outcomes, isOpen := <-finished:
			if !isOpen {
				return group
			}
			if group = append(group, outcomes); len(group) == 1 {
				elapsed = time.After(recordInterval)
			}
		case <-elapsed:
			return group
		}
	}
}

// recordWithRetry records group in one transaction. If that fails it records each message alone,
// so that one bad row makes no other message be sent twice.
func (w *sendWorker) recordWithRetry(ctx context.Context, group [][]outcome) error {
	ctx, cancel := context.WithTimeout(ctx, recordTimeout)
	defer cancel()
	err := w.service.recordOutcomes(ctx, slices.Concat(group...))
	if err == nil {
		return nil
	}
	for ctx.Err() == nil {
		group = slices.DeleteFunc(group, func(outcomes []outcome) bool { return w.service.recordOutcomes(ctx, outcomes) == nil })
		if len(group) == 0 {
			return nil
		}
		time.Sleep(recordRetryInterval)
	}
	return fmt.Errorf("record the outcomes of %d messages: %w", len(group), err)
}
