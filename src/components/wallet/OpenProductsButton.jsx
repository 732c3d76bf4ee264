import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';

/** Opens the business's products, with those of `firstType` at the top. */
export function OpenProductsButton({ label, firstType }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Button
      label={label}
      icon="plus"
      variant="secondary"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Products', { firstType })}
    />
  );
}
