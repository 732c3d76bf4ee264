settings:
  name: Harbour Studio
  town: Bristol
  address: 4 Quay Street
  phone: 0117 496 0142
  timezone: Europe/London
  currency: GBP
  checkinWindowMin: 30
  offerHoldMin: 30
  pointsPerCheckin: 20

waiver:
  title: Health form
  body: >-
    Exercise carries some risk. Tell your instructor about injuries, and stop if you feel unwell.
  fields:
    - { key: hasInjuries, label: 'Any injuries we should know about?', type: boolean, required: true }
    - { key: injuryDetails, label: Tell us more, type: text, required: false }
    - key: experience
      label: How much have you trained before?
      type: choice
      required: true
      options: [Just starting, Now and then, Regular]
    - { key: dateOfBirth, label: Date of birth, type: date, required: true }
    - { key: emergencyContact, label: Emergency contact, type: text, required: true }
    - key: isConfirmed
      label: I have read this and my answers are true.
      type: checkbox
      required: true

products:
  - type: pack
    name: 5-class pack
    description: Any five classes, yours to share with a friend.
    creditsTotal: 5
    categories: [class]
    coversCompanions: true
    validityDays: 60
    price: { amount: 4500, currency: GBP }
  - type: pack
    name: 10-class pack
    description: Our best price for a class or two each week.
    creditsTotal: 10
    categories: [class]
    coversCompanions: false
    validityDays: 90
    price: { amount: 7500, currency: GBP }
  - type: pass
    name: Unlimited month
    description: As many classes as you like.
    categories: [class]
    coversCompanions: false
    validityDays: 30
    price: { amount: 9500, currency: GBP }
  - type: voucher
    name: Gift voucher
    description: For any class, session or event.
    valueLeft: { amount: 3000, currency: GBP }
    validityDays: 365
    price: { amount: 3000, currency: GBP }

vouchers:
  - type: voucher
    name: Welcome voucher
    code: WELCOME10
    valueLeft: { amount: 1000, currency: GBP }

timetable:
  - times: ['07:00']
    minutes: 45
    session:
      category: class
      title: Sunrise Spin
      description: Hills and sprints to a loud playlist. We lend you the shoes.
      resourceName: Ride room
      instructorName: Theo
      capacity: 12
      maxPartySize: 3
      price: { amount: 1200, currency: GBP }
      memberPrice: { amount: 800, currency: GBP }
      cancelCutoffHours: 12
  - times: ['09:30']
    minutes: 60
    requiresWaiver: true
    session:
      category: class
      title: Vinyasa Flow
      description: A steady flow that follows the breath, with a long rest at the end.
      resourceName: Studio 1
      instructorName: Noor
      capacity: 16
      maxPartySize: 3
      price: { amount: 1400, currency: GBP }
      memberPrice: { amount: 900, currency: GBP }
      cancelCutoffHours: 12
  - times: ['12:15']
    minutes: 60
    requiresWaiver: true
    session:
      category: session
      title: 'Strength 1:1'
      description: An hour with a coach, planned around your goals.
      resourceName: Gym floor
      instructorName: Inês
      capacity: 1
      maxPartySize: 1
      price: { amount: 3800, currency: GBP }
      cancelCutoffHours: 24
  - weekdays: [Mon, Wed, Fri]
    times: ['13:00']
    minutes: 45
    session:
      category: class
      title: Lunchtime Barre
      description: Small movements, high repetitions, and back at your desk by two.
      resourceName: Studio 2
      instructorName: Maya
      capacity: 10
      maxPartySize: 2
      price: { amount: 1200, currency: GBP }
      memberPrice: { amount: 800, currency: GBP }
      cancelCutoffHours: 6
  - times: ['18:00']
    minutes: 50
    requiresWaiver: true
    session:
      category: class
      title: Reformer Pilates
      description: Slow, controlled strength work on the reformer. All levels are welcome.
      resourceName: Studio 2
      instructorName: Maya
      capacity: 4
      maxPartySize: 3
      price: { amount: 1500, currency: GBP }
      memberPrice: { amount: 1000, currency: GBP }
      cancelCutoffHours: 12
  - times: ['19:15']
    minutes: 60
    requiresWaiver: true
    session:
      category: class
      title: Hot Yoga
      description: A set sequence in a heated room. Bring water and a large towel.
      resourceName: Studio 1
      instructorName: Noor
      capacity: 6
      maxPartySize: 2
      price: { amount: 1400, currency: GBP }
      memberPrice: { amount: 900, currency: GBP }
      cancelCutoffHours: 12
  - weekdays: [Sat]
    times: ['20:30']
    minutes: 75
    session:
      category: event
      title: Winter Sound Bath
      description: Lie back under a blanket while gongs and bowls do the work.
      resourceName: The Loft
      instructorName: Amara
      capacity: 6
      maxPartySize: 4
      price: { amount: 2200, currency: GBP }
      memberPrice: { amount: 1800, currency: GBP }
      cancelCutoffHours: 24
