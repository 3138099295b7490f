package delivery

import (
	"context"
	"fmt"
	"maps"
	"runtime/debug"
	"slices"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/schedule"
	"yearpost.app/server/internal/sms"
)

// ForwardQueryParameter names the forward whose other memories a recipient's page lists.
const ForwardQueryParameter = "with"

// outgoing is one message: a delivery for each memory in it, the latest memory first.
type outgoing []db.ListDeliveriesToSendRow

// loadMessages returns the messages whose attempt in attempts has no outcome yet.
func (s *Service) loadMessages(ctx context.Context, attempts map[uuid.UUID]int) ([]outgoing, error) {
	rows, err := newBatchQueries(s.deps.Pool).ListDeliveriesToSend(ctx, slices.Collect(maps.Keys(attempts)))
	if err != nil {
		return nil, fmt.Errorf("load %d deliveries: %w", len(attempts), err)
	}
	slices.SortFunc(rows, func(first, second db.ListDeliveriesToSendRow) int {
		if order := second.DeliverAt.Compare(first.DeliverAt); order != 0 {
			return order
		}
		return slices.Compare(first.ID[:], second.ID[:])
	})
	var messages []outgoing
	indexByKey := make(map[messageKey]int, len(rows))
	for _, row := range rows {
		if row.Attempts != attempts[row.ID] {
			continue
		}
		key := getMessageKey(row.ID, row.RequestID, row.Address)
		if index, isKnown := indexByKey[key]; isKnown {
			messages[index] = append(messages[index], row)
		} else {
			indexByKey[key] = len(messages)
			messages = append(messages, outgoing{row})
		}
	}
	return messages, nil
}

// attemptMessage sends message and returns an outcome for each of its deliveries.
func (s *Service) attemptMessage(ctx context.Context, message outgoing) []outcome {
	result, err := s.sendMessage(ctx, message)
	var cause reason
	if err != nil {
		result, cause = classifySendError(err)
		first := message[0]
		s.deps.Logger.WarnContext(ctx, "delivery attempt failed",
			"deliveryId", first.ID, "channel", first.Channel, "attempt", first.Attempts, "error", err)
	}
	outcomes := make([]outcome, len(message))
	for index, delivery := range message {
		outcomes[index] = outcome{delivery.ID, delivery.MemoryID, delivery.Attempts, result, cause}
	}
	return outcomes
}

func (s *Service) sendMessage(ctx context.Context, message outgoing) (_ result, err error) {
	// River recovers panics only on the job's own goroutine. One here would end the process on every rerun.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	content, err := s.buildContent(message)
	if err != nil {
		return resultFailed, err
	}
	first := message[0]
	if first.Channel == db.DeliveryChannelSMS {
		status, err := s.deps.SMS.Send(ctx, sms.Message{
			To: first.Address, Text: content.buildText(), ReportURL: s.buildReportURL(first.ID, first.Attempts),
		})
		if status == sms.StatusQueued {
			return resultPending, err
		}
		return resultAccepted, err
	}
	email, err := content.buildEmail().Render(first.Address)
	if err != nil {
		return resultFailed, err
	}
	email.ID, email.ReturnPathTag, email.IsBulk = first.ID.String(), s.deps.Signer.Sign(returnPathPurpose, first.ID), true
	return resultAccepted, s.deps.Mail.Send(ctx, email)
}

func (s *Service) buildContent(message outgoing) (content, error) {
	first := message[0]
	result := content{
		senderName:    first.SenderName,
		lovedOneName:  first.LovedOneName,
		addresseeName: first.AddresseeName,
		forwardedBy:   first.ForwardedBy,
		isTrusted:     first.Role == db.LinkRoleTrusted,
		isToSender:    first.IsToSender,
	}
	for _, delivery := range message {
		pageURL, err := s.buildPageURL(delivery.KeyID, delivery.TokenWrapped)
		if err != nil {
			return content{}, err
		}
		memory := memoryContent{
			title:       delivery.Title,
			url:         pageURL,
			writtenAt:   convertToZone(delivery.WrittenAt, delivery.TimeZone),
			deliverAt:   convertToZone(delivery.DeliverAt, delivery.TimeZone),
			isLongRange: delivery.CreditKind != nil && *delivery.CreditKind == db.CreditKindLong,
		}
		// The last memory is the earliest, and so the first to be purged.
		if delivery.PurgeAt != nil {
			result.purgeAt = new(convertToZone(*delivery.PurgeAt, delivery.TimeZone))
		}
		result.memories = append(result.memories, memory)
	}
	result.url = result.memories[0].url
	if len(message) > 1 {
		result.url += "?" + ForwardQueryParameter + "=" + first.RequestID.String()
	}
	return result, nil
}

func (s *Service) buildPageURL(keyID string, tokenWrapped []byte) (string, error) {
	token, err := link.UnwrapToken(s.deps.Keyring, db.Link{KeyID: keyID, TokenWrapped: tokenWrapped})
	if err != nil {
		return "", fmt.Errorf("unwrap link token: %w", err)
	}
	return link.BuildPageURL(s.deps.PublicURL, token), nil
}

func convertToZone(instant time.Time, zoneName string) time.Time {
	return instant.In(schedule.LoadStoredZone(zoneName))
}
