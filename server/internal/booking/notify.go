package booking

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/mail"
	"passfold/server/internal/notification"
)

// Notice is the content of a notification about a booking.
type Notice struct {
	Type    notification.Type
	Title   string
	Body    string
	Mention notification.Mention
}

// ListNoticeRecipients returns the active participants. Nobody is told about a hold.
func (b *Booking) ListNoticeRecipients() []*Participant {
	if b.IsHold() {
		return nil
	}
	return b.ListParticipants((*Participant).IsActive)
}

// NotifyParty sends notice to each of ListNoticeRecipients.
func NotifyParty(tx *gorm.DB, booking *Booking, notice Notice, now time.Time) error {
	for _, recipient := range booking.ListNoticeRecipients() {
		if err := Notify(tx, booking, recipient, notice, now); err != nil {
			return err
		}
	}
	return nil
}

// Notify sends notice to one participant. A companion who was asked to pay and has never been linked
// to the business has no inbox for it, and gets an email.
func Notify(tx *gorm.DB, booking *Booking, recipient *Participant, notice Notice, now time.Time) error {
	// A deleted user has no email either.
	if recipient.Email == "" {
		return nil
	}
	if recipient.PaymentToken != nil && recipient.OrderID == nil {
		scope, err := business.LoadScope(tx, booking.BusinessID, *recipient.UserID)
		if err != nil {
			return err
		}
		if scope.CustomerID == uuid.Nil {
			return notification.SendEmail(tx, mail.Message{
				To:           recipient.Email,
				Subject:      notice.Title,
				Body:         notice.Body,
				BusinessName: scope.Business.Name,
			}, now)
		}
	}
	return notification.Send(tx, notice.ToMessage(booking, *recipient.UserID), now)
}

// ToMessage addresses the notice to a user. Opening the message shows booking.
func (n Notice) ToMessage(booking *Booking, userID uuid.UUID) notification.Message {
	return notification.Message{
		UserID:     userID,
		BusinessID: booking.BusinessID,
		BookingID:  &booking.ID,
		Type:       n.Type,
		Title:      n.Title,
		Body:       n.Body,
		Mention:    n.Mention,
	}
}
