import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionHeading } from '../../src/components/SectionHeading';
import { ToggleRow } from '../../src/components/ToggleRow';
import { setFakePermissions, useFakePhoneStore } from '../fakes/fakePhoneStore';

import { PushMessageRows } from './PushMessageRows';

const PERMISSION_TITLES = { push: 'Allow push', calendar: 'Allow the fake calendar' };
const MAX_CALL_COUNT = 10;

/** The fake services' permissions, push messages and recorded calls. */
export function PhoneSection() {
  const { permissions, calls } = useFakePhoneStore();
  const newestCalls = calls.slice(-MAX_CALL_COUNT).reverse();

  return (
    <>
      <RowGroup>
        {Object.entries(PERMISSION_TITLES).map(([name, title]) => (
          <ToggleRow
            key={name}
            title={title}
            titleVariant="label"
            value={permissions[name] === 'granted'}
            onChange={(isGranted) =>
              setFakePermissions({ [name]: isGranted ? 'granted' : 'denied' })
            }
          />
        ))}
      </RowGroup>
      {permissions.push === 'granted' && <PushMessageRows />}
      {newestCalls.length > 0 && <SectionHeading title="Calls to fake services" />}
      <RowGroup>
        {newestCalls.map(({ name, argument }, index) => (
          <ListRow
            key={index}
            title={name}
            titleVariant="label"
            subtitle={typeof argument === 'string' ? argument : JSON.stringify(argument, null, 1)}
          />
        ))}
      </RowGroup>
    </>
  );
}
