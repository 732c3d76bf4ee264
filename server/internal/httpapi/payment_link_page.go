package httpapi

import (
	"bytes"
	"context"
	_ "embed"
	"html/template"

	"passfold/server/api"
	"passfold/server/internal/apperror"
)

//go:embed payment_link_page.html
var paymentLinkPageSource string

// paymentLinkPage renders a reservation.PaymentLink, or nil for an unknown token.
var paymentLinkPage = template.Must(
	template.New("payment_link_page").Funcs(template.FuncMap{"maskEmail": maskEmail}).Parse(paymentLinkPageSource),
)

func (s *Server) GetPaymentLinkPage(
	ctx context.Context, request api.GetPaymentLinkPageRequestObject,
) (api.GetPaymentLinkPageResponseObject, error) {
	var page bytes.Buffer
	link, err := s.Reservations.GetPaymentLink(ctx, request.Token)
	if apperror.HasCode(err, apperror.NotFound) {
		return api.GetPaymentLinkPage404TextHTMLResponse{Body: &page}, paymentLinkPage.Execute(&page, nil)
	}
	if err != nil {
		return nil, err
	}
	return api.GetPaymentLinkPage200TextHTMLResponse{Body: &page}, paymentLinkPage.Execute(&page, link)
}
