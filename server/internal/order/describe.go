package order

import (
	"slices"
	"strings"

	"passfold/server/internal/money"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// Describe returns the refunds as part of a notification's sentence, or "" when there are none:
// "1 credit to 10-class pack and £6.00 to your card ending 4242".
func (refunds Refunds) Describe(currencyCode string) string {
	phrases := make([]string, len(refunds))
	for index, refund := range refunds {
		phrases[index] = describeAmount(refund.Payment, currencyCode) + " to " + describeSource(refund.Payment, refund.Card)
	}
	return joinPhrases(phrases)
}

// DescribePayment returns a sentence for a confirmation, or "" when the order was free:
// "Paid with 1 credit from 10-class pack and £6.00 from your card ending 4242."
func (o Order) DescribePayment(currencyCode string) string {
	var phrases []string
	for _, line := range o.Lines {
		if pass := line.Coverage; pass != nil && pass.Type == wallet.TypePass && !slices.Contains(phrases, pass.Name) {
			phrases = append(phrases, pass.Name)
		}
	}
	for _, debit := range o.ListDebits() {
		phrases = append(phrases, describeAmount(debit, currencyCode)+" from "+describeSource(debit, o.Card))
	}
	if len(phrases) == 0 {
		return ""
	}
	return "Paid with " + joinPhrases(phrases) + "."
}

func describeAmount(part pricing.Payment, currencyCode string) string {
	if part.Method == pricing.MethodPack {
		return wallet.FormatCredits(part.Amount)
	}
	return money.Format(part.Amount, currencyCode)
}

func describeSource(part pricing.Payment, card *payment.CardSummary) string {
	switch {
	case part.Method == pricing.MethodCredit:
		return "your account credit"
	case part.Method == pricing.MethodCard && card != nil:
		return "your card ending " + card.Last4
	case part.Method == pricing.MethodCard:
		return "your card"
	default:
		return part.EntitlementName
	}
}

func joinPhrases(phrases []string) string {
	if len(phrases) < 2 {
		return strings.Join(phrases, "")
	}
	lastIndex := len(phrases) - 1
	return strings.Join(phrases[:lastIndex], ", ") + " and " + phrases[lastIndex]
}
