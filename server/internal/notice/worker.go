package notice

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/sms"
)

const workersPerQueue = 8

// AddWorkers adds this package's queues and its worker to config.
func AddWorkers(config *river.Config, deps *platform.Dependencies) {
	config.Queues[priorityQueue] = river.QueueConfig{MaxWorkers: workersPerQueue}
	config.Queues[bulkQueue] = river.QueueConfig{MaxWorkers: workersPerQueue}
	river.AddWorker(config.Workers, &sendWorker{deps: deps})
}

type sendWorker struct {
	river.WorkerDefaults[sendArgs]
	deps *platform.Dependencies
}

func (w *sendWorker) Work(ctx context.Context, job *river.Job[sendArgs]) error {
	err := w.send(ctx, job)
	if errors.Is(err, mail.ErrRecipientRejected) || errors.Is(err, sms.ErrRecipientRejected) {
		return river.JobCancel(err)
	}
	return err
}

func (w *sendWorker) send(ctx context.Context, job *river.Job[sendArgs]) error {
	plaintext, err := w.deps.Keyring.Unwrap(job.Args.KeyID, job.Args.Payload)
	if err != nil {
		return fmt.Errorf("decrypt notice: %w", err)
	}
	var notice payload
	if err := json.Unmarshal(plaintext, &notice); err != nil {
		return fmt.Errorf("decode notice: %w", err)
	}
	if notice.Email == nil {
		_, err := w.deps.SMS.Send(ctx, sms.Message{To: notice.To, Text: notice.Text})
		return err
	}
	email, err := notice.Email.Render(notice.To)
	if err != nil {
		return err
	}
	// The ciphertext is unique to the job and the same on every attempt.
	email.ID = uuid.NewSHA1(uuid.Nil, job.Args.Payload).String()
	email.IsBulk = job.Queue == bulkQueue
	return w.deps.Mail.Send(ctx, email)
}
