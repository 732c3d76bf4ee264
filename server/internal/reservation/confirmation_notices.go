package reservation

import (
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/mail"
	"passfold/server/internal/notification"
	"passfold/server/internal/order"
)

// notifyPayment confirms a payment to its payer, and tells the others whom it concerns.
func notifyPayment(
	tx *gorm.DB, owner business.Business, record *booking.Booking, payer *booking.Participant, paidOrder order.Order,
	now time.Time,
) error {
	err := booking.Notify(tx, record, payer, booking.Notice{
		Type:  notification.TypeConfirmation,
		Title: "You’re booked for " + record.Session.Title,
		Body: strings.TrimSpace(fmt.Sprintf("%s, %s. %s",
			owner.FormatTime(record.StartsAt), record.Session.ResourceName, paidOrder.DescribePayment(owner.Currency))),
	}, now)
	switch {
	case err != nil:
		return err
	case payer.IsBooker():
		return inviteCompanions(tx, owner, record, now)
	case record.Session.IsPrivateHire():
		// Checkout tells the booker, together with the refund of their advance.
		return nil
	default:
		return booking.Notify(tx, record, record.GetBooker(), booking.Notice{
			Type:    notification.TypeConfirmation,
			Title:   payer.GetDisplayName() + " has paid",
			Body:    fmt.Sprintf("They are joining you for %s.", record.Session.Describe(owner)),
			Mention: payer.ToMention(),
		}, now)
	}
}

func inviteCompanions(tx *gorm.DB, owner business.Business, record *booking.Booking, now time.Time) error {
	for _, companion := range record.ListActiveCompanions() {
		invite := notifyPaidCompanion
		if companion.PaysOwn {
			invite = sendPaymentLink
		}
		if err := invite(tx, owner, record, companion, now); err != nil {
			return err
		}
	}
	return nil
}

func notifyPaidCompanion(
	tx *gorm.DB, owner business.Business, record *booking.Booking, companion *booking.Participant, now time.Time,
) error {
	return booking.Notify(tx, record, companion, booking.Notice{
		Type:    notification.TypeConfirmation,
		Title:   record.GetBooker().GetDisplayName() + " booked you in",
		Body:    fmt.Sprintf("%s, %s. Your place is paid for.", record.Session.Describe(owner), record.Session.ResourceName),
		Mention: record.GetBooker().ToMention(),
	}, now)
}

// sendPaymentLink emails the link whatever the companion's preferences are.
func sendPaymentLink(
	tx *gorm.DB, owner business.Business, record *booking.Booking, companion *booking.Participant, now time.Time,
) error {
	notice := booking.Notice{
		Type:  notification.TypeConfirmation,
		Title: record.GetBooker().GetDisplayName() + " saved you a place",
		Body: fmt.Sprintf("%s. Your share is %s, to pay by %s.", record.Session.Describe(owner),
			owner.FormatMoney(record.GetItem(companion).Price), owner.FormatTime(*record.PaymentDueAt)),
		Mention: record.GetBooker().ToMention(),
	}
	if err := notification.SendWithoutEmail(tx, notice.ToMessage(record, *companion.UserID), now); err != nil {
		return err
	}
	return notification.SendEmail(tx, mail.Message{
		To:           companion.Email,
		Subject:      notice.Title,
		Body:         notice.Body + "\nSign in with this email address, and your own member rate, pack or pass will apply.",
		BusinessName: owner.Name,
		ActionLabel:  "Pay for your place",
		ActionURL:    companion.GetPaymentURL(tx.Statement.Context),
	}, now)
}
