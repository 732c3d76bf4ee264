import { useState } from 'react';

import { convertAnswersToInputs } from '../../utils/waivers/waiverAnswers';

import { WaiverForm } from './WaiverForm';

function createPrefill({ content, answers }) {
  return { fields: content.fields, inputs: convertAnswersToInputs(content.fields, answers) };
}

/**
 * Keeps the form on the version that the user opened until they ask for `latestWaiver`, so that
 * nobody signs text that changed while they were answering.
 */
export function VersionedWaiverForm({ latestWaiver, previousSignature, onSigned }) {
  const [waiver, setWaiver] = useState(latestWaiver);
  const [prefill, setPrefill] = useState(previousSignature && createPrefill(previousSignature));

  function openLatestVersion(inputs) {
    setPrefill({ fields: waiver.fields, inputs, isDraft: true });
    setWaiver(latestWaiver);
  }

  return (
    <WaiverForm
      key={waiver.version}
      waiver={waiver}
      prefill={prefill}
      isOutdated={waiver.version < latestWaiver.version}
      onOpenLatestVersion={openLatestVersion}
      onSigned={onSigned}
    />
  );
}
