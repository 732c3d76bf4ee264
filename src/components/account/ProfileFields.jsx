import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatMonth } from '../../utils/dateTime';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** The user's identity, and the name and phone fields of the profile form. */
export function ProfileFields({ user, control, onSubmitName, onSubmit }) {
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={user.name} tone="brand" size={80} style={styles.avatar} />
        <Text isVerbatim variant="headline" align="center">
          {user.email}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          With Passfold since {formatMonth(user.createdAt)}
        </Text>
      </View>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmitName}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone (optional)"
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      </Card>
      <Notice
        icon="shield-check-outline"
        message="Only places you’ve added, booked or signed a form with can see these."
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.xs },
  avatar: { alignSelf: 'center', marginBottom: spacing.s },
});
