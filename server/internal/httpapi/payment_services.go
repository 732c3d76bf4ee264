package httpapi

import "passfold/server/internal/checkout"

// PaymentServices holds the services behind the order, wallet and charge request routes.
type PaymentServices struct {
	Checkout *checkout.Service
}
