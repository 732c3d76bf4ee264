import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';

import { WaiverRow } from './WaiverRow';

/** A titled group of `WaiverStatus` rows. It renders nothing without any. */
export function WaiverSection({ title, waivers }) {
  if (waivers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {waivers.map((waiver) => (
          <WaiverRow key={waiver.id} waiver={waiver} />
        ))}
      </RowGroup>
    </>
  );
}
