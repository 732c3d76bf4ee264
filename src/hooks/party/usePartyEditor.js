import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getServerTime } from '../../stores/clockStore';
import { createCompanionSchema } from '../../utils/party/companionSchema';
import { isPaysOwnAllowed, listSuggestedCompanions } from '../../utils/party/partyRules';
import { useAccount } from '../account/useAccount';

import { useRecentCompanions } from './useRecentCompanions';

const EMPTY_FORM_VALUES = { name: '', email: '', paysOwn: false };

/**
 * Holds the state of the party sheet. The companion form lives here and not in the sheet, so that
 * dismissing the sheet keeps what was typed.
 */
export function usePartyEditor({ session, companions, onChange }) {
  const bookerEmail = useAccount().data?.email;
  const suggestedCompanions = listSuggestedCompanions(useRecentCompanions().data ?? [], companions);
  const hasListContent = companions.length > 0 || suggestedCompanions.length > 0;
  const [isOpen, setIsOpen] = useState(false);
  // The index that the form writes to: `companions.length` adds a companion, and null shows the list.
  const [formIndex, setFormIndex] = useState(null);
  const otherCompanions = companions.filter((_, index) => index !== formIndex);
  const form = useForm({
    defaultValues: EMPTY_FORM_VALUES,
    resolver: zodResolver(createCompanionSchema({ bookerEmail, otherCompanions })),
  });

  function saveCompanion(index, companion) {
    onChange([...companions.slice(0, index), companion, ...companions.slice(index + 1)]);
    setFormIndex(null);
  }

  function openForm(index, companion) {
    form.reset({ ...EMPTY_FORM_VALUES, ...companion, email: companion?.email ?? '' });
    setFormIndex(index);
  }

  function cancelForm() {
    setFormIndex(null);
    setIsOpen(hasListContent);
  }

  function openSheet() {
    if (formIndex === null && !hasListContent) {
      openForm(0);
    }
    setIsOpen(true);
  }

  function addCompanion(companion) {
    const paysOwn = companion.paysOwn && isPaysOwnAllowed(session, getServerTime());
    saveCompanion(companions.length, { ...companion, paysOwn });
  }

  function setPaysOwn(index, paysOwn) {
    const companion = { ...companions[index], paysOwn };
    if (paysOwn && !companion.email) {
      openForm(index, companion);
      form.trigger('email');
    } else {
      saveCompanion(index, companion);
    }
  }

  return {
    isOpen,
    isFormOpen: formIndex !== null,
    isNewCompanion: formIndex === companions.length,
    form,
    suggestedCompanions,
    openSheet,
    closeSheet: () => setIsOpen(false),
    openForm,
    cancelForm,
    submitForm: form.handleSubmit((companion) => saveCompanion(formIndex, companion)),
    addCompanion,
    setPaysOwn,
    removeCompanion: (removedIndex) =>
      onChange(companions.filter((_, index) => index !== removedIndex)),
  };
}
