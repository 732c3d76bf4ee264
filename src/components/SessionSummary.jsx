import { formatDayTime } from '../utils/dateTime';

import { CategoryTile } from './CategoryTile';
import { ListRow } from './ListRow';

/** A `ListRow` with a session's artwork and title. `subtitle` defaults to its day and time. */
export function SessionSummary({ session, subtitle, ...rowProps }) {
  return (
    <ListRow
      leading={<CategoryTile category={session.category} />}
      title={session.title}
      subtitle={subtitle ?? formatDayTime(session.startsAt)}
      {...rowProps}
    />
  );
}
