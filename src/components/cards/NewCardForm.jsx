import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTokenizeCard } from '../../hooks/cards/useCards';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../theme';
import {
  findCardBrand,
  findNextFieldName,
  formatCardNumber,
  formatExpiryDate,
  formatSecurityCode,
  listGatewayFieldErrors,
} from '../../utils/cards/cardForm';
import { getCardBrandName } from '../../utils/cards/cards';
import { Button } from '../Button';
import { Checkbox } from '../Checkbox';
import { ErrorNotice } from '../ErrorNotice';
import { FormTextField } from '../FormTextField';
import { Text } from '../Text';

const MIN_SHORT_FIELD_WIDTH = 120;

/** The fields of `useCardChoice`'s new-card `form`. `onSubmit` receives the tokenised card. */
export function NewCardForm({ form, onSubmit }) {
  const fontScale = useFontScale();
  const tokenizeMutation = useTokenizeCard();
  const { control, handleSubmit, setError, setFocus } = form;
  const values = useWatch({ control });
  const brand = findCardBrand(values.number);
  const nextFieldName = findNextFieldName(values);
  const { field: saveCardField } = useController({ control, name: 'saveCard' });
  const shortFieldStyle = { flexGrow: 1, flexBasis: MIN_SHORT_FIELD_WIDTH * fontScale };

  useEffect(() => {
    if (nextFieldName) {
      setFocus(nextFieldName);
    }
  }, [nextFieldName, setFocus]);

  function showFieldErrors(error) {
    listGatewayFieldErrors(error).forEach(({ name, message }) => setError(name, { message }));
  }

  const submitCard = handleSubmit((cardDetails) =>
    tokenizeMutation.mutate(cardDetails, {
      onSuccess: (card) => onSubmit(card),
      onError: showFieldErrors,
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="number"
        label="Card number"
        format={formatCardNumber}
        placeholder={formatCardNumber('1234123412341234')}
        trailing={
          brand && (
            <Text variant="small" color="link">
              {getCardBrandName(brand)}
            </Text>
          )
        }
        inputMode="numeric"
        autoComplete="cc-number"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('expiry')}
      />
      <View style={styles.shortFields}>
        <FormTextField
          control={control}
          name="expiry"
          label="Expiry date"
          format={formatExpiryDate}
          placeholder="MM/YY"
          inputMode="numeric"
          autoComplete="cc-exp"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('cvc')}
          style={shortFieldStyle}
        />
        <FormTextField
          control={control}
          name="cvc"
          label="Security code"
          format={formatSecurityCode}
          placeholder="CVC"
          inputMode="numeric"
          autoComplete="cc-csc"
          enterKeyHint="done"
          style={shortFieldStyle}
        />
      </View>
      <Checkbox
        label="Save this card"
        value={saveCardField.value}
        onChange={saveCardField.onChange}
      />
      {listGatewayFieldErrors(tokenizeMutation.error).length === 0 && (
        <ErrorNotice error={tokenizeMutation.error} />
      )}
      <Button
        label="Use this card"
        icon="lock-outline"
        isLoading={tokenizeMutation.isPending}
        onPress={submitCard}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Your card number goes straight to the payment provider. Passfold never stores it.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  shortFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
});
