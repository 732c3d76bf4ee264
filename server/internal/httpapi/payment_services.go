package httpapi

// PaymentServices holds the services behind the order, wallet and charge request routes.
type PaymentServices struct{}
