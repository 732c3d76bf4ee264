import { StyleSheet, View } from 'react-native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { findPayment } from '../../utils/orders/payments';
import { AmountRow } from '../AmountRow';
import { TotalRow } from '../TotalRow';

const DEDUCTION_LABELS = { voucher: 'Voucher', credit: 'Credit' };

/** What the voucher and credit take off a `quote`, and what is left. */
export function QuoteTotals({ quote, hasGateway }) {
  const { formatMoney } = useMoneyFormat();
  const cardPayment = findPayment(quote, 'card');
  const deductions = quote.payments.filter((payment) => payment !== cardPayment);

  return (
    <View style={styles.totals}>
      {deductions.length > 0 && (
        <View style={styles.deductions}>
          <AmountRow label="Subtotal" value={formatMoney(quote.total)} />
          {deductions.map(({ method, amount }) => (
            <AmountRow
              key={method}
              label={DEDUCTION_LABELS[method]}
              value={`−${formatMoney(amount)}`}
              color="onSuccessContainer"
            />
          ))}
        </View>
      )}
      <TotalRow
        label={cardPayment && hasGateway ? 'To pay by card' : 'Left to pay'}
        value={formatMoney(cardPayment?.amount ?? { ...quote.total, amount: 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
  deductions: { gap: spacing.xxs, paddingHorizontal: spacing.m },
});
