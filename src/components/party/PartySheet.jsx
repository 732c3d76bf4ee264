import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Tag } from '../Tag';

import { CompanionCard } from './CompanionCard';
import { CompanionForm } from './CompanionForm';
import { CompanionSuggestions } from './CompanionSuggestions';

/** Shows the party, or the form for one companion. `editor` comes from `usePartyEditor`. */
export function PartySheet({ session, companions, maxPartySize, editor }) {
  const partySize = companions.length + 1;

  return (
    <Sheet
      isOpen={editor.isOpen}
      onClose={editor.closeSheet}
      title="Who’s coming?"
      trailing={<Tag label={`${partySize} of ${maxPartySize}`} />}
    >
      {editor.isFormOpen ? (
        <CompanionForm
          session={session}
          form={editor.form}
          submitLabel={editor.isNewCompanion ? 'Add to booking' : 'Save'}
          onSubmit={editor.submitForm}
          onCancel={editor.cancelForm}
        />
      ) : (
        <>
          {companions.map((companion, index) => (
            <CompanionCard
              key={index}
              session={session}
              companion={companion}
              onEdit={() => editor.openForm(index, companion)}
              onChangePaysOwn={(paysOwn) => editor.setPaysOwn(index, paysOwn)}
              onRemove={() => editor.removeCompanion(index)}
            />
          ))}
          {partySize < maxPartySize && (
            <>
              <CompanionSuggestions
                companions={editor.suggestedCompanions}
                onAdd={editor.addCompanion}
              />
              <Button
                label="Add someone else"
                variant="secondary"
                icon="plus"
                onPress={() => editor.openForm(companions.length)}
              />
            </>
          )}
          <Button label="Done" onPress={editor.closeSheet} />
        </>
      )}
    </Sheet>
  );
}
