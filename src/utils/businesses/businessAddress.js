/** "4 Quay Street, Bristol" */
export function formatBusinessAddress({ address, town }) {
  return address ? `${address}, ${town}` : town;
}
