package httpapi

import (
	"context"

	"passfold/server/api"
	"passfold/server/internal/checkout"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
)

func (s *Server) QuoteOrder(ctx context.Context, request api.QuoteOrderRequestObject) (api.QuoteOrderResponseObject, error) {
	scope, body := getScope(ctx), fromOptional(request.Body)
	options := newCheckoutOptions(body.VoucherCode, body.ApplyCredit, body.PreferPass)
	pending, quote, err := s.Checkout.Quote(ctx, scope, request.ID, options)
	if err != nil {
		return nil, err
	}
	names, err := findParticipantNames(s.DB.WithContext(ctx), pending)
	if err != nil {
		return nil, err
	}
	return api.QuoteOrder200JSONResponse{
		Lines:         toOrderLines(quote.Lines, pending.Title, names, scope.Business),
		Total:         toMoney(quote.Total, scope.Business),
		Payments:      toPayments(quote.Payments, nil, scope.Business),
		QuoteHash:     quote.ComputeHash(),
		HasPassChoice: quote.HasPassChoice,
		SkippedEntitlements: mapSlice(quote.Skipped, func(skipped pricing.SkippedEntitlement) api.SkippedEntitlement {
			return api.SkippedEntitlement{
				Entitlement: toEntitlement(skipped.Entitlement, scope.Business, s.Clock.Now()),
				Reason:      api.SkippedEntitlementReason(skipped.Reason),
			}
		}),
	}, nil
}

func (s *Server) PayOrder(ctx context.Context, request api.PayOrderRequestObject) (api.PayOrderResponseObject, error) {
	body := request.Body
	state, err := s.Checkout.Pay(ctx, getScope(ctx), request.ID, checkout.PayRequest{
		Options:   newCheckoutOptions(body.VoucherCode, body.ApplyCredit, body.PreferPass),
		QuoteHash: body.QuoteHash,
		Card:      newCardChoice(body.SavedCardID, body.CardToken, body.SaveCard),
	})
	if err != nil {
		return nil, err
	}
	result, err := s.toOrderDetail(ctx, state)
	return api.PayOrder200JSONResponse(result), err
}

func newCheckoutOptions(voucherCode *string, applyCredit, preferPass *bool) checkout.Options {
	return checkout.Options{
		VoucherCode: fromOptional(voucherCode),
		ApplyCredit: fromOptional(applyCredit),
		PreferPass:  fromOptional(preferPass),
	}
}

func newCardChoice(savedCardID *api.ID, cardToken *string, saveCard *bool) payment.CardChoice {
	return payment.CardChoice{SavedCardID: savedCardID, Token: fromOptional(cardToken), ShouldSave: fromOptional(saveCard)}
}
