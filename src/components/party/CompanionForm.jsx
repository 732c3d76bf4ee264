import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';

import { PayerControl } from './PayerControl';

/** The fields of one companion. `form` comes from `usePartyEditor`. */
export function CompanionForm({ session, form, submitLabel, onSubmit, onCancel }) {
  const { control, setFocus } = form;
  const { value: paysOwn, onChange: setPaysOwn } = useController({
    control,
    name: 'paysOwn',
  }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Their name"
        icon="account-outline"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={paysOwn ? 'Their email' : 'Their email (optional)'}
        hint="If they use Passfold here, they’ll see the booking too."
        icon="email-outline"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PayerControl session={session} paysOwn={paysOwn} onChange={setPaysOwn} />
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.cancel} />
        <Button label={submitLabel} onPress={onSubmit} style={styles.submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s, marginTop: spacing.xxs },
  cancel: { flexGrow: 1 },
  submit: { flexGrow: 2 },
});
