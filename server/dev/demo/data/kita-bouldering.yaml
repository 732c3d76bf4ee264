settings:
  name: Kita Bouldering
  town: Kyōto
  address: 2-11 Murasakino, Kita-ku
  timezone: Asia/Tokyo
  currency: JPY
  checkinWindowMin: 30
  offerHoldMin: 20
  pointsPerCheckin: 5

waiver:
  title: Safety agreement
  body: Climbing without a rope can cause injury. Climb down where you can, and keep the mats clear.
  fields:
    - { key: emergencyContact, label: Emergency contact, type: text, required: true }
    - { key: isConfirmed, label: I climb at my own risk., type: checkbox, required: true }

products:
  - type: pack
    name: 5 open climbs
    creditsTotal: 5
    categories: [session]
    coversCompanions: true
    validityDays: 120
    price: { amount: 8000, currency: JPY }

timetable:
  - times: ['10:00', '14:00', '19:00']
    minutes: 120
    requiresWaiver: true
    session:
      category: session
      title: Open climb
      description: Eighty problems, reset every week. Shoes and chalk are at the desk.
      resourceName: Main wall
      capacity: 25
      maxPartySize: 4
      price: { amount: 1900, currency: JPY }
      memberPrice: { amount: 1500, currency: JPY }
      cancelCutoffHours: 2
  - weekdays: [Wed, Sat]
    times: ['18:00']
    minutes: 60
    requiresWaiver: true
    session:
      category: class
      title: Footwork for beginners
      description: Learn to trust your feet and save your arms.
      resourceName: Slab wall
      instructorName: Haruka
      capacity: 6
      maxPartySize: 2
      price: { amount: 2800, currency: JPY }
      memberPrice: { amount: 2200, currency: JPY }
      cancelCutoffHours: 12
