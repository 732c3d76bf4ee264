import { use } from 'react';

import { ApiScopesContext } from '../api/ApiScopesContext';

/** Returns the `anonymous`, `user` and `business` scopes of the API. */
export function useApiScopes() {
  return use(ApiScopesContext);
}
