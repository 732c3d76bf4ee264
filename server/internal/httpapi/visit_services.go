package httpapi

// VisitServices holds the services behind the waiver, check-in and account deletion routes.
type VisitServices struct{}
