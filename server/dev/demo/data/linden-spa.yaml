settings:
  name: Linden Spa
  town: Bath
  address: 17 Orchard Terrace
  phone: 01632 960 331
  timezone: Europe/London
  currency: GBP
  checkinWindowMin: 45
  offerHoldMin: 60
  pointsPerCheckin: 50

waiver:
  title: Treatment consultation
  body: Your therapist reads this before your treatment, and adapts it to you.
  fields:
    - { key: hasAllergies, label: 'Do you have any allergies?', type: boolean, required: true }
    - { key: notes, label: 'Anything else we should know?', type: text, required: false }
    - key: pressure
      label: Which pressure do you prefer?
      type: choice
      required: true
      options: [Light, Medium, Firm]
    - { key: isConfirmed, label: My answers are true., type: checkbox, required: true }

products:
  - type: pass
    name: Thermal suite pass
    description: The pool, sauna and steam room, as often as you like.
    categories: [session]
    coversCompanions: false
    validityDays: 90
    price: { amount: 18000, currency: GBP }
  - type: voucher
    name: Spa day voucher
    valueLeft: { amount: 10000, currency: GBP }
    validityDays: 365
    price: { amount: 10000, currency: GBP }

timetable:
  - times: ['11:00', '14:00', '16:30']
    minutes: 60
    requiresWaiver: true
    session:
      category: treatment
      title: Hot stone massage
      description: Warm basalt stones and slow strokes for the back, neck and shoulders.
      resourceName: Willow room
      instructorName: Elena
      capacity: 1
      maxPartySize: 1
      price: { amount: 7500, currency: GBP }
      memberPrice: { amount: 6500, currency: GBP }
      pricingUnit: booking
      cancelCutoffHours: 48
  - times: ['10:00', '13:00']
    minutes: 50
    requiresWaiver: true
    session:
      category: treatment
      title: Botanical facial
      description: A cleanse, mask and face massage with oils chosen for your skin.
      resourceName: Birch room
      instructorName: Priya
      capacity: 1
      maxPartySize: 1
      price: { amount: 6000, currency: GBP }
      memberPrice: { amount: 5200, currency: GBP }
      pricingUnit: booking
      cancelCutoffHours: 48
  - times: ['09:00', '18:00']
    minutes: 120
    session:
      category: session
      title: Thermal suite
      description: Two hours between the warm pool, sauna and steam room. Robes are provided.
      resourceName: Pool level
      capacity: 14
      maxPartySize: 4
      price: { amount: 3200, currency: GBP }
      memberPrice: { amount: 2600, currency: GBP }
      cancelCutoffHours: 24
