import { useState } from 'react';

import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionedQueryList } from '../../components/SectionedQueryList';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StaleDataNotice } from '../../components/StaleDataNotice';
import { BalanceCards } from '../../components/wallet/BalanceCards';
import { BalanceChangeRow } from '../../components/wallet/BalanceChangeRow';
import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { useLedgerEntries, useWallet } from '../../hooks/wallet/useWallet';
import { formatMonth } from '../../utils/dateTime';

const KIND_OPTIONS = [
  { value: 'credit', label: 'Credit' },
  { value: 'points', label: 'Points' },
];

const EMPTY_TEXTS_BY_KIND = {
  credit: {
    icon: 'wallet-outline',
    title: 'No credit yet',
    message: 'Top up at the front desk, then spend it on any booking.',
  },
  points: {
    icon: 'star-circle-outline',
    title: 'No points yet',
    message: 'Points that you earn will be listed here.',
  },
};

/** The Wallet's credit and points balances, above the ledger entries of one of them. */
export function BalancesTab({ navigation }) {
  const openSchedule = useOpenSchedule();
  const [kind, setKind] = useState('credit');
  const walletQuery = useWallet();
  const entriesQuery = useLedgerEntries(kind);

  const header = (
    <>
      {entriesQuery.data === undefined && <StaleDataNotice query={walletQuery} />}
      <BalanceCards wallet={walletQuery.data} />
      <RowGroup>
        <ListRow
          icon="credit-card-clock-outline"
          title="Charge requests"
          onPress={() => navigation.navigate('ChargeRequests')}
        />
      </RowGroup>
      <SectionHeading
        variant="title"
        title="Statement"
        trailing={
          <SegmentedControl
            label="Statement"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        }
      />
    </>
  );

  return (
    <SectionedQueryList
      query={entriesQuery}
      onRefresh={() => Promise.all([walletQuery.refetch(), entriesQuery.refetch()])}
      header={header}
      getSectionTitle={(entry) => formatMonth(entry.at)}
      renderRow={(entry) => (
        <BalanceChangeRow change={entry} unit={entry.kind === 'credit' ? 'money' : 'point'} />
      )}
      empty={
        <EmptyView
          {...EMPTY_TEXTS_BY_KIND[kind]}
          actionLabel="See the schedule"
          onAction={openSchedule}
        />
      }
    />
  );
}
