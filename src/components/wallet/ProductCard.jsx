import { StyleSheet, View } from 'react-native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { describeEntitlementType, findSingleCategory } from '../../utils/wallet/entitlements';
import { describeProductBenefit, describeProductTerms } from '../../utils/wallet/products';
import { Button } from '../Button';
import { CategoryTile } from '../CategoryTile';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Ticket } from '../Ticket';

/** A `product` with its terms, its price and a Buy button. */
export function ProductCard({ product, isLoading, onBuy }) {
  const { currencyDigits } = useActiveBusiness();
  const isOnline = useIsOnline();
  const category = findSingleCategory(product);
  const tile = category ? (
    <CategoryTile category={category} />
  ) : (
    <IconTile icon={describeEntitlementType(product.type).icon} tone="accent" size={52} />
  );

  return (
    <Ticket
      header={
        <ListRow leading={tile} title={product.name} subtitle={describeProductTerms(product)} />
      }
    >
      {Boolean(product.description) && (
        <Text variant="caption" color="textSecondary">
          {product.description}
        </Text>
      )}
      <View style={styles.purchase}>
        <View accessible style={styles.price}>
          <Text variant="title">{formatMoney(product.price, currencyDigits)}</Text>
          <Text variant="captionStrong" color="onAccentContainer">
            {describeProductBenefit(product, currencyDigits)}
          </Text>
        </View>
        <Button
          label="Buy"
          aria-label={`Buy ${product.name}`}
          size="small"
          isLoading={isLoading}
          isDisabled={!isOnline}
          onPress={onBuy}
          style={styles.buyButton}
        />
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  purchase: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  price: { flex: 1 },
  buyButton: { minWidth: 84 },
});
