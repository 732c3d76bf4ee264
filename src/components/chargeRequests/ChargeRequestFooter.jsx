import { useNavigation } from '@react-navigation/native';

import { Button } from '../Button';
import { ScreenFooter } from '../ScreenFooter';

import { ChargeDecisionFooter } from './ChargeDecisionFooter';

/** Approve and Decline while the request is pending, and its receipt once it is approved. */
export function ChargeRequestFooter({ decision, status }) {
  const navigation = useNavigation();
  const { orderId } = decision.chargeRequest;

  if (status === 'pending') {
    return <ChargeDecisionFooter decision={decision} />;
  }
  return (
    <ScreenFooter>
      <Button label="Done" onPress={() => navigation.goBack()} />
      {status === 'approved' && (
        <Button
          label="View receipt"
          variant="secondary"
          onPress={() => navigation.navigate('Receipt', { orderId })}
        />
      )}
    </ScreenFooter>
  );
}
