import { getWaiverSignature, listWaivers, signWaiver } from '../../api/waivers';
import { renderSignaturePng } from '../../utils/waivers/signatureImage';
import { useBusinessMutation } from '../useApiMutation';
import { selectItems, useBusinessQuery } from '../useApiQuery';

function getSignatureQueryKey({ waiverId }) {
  return ['waivers', 'signature', waiverId];
}

/** The current version of each of the business's waivers. */
export function useWaivers() {
  return useBusinessQuery({
    queryKey: ['waivers', 'list'],
    request: listWaivers,
    select: selectItems,
    persistence: 'recent',
  });
}

/** The user's latest signature. It holds health answers, so it is never persisted. */
export function useWaiverSignature(waiverId, { isEnabled = true } = {}) {
  return useBusinessQuery({
    queryKey: getSignatureQueryKey({ waiverId }),
    request: (http) => getWaiverSignature(http, waiverId),
    enabled: isEnabled,
  });
}

/** Takes `{version, answers, signature}`, and sends the signature as a PNG. */
export function useSignWaiver(waiverId) {
  return useBusinessMutation({
    request: async (http, { version, answers, signature }) =>
      signWaiver(http, waiverId, {
        version,
        answers,
        signaturePng: await renderSignaturePng(signature),
      }),
    getResultQueryKey: getSignatureQueryKey,
  });
}
