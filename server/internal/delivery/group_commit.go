package delivery

import (
	"context"
	"fmt"
	"sync"
	"time"
)

const (
	// recordTimeout is how long recording an outcome is retried, which saves sending the message again.
	recordTimeout       = 20 * time.Second
	recordRetryInterval = 250 * time.Millisecond
)

// groupCommitter records outcomes without delay. Those that arrive while one transaction runs
// share the next.
type groupCommitter struct {
	service *Service
	// commitMutex is held while a group's transaction runs.
	commitMutex sync.Mutex
	// openMutex guards openGroup, which is nil or the group that still accepts outcomes.
	openMutex sync.Mutex
	openGroup *outcomeGroup
}

type outcomeGroup struct {
	outcomes []outcome
	commit   sync.Once
	err      error
}

// record returns once the outcomes of one message are committed. If their group fails they are
// retried alone, so that one bad row makes no other message be sent twice.
func (c *groupCommitter) record(ctx context.Context, outcomes []outcome) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	group := c.joinGroup(outcomes)
	group.commit.Do(func() { group.err = c.commitOpenGroup(ctx) })

	for err := group.err; err != nil; err = c.service.recordOutcomes(ctx, outcomes) {
		select {
		case <-ctx.Done():
			return fmt.Errorf("record the outcome of delivery %s: %w", outcomes[0].deliveryID, err)
		case <-time.After(recordRetryInterval):
		}
	}
	return nil
}

func (c *groupCommitter) joinGroup(outcomes []outcome) *outcomeGroup {
	c.openMutex.Lock()
	defer c.openMutex.Unlock()
	if c.openGroup == nil {
		c.openGroup = &outcomeGroup{}
	}
	c.openGroup.outcomes = append(c.openGroup.outcomes, outcomes...)
	return c.openGroup
}

func (c *groupCommitter) commitOpenGroup(ctx context.Context) error {
	c.commitMutex.Lock()
	defer c.commitMutex.Unlock()
	c.openMutex.Lock()
	group := c.openGroup
	c.openGroup = nil
	c.openMutex.Unlock()
	return c.service.recordOutcomes(ctx, group.outcomes)
}
