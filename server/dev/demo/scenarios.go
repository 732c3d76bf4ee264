package demo

import (
	"fmt"
	"time"

	"passfold/server/api"
)

var guestCompanion = api.Companion{Name: "Jo Lindqvist", Email: new("jo@example.com")}

// seedRegularHistory gives the regular a month of purchases and visits, oldest first.
func (s *seeder) seedRegularHistory(studio, club, spa *demoBusiness) {
	atStudio := studio.signInMember(regularLogin, "Studio membership")
	atClub := club.signInCustomer(regularLogin)
	atSpa := spa.signInCustomer(regularLogin)
	s.fillRegularWallets(atStudio, atSpa)
	atStudio.signWaiver(object{
		"hasInjuries": true, "injuryDetails": "Left knee, mostly healed", "experience": "Regular",
		"dateOfBirth": "1991-04-17", "emergencyContact": "Jo, 07700 900123", "isConfirmed": true,
	})
	atSpa.signWaiver(object{"hasAllergies": false, "pressure": "Medium", "isConfirmed": true})

	atStudio.attendSession(studio.findSession("Reformer Pilates", -28))
	atStudio.attendSession(studio.findSession("Strength 1:1", -26))
	atClub.attendSession(club.findSession("Indoor padel", -24), guestCompanion)
	atStudio.attendSession(studio.findSession("Hot Yoga", -22))
	atStudio.buyProduct("10-class pack")
	atStudio.addCredit(6000, "Top-up at the desk")
	atStudio.attendSession(studio.findSession("Sunrise Spin", -20))
	atStudio.attendSession(studio.findSession("Strength 1:1", -18))
	atSpa.attendSession(spa.findSession("Hot stone massage", -15))
	atStudio.attendSession(studio.findSession("Reformer Pilates", -13), guestCompanion)
	smoothieChargeID := atStudio.createChargeRequest(600, "Smoothie from the bar")
	post[api.ChargeRequest](atStudio.client, "/charge-requests/"+smoothieChargeID.String()+"/approve", object{})
	atStudio.attendSession(studio.findSession("Strength 1:1", -10))
	cancelledBookingID := atStudio.bookSession(studio.findSession("Hot Yoga", -7))
	s.setClockToDay(-9)
	post[api.Booking](atStudio.client, "/bookings/"+cancelledBookingID.String()+"/cancel", object{"isRefundExpected": true})
	atStudio.attendSession(studio.findSession("Vinyasa Flow", -5))
	atStudio.attendSession(studio.findSession("Hot Yoga", -3))
}

func (s *seeder) fillRegularWallets(atStudio, atSpa customer) {
	atStudio.issueEntitlement(object{
		"type": "pack", "name": "Intro offer", "creditsTotal": 2,
		"categories": []string{"class"}, "coversCompanions": false, "validTo": s.getDay(-16),
	})
	atStudio.issueEntitlement(object{
		"type": "pack", "name": "Personal training", "creditsTotal": 5,
		"categories": []string{"session"}, "coversCompanions": false, "validTo": s.getDay(6),
	})
	atStudio.issueEntitlement(object{
		"type": "pass", "name": "Events season pass",
		"categories": []string{"event"}, "coversCompanions": false, "validTo": s.getDay(60),
	})
	atStudio.issueEntitlement(object{
		"type": "voucher", "name": "Birthday voucher",
		"valueLeft": object{"amount": 2500, "currency": "GBP"}, "validTo": s.getDay(150),
	})
	atSpa.issueEntitlement(object{
		"type": "pass", "name": "Thermal suite pass",
		"categories": []string{"session"}, "coversCompanions": false, "validTo": s.getDay(45),
	})
}

// seedMember runs two days ago, so that the member is linked before the regular invites them.
func (s *seeder) seedMember(studio, club, gym *demoBusiness) {
	s.setClockToDay(-2)
	studio.signInMember(memberLogin, "Studio membership")
	club.signInCustomer(memberLogin)
	gym.signInCustomer(memberLogin).addCredit(3000, "Welcome credit")
}

// seedRegularUpcomingWeek leaves something to try for each feature: a check-in that is open now, a
// revised waiver, a charge request, a waitlist entry and an unpaid companion.
func (s *seeder) seedRegularUpcomingWeek(studio, club *demoBusiness) {
	atStudio, atClub := studio.signInCustomer(regularLogin), club.signInCustomer(regularLogin)
	s.setClockToDay(-1)
	atStudio.bookSession(studio.publishExtraSession("Vinyasa Flow", s.now.Add(30*time.Minute).Truncate(5*time.Minute)))
	atStudio.bookSession(studio.findSession("Reformer Pilates", 3))
	soundBath := studio.findSession("Winter Sound Bath", 2)
	fillSession(studio, soundBath)
	fillSession(studio, studio.findSession("Hot Yoga", 1))
	fillSession(club, club.findSession("Indoor padel", 1))
	for _, waiting := range []customer{studio.signInCustomer(memberLogin), atStudio} {
		post[api.WaitlistEntry](waiting.client, "/waitlist", object{"sessionId": soundBath.ID, "partySize": 1})
	}
	post[struct{}](atStudio.client, "/notifications/read", nil)

	s.setClockToDay(0)
	payingCompanion := api.Companion{Name: memberLogin.Name, Email: &memberLogin.Email, PaysOwn: true}
	atClub.bookSession(club.findSession("Outdoor padel", 4), payingCompanion, guestCompanion)
	studio.reviseWaiver("Heated classes reach 35 °C. Bring water, and rest whenever you need to.")
	atStudio.createChargeRequest(2000, "Grip socks and towel")
}

// fillSession books all of a session's capacity for other customers.
func fillSession(owner *demoBusiness, session api.Session) {
	bookingCount := session.Capacity
	if session.PricingUnit == api.PricingUnitBooking {
		bookingCount = 1
	}
	for index := range bookingCount {
		login := Login{Email: fmt.Sprintf("guest%d@example.com", index+1), Name: fmt.Sprintf("Guest %d", index+1)}
		owner.signInCustomer(login).bookSession(session)
	}
}
