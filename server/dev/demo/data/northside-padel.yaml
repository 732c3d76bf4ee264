settings:
  name: Northside Padel
  town: Bristol
  address: 88 Foundry Lane
  phone: 0117 496 0877
  timezone: Europe/London
  currency: GBP
  checkinWindowMin: 20
  offerHoldMin: 15
  pointsPerCheckin: 10

waiver:
  title: Club rules
  body: Wear non-marking shoes, keep the wrist strap on, and leave the court on time.
  fields:
    - { key: isConfirmed, label: I agree to the club rules., type: checkbox, required: true }

products:
  - type: pack
    name: 4 coaching clinics
    description: From your first rally to your first match.
    creditsTotal: 4
    categories: [class]
    coversCompanions: true
    validityDays: 60
    price: { amount: 5200, currency: GBP }
  - type: voucher
    name: Gift voucher
    valueLeft: { amount: 5000, currency: GBP }
    validityDays: 365
    price: { amount: 5000, currency: GBP }

timetable:
  - times: ['12:00', '15:00', '16:00']
    minutes: 60
    session:
      category: court
      title: Indoor padel
      description: Panoramic glass and new turf. Rackets and balls are free to borrow.
      resourceName: Court 1
      capacity: 4
      maxPartySize: 4
      price: { amount: 2400, currency: GBP }
      memberPrice: { amount: 2000, currency: GBP }
      pricingUnit: booking
      cancelCutoffHours: 24
  - times: ['18:00', '19:00', '20:00']
    minutes: 60
    session:
      category: court
      title: Indoor padel
      description: Panoramic glass and new turf. Rackets and balls are free to borrow.
      resourceName: Court 1
      capacity: 4
      maxPartySize: 4
      price: { amount: 3200, currency: GBP }
      memberPrice: { amount: 2800, currency: GBP }
      pricingUnit: booking
      cancelCutoffHours: 24
  - times: ['17:00', '18:00', '19:00', '21:00']
    minutes: 60
    session:
      category: court
      title: Indoor padel
      description: Panoramic glass and new turf. Rackets and balls are free to borrow.
      resourceName: Court 2
      capacity: 4
      maxPartySize: 4
      price: { amount: 3200, currency: GBP }
      memberPrice: { amount: 2800, currency: GBP }
      pricingUnit: booking
      cancelCutoffHours: 24
  - times: ['10:00', '14:00', '17:30']
    minutes: 90
    session:
      category: court
      title: Outdoor padel
      description: Floodlit and sheltered from the wind. If it rains, we refund you.
      resourceName: Court 3
      capacity: 4
      maxPartySize: 4
      price: { amount: 3000, currency: GBP }
      memberPrice: { amount: 2600, currency: GBP }
      pricingUnit: booking
      cancelCutoffHours: 24
  - weekdays: [Tue, Thu]
    times: ['18:30']
    minutes: 60
    requiresWaiver: true
    session:
      category: class
      title: Beginners’ clinic
      description: Grip, walls and the serve, then a few friendly games.
      resourceName: Court 4
      instructorName: Rafa
      capacity: 6
      maxPartySize: 2
      price: { amount: 1600, currency: GBP }
      memberPrice: { amount: 1300, currency: GBP }
      cancelCutoffHours: 12
  - weekdays: [Sun]
    times: ['10:00']
    minutes: 120
    requiresWaiver: true
    session:
      category: event
      title: Sunday Americano
      description: Short games with a new partner each round. Coffee is included.
      resourceName: Court 4
      instructorName: Rafa
      capacity: 12
      maxPartySize: 2
      price: { amount: 1200, currency: GBP }
      cancelCutoffHours: 24
