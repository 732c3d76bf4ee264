import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

/** The signed-in user. Pressing it opens their profile. */
export function UserCard({ user }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.name} tone="brand" />}
        title={user.name || 'Add your name'}
        accessibilityHint="Opens your profile"
        onPress={() => navigation.navigate('EditProfile')}
      >
        <Text
          isVerbatim
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {user.email}
        </Text>
      </ListRow>
    </RowGroup>
  );
}
