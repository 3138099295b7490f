package delivery

import (
	"errors"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/sms"
)

// retryDelays[n-1] follows failed attempt n.
var retryDelays = [...]time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute, 120 * time.Minute, 720 * time.Minute}

const (
	// regularAttemptCount is the number of attempts after which a delivery has failed.
	regularAttemptCount = len(retryDelays) + 1
	// dailyRetryCount further attempts follow if the fault was ours, because the sender may no longer
	// be there to send the memory again.
	dailyRetryCount = 30
	dailyRetryDelay = 24 * time.Hour
)

// reportTimeout is how long a text message may wait for the gateway's report.
const reportTimeout = time.Hour

// latestAttempt stands for the attempt number in a report that names none.
const latestAttempt = 0

// reason is a value of deliveries.last_error.
type reason string

const (
	reasonAddressRejected    = reason(api.DeliveryLastErrorAddressRejected)
	reasonMailboxFull        = reason(api.DeliveryLastErrorMailboxFull)
	reasonNotConfirmed       = reason(api.DeliveryLastErrorNotConfirmed)
	reasonServiceUnavailable = reason(api.DeliveryLastErrorServiceUnavailable)
	// reasonLost accompanies resultLost. The API shows it as reasonNotConfirmed.
	reasonLost reason = "lost"
)

type result int

const (
	// resultAccepted means that the relay or the carrier took the message.
	resultAccepted result = iota
	// resultPending means that the gateway holds the message and will report.
	resultPending
	// resultFailed means that the message was not accepted, and another attempt may succeed.
	resultFailed
	// resultLost means that an accepted message did not arrive, and another attempt may succeed.
	resultLost
	// resultBounced means that the address cannot receive the message.
	resultBounced
)

// outcome is what became of one attempt of one delivery.
type outcome struct {
	deliveryID uuid.UUID
	memoryID   uuid.UUID
	attempt    int
	result     result
	reason     reason
}

func classifySendError(err error) (result, reason) {
	switch {
	case errors.Is(err, mail.ErrRecipientRejected), errors.Is(err, sms.ErrRecipientRejected):
		return resultBounced, reasonAddressRejected
	case errors.Is(err, mail.ErrMailboxFull):
		return resultFailed, reasonMailboxFull
	default:
		return resultFailed, reasonServiceUnavailable
	}
}

// apply updates delivery and reports whether it changed. Outcomes can arrive twice, late and out of
// order; one that no longer says anything new changes nothing.
func (o outcome) apply(delivery *db.Delivery, now time.Time) bool {
	isLatest := o.attempt == latestAttempt || o.attempt == delivery.Attempts
	isSent := delivery.Status == db.DeliveryStatusSent
	isOpen := isLatest && delivery.Status == db.DeliveryStatusQueued &&
		(delivery.NextAttemptAt == nil || delivery.IsAwaitingReport)
	wasLost := isLatest && !isOpen && getReason(*delivery) == reasonLost

	switch {
	case delivery.Status == db.DeliveryStatusBounced:
		return false
	case o.result == resultAccepted && !isSent && !wasLost:
		finishDelivery(delivery, db.DeliveryStatusSent, nil)
		delivery.SentAt = &now
	case o.result == resultBounced && (isLatest || !isSent):
		finishDelivery(delivery, db.DeliveryStatusBounced, new(string(o.reason)))
	case o.result == resultPending && isOpen && !delivery.IsAwaitingReport:
		delivery.IsAwaitingReport, delivery.NextAttemptAt = true, addDelay(now, reportTimeout)
	case o.result == resultFailed && isOpen, o.result == resultLost && (isOpen || isLatest && isSent):
		failAttempt(delivery, o.reason, now)
	default:
		return false
	}
	return true
}

func finishDelivery(delivery *db.Delivery, status db.DeliveryStatus, lastError *string) {
	delivery.Status, delivery.LastError = status, lastError
	delivery.NextAttemptAt, delivery.IsAwaitingReport, delivery.SentAt = nil, false, nil
}

func failAttempt(delivery *db.Delivery, cause reason, now time.Time) {
	finishDelivery(delivery, db.DeliveryStatusFailed, new(string(cause)))
	if delivery.IsSuperseded {
		return
	}
	hasDailyRetry := cause == reasonServiceUnavailable && delivery.ForwardedBy == nil &&
		delivery.Attempts < regularAttemptCount+dailyRetryCount
	if delivery.Attempts < regularAttemptCount {
		delivery.Status, delivery.NextAttemptAt = db.DeliveryStatusQueued, addDelay(now, retryDelays[delivery.Attempts-1])
	} else if hasDailyRetry {
		delivery.NextAttemptAt = addDelay(now, dailyRetryDelay)
	}
}

// addDelay truncates to the minute, so that the pass at that minute finds the delivery due.
func addDelay(now time.Time, delay time.Duration) *time.Time {
	return new(now.Add(delay).Truncate(time.Minute))
}

func getReason(delivery db.Delivery) reason {
	if delivery.LastError == nil {
		return ""
	}
	return reason(*delivery.LastError)
}

// isLive reports whether delivery has arrived or may still arrive.
func isLive(delivery db.Delivery) bool {
	return delivery.Status == db.DeliveryStatusQueued || delivery.Status == db.DeliveryStatusSent
}
