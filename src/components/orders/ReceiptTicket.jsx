import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatBusinessAddress } from '../../utils/businesses/businessAddress';
import { AmountRow } from '../AmountRow';
import { BusinessLogo } from '../BusinessLogo';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Price } from '../Price';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Ticket } from '../Ticket';

/** The result of `createReceipt`, under the name and address of its `business`. */
export function ReceiptTicket({ receipt, business }) {
  const header = (
    <View style={styles.header}>
      <BusinessLogo business={business} />
      <View style={styles.business}>
        <Text variant="headline" align="center">
          {business.name}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {formatBusinessAddress(business)}
        </Text>
      </View>
      <Text variant="display" align="center">
        {receipt.total}
      </Text>
      <Tag {...receipt.status} />
    </View>
  );

  return (
    <Ticket header={header}>
      <Text variant="overline" color="onAccentContainer">
        {receipt.heading}
      </Text>
      {receipt.lines.map(({ label, detail, value }, index) => (
        <ListRow
          key={index}
          accessible
          title={label}
          subtitle={detail}
          trailing={<Price value={value} />}
          style={styles.line}
        />
      ))}
      {receipt.sections.map(({ title, rows }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <Divider style={styles.divider} />
          {Boolean(title) && (
            <Text variant="overline" color="onAccentContainer">
              {title}
            </Text>
          )}
          {rows.map(({ label, value }, rowIndex) => (
            <AmountRow key={rowIndex} label={label} value={value} />
          ))}
        </Fragment>
      ))}
    </Ticket>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.l },
  business: { alignSelf: 'stretch' },
  line: { minHeight: 0, paddingVertical: spacing.xxs },
  divider: { marginVertical: spacing.xxs },
});
