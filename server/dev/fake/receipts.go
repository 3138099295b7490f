package fake

import (
	"context"
	"regexp"
	"time"

	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/internal/schedule"
)

var receiptPattern = regexp.MustCompile(`^dev:([\w.]+):([\w.-]{1,100})(:expired)?$`)

var periodMonthsByProduct = map[string]int{receipt.ProductYearly: 12, receipt.ProductMonthly: 1}

// Receipts accepts the text dev:<productId>:<transactionId>. A plan's period starts at the time of
// verification, or ends then if the text has the suffix :expired.
type Receipts struct{}

// Verify implements receipt.Verifier.
func (Receipts) Verify(_ context.Context, text string, now time.Time) (receipt.Purchase, error) {
	match := receiptPattern.FindStringSubmatch(text)
	if match == nil {
		return receipt.Purchase{}, receipt.ErrInvalid
	}
	purchase := receipt.Purchase{ProductID: match[1], TransactionID: match[2], PurchasedAt: now}
	if purchase.ProductID == receipt.ProductSingle {
		return purchase, nil
	}
	periodMonths, isPlan := periodMonthsByProduct[purchase.ProductID]
	if !isPlan {
		return receipt.Purchase{}, receipt.ErrInvalid
	}
	purchase.ExpiresAt = new(schedule.AddMonths(now, periodMonths))
	if isExpired := match[3] != ""; isExpired {
		purchase.PurchasedAt, purchase.ExpiresAt = schedule.AddMonths(now, -periodMonths), &now
	}
	return purchase, nil
}
