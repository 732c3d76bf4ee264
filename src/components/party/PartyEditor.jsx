import { useAccount } from '../../hooks/account/useAccount';
import { usePartyEditor } from '../../hooks/party/usePartyEditor';
import { describePartyDraft } from '../../utils/party/partyText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

import { PartySheet } from './PartySheet';

/** A summary of the party, with the sheet that changes it. */
export function PartyEditor({ session, companions, maxPartySize, onChange }) {
  const account = useAccount().data;
  const editor = usePartyEditor({ session, companions, onChange });
  const hasCompanions = companions.length > 0;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={hasCompanions ? 'account-multiple-outline' : undefined}
          leading={<Avatar name={account?.name} />}
          {...describePartyDraft(companions, maxPartySize)}
          trailing={
            <Button
              label={hasCompanions ? 'Edit' : 'Add'}
              aria-label={hasCompanions ? 'Edit who’s coming' : 'Add people'}
              icon={hasCompanions ? undefined : 'plus'}
              variant="secondary"
              size="small"
              onPress={editor.openSheet}
            />
          }
        />
      </RowGroup>
      <PartySheet
        session={session}
        companions={companions}
        maxPartySize={maxPartySize}
        editor={editor}
      />
    </>
  );
}
