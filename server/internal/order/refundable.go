package order

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
)

// Refund is an amount that goes back to the source it was paid from. At is nil until it has.
type Refund struct {
	pricing.Payment
	Card *payment.CardSummary `json:"card,omitempty"`
	At   *time.Time           `json:"at,omitempty"`
}

// Refunds is a list of refunds to one user.
type Refunds []Refund

// ListRefundable returns what a paid order took and has not yet returned.
func (o Order) ListRefundable() Refunds {
	if o.Status != StatusPaid {
		return nil
	}
	return o.newRefunds(o.subtractRefunds(o.ListDebits()))
}

// ListRefundableForLine is ListRefundable for one participant's line. Its money goes back to the card
// first, then credit, then the voucher, which leaves the payments as they would have been without it.
func (o Order) ListRefundableForLine(participantID uuid.UUID) Refunds {
	lines := o.listRefundableLines()
	index := slices.IndexFunc(lines, func(line pricing.Line) bool { return line.ParticipantID == participantID })
	if index < 0 {
		return nil
	}
	line := lines[index]
	sources := o.subtractRefunds(o.Payments)
	slices.Reverse(sources)
	packCredits := pricing.ListPackPayments([]pricing.Line{line})
	return o.newRefunds(slices.Concat(packCredits, pricing.Allocate(line.Amount, sources)))
}

func (o Order) listRefundableLines() []pricing.Line {
	if o.Status != StatusPaid {
		return nil
	}
	return slices.DeleteFunc(slices.Clone(o.Lines), func(line pricing.Line) bool {
		return slices.Contains(o.RefundedParticipantIDs, line.ParticipantID)
	})
}

func (o Order) subtractRefunds(debits []pricing.Payment) []pricing.Payment {
	var remainders []pricing.Payment
	for _, debit := range debits {
		for _, refund := range o.Refunds {
			if refund.Method == debit.Method && refund.EntitlementID == debit.EntitlementID {
				debit.Amount -= refund.Amount
			}
		}
		if debit.Amount > 0 {
			remainders = append(remainders, debit)
		}
	}
	return remainders
}

func (o Order) newRefunds(payments []pricing.Payment) Refunds {
	refunds := make(Refunds, len(payments))
	for index, part := range payments {
		refunds[index].Payment = part
		if part.Method == pricing.MethodCard {
			refunds[index].Card = o.Card
		}
	}
	return refunds
}
