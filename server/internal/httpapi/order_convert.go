package httpapi

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// participantNames is keyed by participant id. Orders store no names, so that account deletion has
// none to erase there.
type participantNames = map[uuid.UUID]string

func findParticipantNames(db *gorm.DB, orders ...order.Order) (participantNames, error) {
	var participantIDs []uuid.UUID
	for _, record := range orders {
		for _, line := range record.Lines {
			participantIDs = append(participantIDs, line.ParticipantID)
		}
	}
	return booking.FindParticipantNames(db, participantIDs)
}

func toOrder(record order.Order, names participantNames, owner business.Business) api.Order {
	return api.Order{
		ID:              record.ID,
		BusinessID:      record.BusinessID,
		UserID:          record.UserID,
		Kind:            api.OrderKind(record.GetKind()),
		Title:           record.Title,
		Lines:           toOrderLines(record.Lines, record.Title, names, owner),
		Total:           toMoney(record.Total, owner),
		Payments:        toPayments(record.Payments, record.Card, owner),
		Refunds:         toRefunds(record.Refunds, owner),
		Status:          api.OrderStatus(record.Status),
		ReceiptNo:       record.ReceiptNo,
		BookingID:       record.BookingID,
		ProductID:       record.ProductID,
		ChargeRequestID: record.ChargeRequestID,
		CreatedAt:       owner.ToLocalTime(record.CreatedAt),
		PaidAt:          toOptionalLocalTime(record.PaidAt, owner),
	}
}

func toOrderLines(lines []pricing.Line, title string, names participantNames, owner business.Business) []api.OrderLine {
	return mapSlice(lines, func(line pricing.Line) api.OrderLine {
		result := api.OrderLine{
			Label:           title,
			Amount:          toMoney(line.Amount, owner),
			ListPrice:       toMoney(line.Price, owner),
			IsMemberRate:    line.IsMemberRate(),
			IsOwnLine:       line.IsOwn,
			IsAdvance:       line.IsAdvance,
			ParticipantName: toOptional(names[line.ParticipantID]),
		}
		if coverage := line.Coverage; coverage != nil {
			result.Label = title + ", covered by " + coverage.Name
			result.CoveredBy = &coverage.EntitlementID
			result.Coverage = &api.Coverage{Type: api.EntitlementType(coverage.Type), Name: coverage.Name}
			if coverage.Type == wallet.TypePack {
				result.Coverage.CreditsLeft = new(int(coverage.CreditsLeft))
			}
		}
		return result
	})
}

func toPayments(payments []pricing.Payment, card *payment.CardSummary, owner business.Business) []api.Payment {
	return mapSlice(payments, func(part pricing.Payment) api.Payment {
		result := api.Payment{
			Method:          api.PaymentMethod(part.Method),
			Amount:          toMoney(part.Amount, owner),
			EntitlementName: toOptional(part.EntitlementName),
		}
		if part.Method == pricing.MethodCard {
			result.Card = (*api.CardSummary)(card)
		}
		return result
	})
}

func toRefunds(refunds order.Refunds, owner business.Business) []api.Refund {
	return mapSlice(refunds, func(refund order.Refund) api.Refund {
		result := api.Refund{
			Method:          api.RefundMethod(refund.Method),
			EntitlementName: toOptional(refund.EntitlementName),
			Card:            (*api.CardSummary)(refund.Card),
			At:              toOptionalLocalTime(refund.At, owner),
		}
		if refund.Method == pricing.MethodPack {
			result.CreditCount = new(int(refund.Amount))
		} else {
			result.Amount = new(toMoney(refund.Amount, owner))
		}
		return result
	})
}
