import { QueryFallback } from './QueryFallback';
import { StaleDataNotice } from './StaleDataNotice';

/**
 * Shows the loading, error, offline, empty or content state of a TanStack query.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} [props.skeleton] Defaults to a `SkeletonList`.
 * @param {(data: *) => boolean} [props.isEmpty] When true, `empty` replaces the content.
 * @param {string} [props.offlineMessage] Added to the offline notice.
 * @param {(data: *) => import('react').ReactNode} props.children
 */
export function QueryView({ query, skeleton, isEmpty, empty, offlineMessage, children }) {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  return (
    <>
      <StaleDataNotice query={query} offlineMessage={offlineMessage} />
      {isEmpty?.(query.data) ? empty : children(query.data)}
    </>
  );
}
