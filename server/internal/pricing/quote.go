// Package pricing computes what an order costs and how it is paid. It has no side effects.
package pricing

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"passfold/server/internal/wallet"
)

// Method is a source of payment.
type Method string

// MethodPack counts in credits. The other methods count in minor units.
const (
	MethodPack    Method = "pack"
	MethodVoucher Method = "voucher"
	MethodCredit  Method = "credit"
	MethodCard    Method = "card"
)

// Payment is a positive amount from one source. A pack or voucher names its entitlement.
type Payment struct {
	Method          Method    `json:"method"`
	Amount          int64     `json:"amount"`
	EntitlementID   uuid.UUID `json:"entitlementId,omitzero"`
	EntitlementName string    `json:"entitlementName,omitempty"`
}

// Funds is what the user offers towards a basket.
type Funds struct {
	Entitlements []wallet.Entitlement
	PreferPass   bool
	Voucher      *wallet.Entitlement
	Credit       int64
}

// Breakdown is the priced content of an order. Payments add up to Total, in the order voucher,
// credit, card.
type Breakdown struct {
	Lines    []Line    `json:"lines" gorm:"serializer:json"`
	Total    int64     `json:"total"`
	Payments []Payment `json:"payments" gorm:"serializer:json"`
}

// Quote is a Breakdown with the explanations that Checkout shows.
type Quote struct {
	Breakdown
	// HasPassChoice reports whether Funds.PreferPass changes the result.
	HasPassChoice bool
	Skipped       []SkippedEntitlement
}

// PriceBasket runs the five pricing steps: member rate, pack, pass, then voucher, credit and card, with a
// total that never goes below 0.
func PriceBasket(basket Basket, funds Funds) Quote {
	lines := PriceLines(basket, funds.Entitlements, funds.PreferPass)
	alternativeLines := PriceLines(basket, funds.Entitlements, !funds.PreferPass)

	var total int64
	for _, line := range lines {
		total += line.Amount
	}
	return Quote{
		Breakdown:     Breakdown{Lines: lines, Total: total, Payments: splitTotal(total, funds)},
		HasPassChoice: !slices.Equal(ListPackPayments(lines), ListPackPayments(alternativeLines)),
		Skipped:       listSkipped(basket, funds.Entitlements, lines),
	}
}

func splitTotal(total int64, funds Funds) []Payment {
	var sources []Payment
	if voucher := funds.Voucher; voucher != nil {
		sources = append(sources, Payment{MethodVoucher, voucher.Balance, voucher.ID, voucher.Name})
	}
	sources = append(sources, Payment{Method: MethodCredit, Amount: funds.Credit})
	sources = append(sources, Payment{Method: MethodCard, Amount: total})
	return Allocate(total, sources)
}

// Allocate takes amount from sources in order, each up to its own Amount, and returns the parts.
func Allocate(amount int64, sources []Payment) []Payment {
	parts := []Payment{}
	for _, part := range sources {
		part.Amount = min(part.Amount, amount)
		if part.Amount > 0 {
			parts = append(parts, part)
			amount -= part.Amount
		}
	}
	return parts
}

// ListPackPayments returns the credits that lines take from each pack.
func ListPackPayments(lines []Line) []Payment {
	var payments []Payment
	for _, line := range lines {
		pack := line.Coverage
		if pack == nil || pack.Type != wallet.TypePack {
			continue
		}
		index := slices.IndexFunc(payments, func(p Payment) bool { return p.EntitlementID == pack.EntitlementID })
		if index >= 0 {
			payments[index].Amount++
		} else {
			payments = append(payments, Payment{MethodPack, 1, pack.EntitlementID, pack.Name})
		}
	}
	return payments
}

// ListDebits returns all that the breakdown takes: pack credits, then Payments.
func (b Breakdown) ListDebits() []Payment {
	return slices.Concat(ListPackPayments(b.Lines), b.Payments)
}

// GetCardAmount returns the part of Total that is charged to a card.
func (b Breakdown) GetCardAmount() int64 {
	for _, part := range b.Payments {
		if part.Method == MethodCard {
			return part.Amount
		}
	}
	return 0
}

// ComputeHash identifies the amounts, coverage and payments. It ignores what is left in a pack, which
// another booking may change without changing this price.
func (b Breakdown) ComputeHash() string {
	var content []byte
	for _, line := range b.Lines {
		content = fmt.Appendln(content, "line", line.ParticipantID, line.Amount)
		if line.Coverage != nil {
			content = fmt.Appendln(content, "coverage", line.Coverage.EntitlementID)
		}
	}
	for _, part := range b.Payments {
		content = fmt.Appendln(content, part.Method, part.EntitlementID, part.Amount)
	}
	digest := sha256.Sum256(content)
	return hex.EncodeToString(digest[:])
}
