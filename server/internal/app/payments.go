package app

// wirePayments adds the services and jobs of orders, wallets and charge requests.
func (a *App) wirePayments() {}
