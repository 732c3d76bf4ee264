import { useState } from 'react';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useServices } from '../../hooks/useServices';
import { createCalendarEvent, createEventFile } from '../../utils/bookings/calendarEvent';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

import { CalendarResultSheet } from './CalendarResultSheet';

const CONTROLS_BY_VARIANT = { button: Button, icon: IconButton };

/**
 * Adds `booking` to the phone's calendar, then reports the result and offers the event file.
 *
 * @param {object} props
 * @param {'button'|'icon'} [props.variant]
 */
export function AddToCalendarButton({ booking, variant = 'button' }) {
  const business = useActiveBusiness();
  const { calendar } = useServices();
  const [isAdding, setIsAdding] = useState(false);
  const [result, setResult] = useState(null);
  const Control = CONTROLS_BY_VARIANT[variant];

  async function addEvent() {
    setIsAdding(true);
    setResult(
      await calendar.addEvent(createCalendarEvent(booking, business)).catch(() => 'failed'),
    );
    setIsAdding(false);
  }

  return (
    <>
      <Control
        icon="calendar-plus"
        label="Add to calendar"
        isDisabled={isAdding}
        onPress={addEvent}
      />
      {result && (
        <CalendarResultSheet
          result={result}
          eventFile={createEventFile(booking, business)}
          onClose={() => setResult(null)}
        />
      )}
    </>
  );
}
