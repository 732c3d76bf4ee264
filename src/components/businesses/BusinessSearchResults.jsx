import { ActivityIndicator } from 'react-native';

import { useBusinessSearch, useLinkBusiness } from '../../hooks/businesses/useBusinesses';
import { useOpenBusiness } from '../../hooks/businesses/useOpenBusiness';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { BusinessLogo } from '../BusinessLogo';
import { EmptyView } from '../EmptyView';
import { ErrorNotice } from '../ErrorNotice';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';

/** The businesses that match `searchText`. Pressing one links the user to it and opens it. */
export function BusinessSearchResults({ searchText, onClearSearch }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const searchQuery = useBusinessSearch(searchText);
  const linkMutation = useLinkBusiness();
  const openBusiness = useOpenBusiness();

  function renderStatus(business) {
    if (linkMutation.isPending && linkMutation.variables === business.id) {
      return <ActivityIndicator aria-label="Opening" color={colors.link} />;
    }
    return business.isLinked ? (
      <Tag tone="success" icon="check" label="Added" />
    ) : (
      <Tag tone="accent" icon="plus" label="Add" />
    );
  }

  return (
    <QueryView
      query={searchQuery}
      offlineMessage="Adding a place needs a connection."
      isEmpty={(businesses) => businesses.length === 0}
      empty={
        <EmptyView
          icon="map-search-outline"
          title="No places found"
          message="Try another name or a town. Only places that use Passfold appear here."
          actionLabel="Show my places"
          onAction={onClearSearch}
        />
      }
    >
      {(businesses) => (
        <>
          <ErrorNotice error={linkMutation.error} />
          <RowGroup>
            {businesses.map((business) => (
              <ListRow
                key={business.id}
                leading={<BusinessLogo business={business} />}
                title={business.name}
                subtitle={joinDetails(business.town, business.address)}
                trailing={renderStatus(business)}
                isDisabled={!isOnline}
                onPress={() =>
                  linkMutation.mutate(business.id, {
                    onSuccess: (linkedBusiness) => openBusiness(linkedBusiness),
                  })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
