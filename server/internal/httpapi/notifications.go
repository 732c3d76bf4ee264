package httpapi

import (
	"context"

	"passfold/server/api"
	"passfold/server/internal/notification"
	"passfold/server/internal/push"
)

func (s *Server) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	db, userID := s.DB.WithContext(ctx), getUser(ctx).ID
	page, err := notification.ListInbox(db, userID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	hasUnread, err := notification.HasUnread(db, userID)
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{
		Items:      mapSlice(page.Items, toNotification),
		HasUnread:  hasUnread,
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) MarkNotificationsRead(
	ctx context.Context, _ api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, notification.MarkAllRead(s.DB.WithContext(ctx), getUser(ctx).ID)
}

func (s *Server) GetNotificationPrefs(
	ctx context.Context, _ api.GetNotificationPrefsRequestObject,
) (api.GetNotificationPrefsResponseObject, error) {
	prefs, err := notification.GetPrefs(s.DB.WithContext(ctx), getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetNotificationPrefs200JSONResponse{
		Confirmations:     prefs.Confirmations,
		Reminders:         prefs.Reminders,
		Changes:           prefs.Changes,
		Waitlist:          prefs.Waitlist,
		ChargeRequests:    prefs.ChargeRequests,
		ReminderLeadHours: prefs.ReminderLeadHours,
	}, nil
}

func (s *Server) UpdateNotificationPrefs(
	ctx context.Context, request api.UpdateNotificationPrefsRequestObject,
) (api.UpdateNotificationPrefsResponseObject, error) {
	prefs := notification.Prefs{
		UserID:            getUser(ctx).ID,
		Confirmations:     request.Body.Confirmations,
		Reminders:         request.Body.Reminders,
		Changes:           request.Body.Changes,
		Waitlist:          request.Body.Waitlist,
		ChargeRequests:    request.Body.ChargeRequests,
		ReminderLeadHours: request.Body.ReminderLeadHours,
	}
	return api.UpdateNotificationPrefs200JSONResponse(*request.Body), s.Accounts.UpdateNotificationPrefs(ctx, prefs)
}

func (s *Server) RegisterDevice(
	ctx context.Context, request api.RegisterDeviceRequestObject,
) (api.RegisterDeviceResponseObject, error) {
	claims := getClaims(ctx)
	return api.RegisterDevice204Response{}, notification.RegisterDevice(s.DB.WithContext(ctx), notification.Device{
		UserID:        claims.UserID,
		AuthSessionID: claims.AuthSessionID,
		Platform:      push.Platform(request.Body.Platform),
		PushToken:     request.Body.PushToken,
	})
}

func toNotification(source notification.Notification) api.Notification {
	return api.Notification{
		ID:              source.ID,
		BusinessID:      source.BusinessID,
		Type:            api.NotificationType(source.Type),
		Title:           source.Title,
		Body:            source.Body,
		IsRead:          source.IsRead,
		BookingID:       source.BookingID,
		WaitlistEntryID: source.WaitlistEntryID,
		ChargeRequestID: source.ChargeRequestID,
		OrderID:         source.OrderID,
		EntitlementID:   source.EntitlementID,
		CreatedAt:       source.CreatedAt.UTC(),
	}
}
