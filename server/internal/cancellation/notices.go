package cancellation

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/notification"
	"passfold/server/internal/order"
)

// notifyCancellation tells each participant of a booking that is about to be cancelled.
func notifyCancellation(
	tx *gorm.DB, owner business.Business, record *booking.Booking, reason booking.CancellationReason,
	refundsByOrderID map[uuid.UUID]order.Refunds, now time.Time,
) error {
	for _, recipient := range record.ListNoticeRecipients() {
		notice := booking.Notice{Type: notification.TypeChange, Title: "Booking cancelled: " + record.Session.Title}
		var actor string
		switch {
		case reason == booking.CancelledByBusiness:
			actor = "Sorry, " + owner.Name
		case recipient.IsBooker():
			actor = "You"
		default:
			actor, notice.Mention = record.GetBooker().GetDisplayName(), record.GetBooker().ToMention()
		}
		notice.Body = fmt.Sprintf("%s cancelled your booking for %s.", actor, record.Session.Describe(owner))
		if recipient.IsPayer() {
			notice.Body += describeRefunds(owner, refundsByOrderID[*recipient.OrderID])
		}
		if err := booking.Notify(tx, record, recipient, notice, now); err != nil {
			return err
		}
	}
	return notifyFormerPayers(tx, owner, record, refundsByOrderID, now)
}

// notifyFormerPayers tells the companions who paid for a private hire and then left that their share is refunded.
func notifyFormerPayers(
	tx *gorm.DB, owner business.Business, record *booking.Booking, refundsByOrderID map[uuid.UUID]order.Refunds, now time.Time,
) error {
	for _, companion := range record.ListParticipants((*booking.Participant).HasLeft) {
		if companion.OrderID == nil || len(refundsByOrderID[*companion.OrderID]) == 0 {
			continue
		}
		err := booking.Notify(tx, record, companion, booking.Notice{
			Type:  notification.TypeChange,
			Title: "Your share is refunded",
			Body: fmt.Sprintf("The booking that you left, %s, has been cancelled.%s",
				record.Session.Describe(owner), describeRefunds(owner, refundsByOrderID[*companion.OrderID])),
		}, now)
		if err != nil {
			return err
		}
	}
	return nil
}

// notifyDeparture tells the booker and a companion who is leaving. refunds went to the one who paid.
func notifyDeparture(
	tx *gorm.DB, owner business.Business, record *booking.Booking, companion *booking.Participant, refunds order.Refunds,
	now time.Time,
) error {
	if record.IsHold() {
		return nil
	}
	bookerNotice := booking.Notice{
		Type:    notification.TypeChange,
		Title:   companion.GetDisplayName() + " can’t make it",
		Body:    fmt.Sprintf("They have left %s. The rest of your booking stands.", record.Session.Describe(owner)),
		Mention: companion.ToMention(),
	}
	companionNotice := booking.Notice{
		Type:  notification.TypeChange,
		Title: "You’ve left " + record.Session.Title,
		Body:  fmt.Sprintf("You are no longer booked for %s.", record.Session.Describe(owner)),
	}
	if companion.PaysOwn {
		companionNotice.Body += describeRefunds(owner, refunds)
	} else {
		bookerNotice.Body += describeRefunds(owner, refunds)
	}
	if err := booking.Notify(tx, record, record.GetBooker(), bookerNotice, now); err != nil {
		return err
	}
	return booking.Notify(tx, record, companion, companionNotice, now)
}

// describeRefunds returns a sentence with a leading space, or "" when nothing came back.
func describeRefunds(owner business.Business, refunds order.Refunds) string {
	if len(refunds) == 0 {
		return ""
	}
	return " We’ve returned " + refunds.Describe(owner.Currency) + "."
}
