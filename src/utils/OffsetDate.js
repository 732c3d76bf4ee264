import { constructFromSymbol, millisecondsInMinute } from 'date-fns/constants';

/**
 * An instant whose getters read the clock at a fixed UTC offset. It suits the date-fns functions
 * that format, compare or add a duration, but not those that call a setter, such as `startOfDay`.
 *
 * `TZDate` is too slow for this on Hermes: each operation constructs an `Intl.DateTimeFormat`,
 * which searches every zone name for the offset and then throws.
 */
export class OffsetDate extends Date {
  /**
   * @param {number} epochMs
   * @param {string} utcOffset Such as `+05:30`.
   */
  constructor(epochMs, utcOffset) {
    super(epochMs);
    this.utcOffset = utcOffset;
    this.wallClock = new Date(epochMs + parseOffsetMinutes(utcOffset) * millisecondsInMinute);
  }

  /** date-fns creates its results with this, so that they keep the offset. */
  [constructFromSymbol](value) {
    return new OffsetDate(new Date(value).getTime(), this.utcOffset);
  }

  getTimezoneOffset() {
    return (this.getTime() - this.wallClock.getTime()) / millisecondsInMinute;
  }

  getFullYear() {
    return this.wallClock.getUTCFullYear();
  }

  getMonth() {
    return this.wallClock.getUTCMonth();
  }

  getDate() {
    return this.wallClock.getUTCDate();
  }

  getDay() {
    return this.wallClock.getUTCDay();
  }

  getHours() {
    return this.wallClock.getUTCHours();
  }

  getMinutes() {
    return this.wallClock.getUTCMinutes();
  }
}

function parseOffsetMinutes(utcOffset) {
  const [hours, minutes] = utcOffset.slice(1).split(':').map(Number);
  return (utcOffset.startsWith('-') ? -1 : 1) * (hours * 60 + minutes);
}
