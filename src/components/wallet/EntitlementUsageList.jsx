import { useEntitlementUsages } from '../../hooks/wallet/useWallet';
import { formatMonth } from '../../utils/dateTime';
import { Notice } from '../Notice';
import { SectionedQueryList } from '../SectionedQueryList';
import { SectionHeading } from '../SectionHeading';

import { BalanceChangeRow } from './BalanceChangeRow';

/** The orders that used or restored a pack or a voucher, below a `header` that `onRefresh` updates. */
export function EntitlementUsageList({ entitlement, header, onRefresh }) {
  const usagesQuery = useEntitlementUsages(entitlement.id);
  const unit = entitlement.type === 'pack' ? 'packCredit' : 'money';

  return (
    <SectionedQueryList
      query={usagesQuery}
      onRefresh={() => Promise.all([onRefresh(), usagesQuery.refetch()])}
      header={
        <>
          {header}
          <SectionHeading variant="title" title="History" />
        </>
      }
      getSectionTitle={(usage) => formatMonth(usage.at)}
      renderRow={(usage) => <BalanceChangeRow change={usage} unit={unit} />}
      empty={
        <Notice
          icon="history"
          message="Nothing yet. Each use and each refund will be listed here."
        />
      }
    />
  );
}
