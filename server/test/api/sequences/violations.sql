-- Selects one row for each record that violates an invariant.
WITH active_participants AS (
  SELECT participants.*, bookings.status AS booking_status
  FROM participants JOIN bookings ON bookings.id = booking_id
  WHERE cancellation_reason IS NULL
), active_entries AS (
  SELECT * FROM waitlist_entries WHERE status IN ('waiting', 'offered')
), parties AS (
  SELECT session_id, booking_status AS status, count(*) AS party_size
  FROM active_participants GROUP BY session_id, booking_id, booking_status
  UNION ALL
  SELECT session_id, status, party_size FROM active_entries
), sized_parties AS (
  SELECT parties.*, CASE pricing_unit WHEN 'booking' THEN GREATEST(capacity, party_size) ELSE party_size END AS required_capacity
  FROM parties JOIN sessions ON sessions.id = session_id
), deadlines AS (
  SELECT session_id, payment_due_at AS deadline FROM bookings WHERE payment_due_at IS NOT NULL
  UNION ALL
  SELECT session_id, COALESCE(offer_expires_at, starts_at) FROM active_entries JOIN sessions ON sessions.id = session_id
), order_amounts AS (
  SELECT id AS order_id, 'payment' AS kind, method, amount
  FROM orders, jsonb_to_recordset(payments) AS payment (method text, amount bigint)
  UNION ALL
  SELECT id, 'coverage', 'pack', 1
  FROM orders, jsonb_array_elements(lines) AS line WHERE line -> 'coverage' ->> 'type' = 'pack'
  UNION ALL
  SELECT id, 'refund', method, -amount FROM orders, jsonb_to_recordset(refunds) AS refund (method text, amount bigint)
), wallet_amounts AS (
  SELECT order_id, 'credit' AS method, delta AS amount FROM ledger_entries WHERE kind = 'credit' AND order_id IS NOT NULL
  UNION ALL
  SELECT order_id, type, delta FROM entitlement_usages JOIN entitlements ON entitlements.id = entitlement_id
)

SELECT 'the counts of a session match its rows and fit its capacity' AS invariant, id AS record_id
FROM sessions, LATERAL (
  SELECT COALESCE(sum(required_capacity) FILTER (WHERE status IN ('confirmed', 'checked_in', 'no_show')), 0) AS booked,
    COALESCE(sum(required_capacity) FILTER (WHERE status IN ('pending_payment', 'offered')), 0) AS held
  FROM sized_parties WHERE session_id = sessions.id
) AS counted
WHERE (booked_count, held_count) <> (booked, held) OR booked + held > capacity

UNION ALL
SELECT 'no party that fits is left waiting', session_id
FROM sized_parties JOIN sessions ON sessions.id = session_id
WHERE sized_parties.status = 'waiting' AND required_capacity <= capacity - booked_count - held_count

UNION ALL
SELECT 'a cancelled session has no party', session_id
FROM parties JOIN sessions ON sessions.id = session_id WHERE sessions.status = 'cancelled'

UNION ALL
SELECT 'next_expiry_at is at or before every deadline', session_id
FROM deadlines JOIN sessions ON sessions.id = session_id WHERE next_expiry_at IS NULL OR next_expiry_at > deadline

UNION ALL
SELECT 'a booking has the start of its session', bookings.id
FROM bookings JOIN sessions ON sessions.id = session_id
WHERE bookings.status <> 'cancelled' AND bookings.starts_at <> sessions.starts_at

UNION ALL
SELECT 'a payer is not on the waitlist of the same session', active_entries.id
FROM active_entries JOIN active_participants USING (session_id, user_id) WHERE order_id IS NOT NULL

UNION ALL
SELECT 'a booking order is pending exactly while its payer is awaited, and paid while its payer is booked', orders.id
FROM orders LEFT JOIN active_participants ON order_id = orders.id
WHERE orders.booking_id IS NOT NULL AND CASE payment_status
  WHEN 'awaiting' THEN status <> 'pending' WHEN 'paid' THEN status <> 'paid' ELSE status = 'pending' END

UNION ALL
SELECT 'a charge request is approved exactly when its order is paid', charge_requests.id
FROM charge_requests LEFT JOIN orders ON orders.id = order_id AND orders.status = 'paid'
WHERE (charge_requests.status = 'approved') <> (orders.id IS NOT NULL)

UNION ALL
SELECT 'a product order has an entitlement exactly when it is paid', id
FROM orders WHERE product_id IS NOT NULL AND (status = 'paid') <> (entitlement_id IS NOT NULL)

UNION ALL
SELECT 'the balances of a wallet match its ledger', user_id
FROM wallets LEFT JOIN ledger_entries USING (user_id, business_id)
GROUP BY user_id, credit_balance, points_balance
HAVING credit_balance <> COALESCE(sum(delta) FILTER (WHERE kind = 'credit'), 0)
  OR points_balance <> COALESCE(sum(delta) FILTER (WHERE kind = 'points'), 0)

UNION ALL
SELECT 'the balance of an entitlement matches its usages', entitlements.id
FROM entitlements LEFT JOIN entitlement_usages ON entitlement_id = entitlements.id
GROUP BY entitlements.id HAVING balance <> initial_balance + COALESCE(sum(delta), 0)

UNION ALL
SELECT 'the payments of a paid order add up to its total', id
FROM orders LEFT JOIN order_amounts ON order_id = id AND kind = 'payment'
WHERE paid_at IS NOT NULL GROUP BY id HAVING total <> COALESCE(sum(amount), 0)

UNION ALL
SELECT 'an order refunds no more than it took, and all of it once it is refunded', id
FROM orders JOIN order_amounts ON order_id = id
GROUP BY id, method HAVING sum(amount) < 0 OR (status = 'refunded' AND sum(amount) > 0)

UNION ALL
SELECT 'what an order took less its refunds is what left the wallet', order_id
FROM (
  SELECT order_id, method, amount FROM order_amounts WHERE method <> 'card'
  UNION ALL
  SELECT order_id, method, amount FROM wallet_amounts
) AS movements
GROUP BY order_id, method HAVING sum(amount) <> 0
