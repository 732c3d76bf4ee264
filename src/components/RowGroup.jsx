import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. It renders nothing when it has none. */
export function RowGroup({ children, style, ...cardProps }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }

  return (
    <Card style={[styles.group, style]} {...cardProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xxs },
});
