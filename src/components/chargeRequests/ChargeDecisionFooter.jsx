import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { getCreditAfterCharge } from '../../utils/chargeRequests/chargeRequests';
import { Button } from '../Button';
import { PayButton } from '../checkout/PayButton';
import { ErrorNotice } from '../ErrorNotice';
import { ScreenFooter } from '../ScreenFooter';

export function ChargeDecisionFooter({ decision }) {
  const { chargeRequest, creditBalance, cardChoice, progress, submitApproval, declineMutation } =
    decision;
  const { formatMoney } = useMoneyFormat();
  const isOnline = useIsOnline();
  const isCreditInsufficient =
    Boolean(creditBalance) && getCreditAfterCharge(chargeRequest, creditBalance).amount < 0;
  const onlineCaption =
    isCreditInsufficient && 'Not enough credit. You can top up at the front desk.';

  return (
    <ScreenFooter caption={isOnline ? onlineCaption : 'Answering needs a connection'}>
      <ErrorNotice error={declineMutation.error} />
      <View style={styles.actions}>
        <Button
          label="Decline"
          variant="secondary"
          isLoading={declineMutation.isPending}
          isDisabled={!isOnline || progress.isOpen}
          onPress={() => declineMutation.mutate()}
          style={styles.action}
        />
        <PayButton
          label={`Approve ${formatMoney(chargeRequest.amount)}`}
          progress={progress}
          cardChoice={cardChoice}
          isDisabled={isCreditInsufficient || declineMutation.isPending}
          onPress={submitApproval}
          style={styles.action}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  action: { flexGrow: 1, maxWidth: '100%' },
});
