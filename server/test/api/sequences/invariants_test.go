package sequences_test

import (
	_ "embed"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/order"
	"passfold/server/internal/pricing"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

//go:embed violations.sql
var selectViolations string

func (s *sequence) requireInvariants() {
	var violations []struct{ Invariant, RecordID string }
	require.NoError(s.t, s.db.Raw(selectViolations).Find(&violations).Error)
	require.Empty(s.t, violations)
}

// requireGatewayMatchesOrders lets every payment attempt end and every refund go out. It then compares
// what the gateway has kept for each order with that order's card payments less its card refunds.
func (s *sequence) requireGatewayMatchesOrders() {
	s.studio.Server.AdvanceClock(time.Hour)
	s.requireInvariants()

	intents := apitest.Get[struct {
		Items []struct {
			apitest.Intent
			OrderID uuid.UUID
		}
	}](s.studio.Server.Anonymous, fakegateway.BasePath+"/intents").Items
	keptAmountsByOrderID := map[uuid.UUID]int64{}
	for _, intent := range intents {
		if intent.Status == "succeeded" {
			keptAmountsByOrderID[intent.OrderID] += intent.Amount - intent.RefundedAmount
		}
	}

	var orders []order.Order
	require.NoError(s.t, s.db.Find(&orders).Error)
	for _, stored := range orders {
		require.Equal(s.t, getNetCardAmount(stored), keptAmountsByOrderID[stored.ID], "order %+v", stored)
	}
}

func getNetCardAmount(stored order.Order) int64 {
	var amount int64
	for _, payment := range stored.Payments {
		if payment.Method == pricing.MethodCard {
			amount += payment.Amount
		}
	}
	for _, refund := range stored.Refunds {
		if refund.Method == pricing.MethodCard {
			amount -= refund.Amount
		}
	}
	return amount
}
