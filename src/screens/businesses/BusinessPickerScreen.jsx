import { useRef, useState } from 'react';

import { BusinessSearchResults } from '../../components/businesses/BusinessSearchResults';
import { LinkedBusinesses } from '../../components/businesses/LinkedBusinesses';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { PageHeading } from '../../components/PageHeading';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useBusinesses } from '../../hooks/businesses/useBusinesses';
import { useUserCache } from '../../hooks/useApiCache';

export function BusinessPickerScreen({ navigation }) {
  const userCache = useUserCache();
  const businessesQuery = useBusinesses();
  const searchInputRef = useRef(null);
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const clearSearch = () => setInputText('');

  const header = (
    <>
      <PageHeading
        overline="One login"
        title="Your places"
        trailing={
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('AccountSettings')}
          />
        }
      />
      <TextField
        ref={searchInputRef}
        label="Find a place"
        isLabelHidden
        icon="magnify"
        placeholder="Find a place by name or town"
        value={inputText}
        onChangeText={setInputText}
        maxLength={100}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          inputText !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label="Clear search"
              onPress={clearSearch}
            />
          )
        }
      />
    </>
  );

  return (
    <Screen header={header} onRefresh={() => userCache.invalidate()}>
      {searchText ? (
        <BusinessSearchResults searchText={searchText} onClearSearch={clearSearch} />
      ) : (
        <QueryView
          query={businessesQuery}
          isEmpty={(businesses) => businesses.length === 0}
          empty={
            <EmptyView
              title="No places yet"
              message="Search for your gym, studio, club or spa to see its schedule and book."
              actionLabel="Search"
              onAction={() => searchInputRef.current.focus()}
            />
          }
        >
          {(businesses) => <LinkedBusinesses businesses={businesses} />}
        </QueryView>
      )}
    </Screen>
  );
}
