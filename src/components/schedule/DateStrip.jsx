import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { sizes } from '../../theme';

import { DateCell } from './DateCell';

const VISIBLE_DATE_COUNT = 7;
const MIN_CELL_WIDTH = 47;

/**
 * A scrolling choice of day that keeps `selectedDate` in view.
 *
 * @param {object} props
 * @param {string[]} props.dates Consecutive schedule dates, starting with today.
 * @param {string[]} props.bookedDates The dates that get a dot.
 * @param {string[]} [props.sessionDates] The dates with something to book. The others are dimmed.
 */
export function DateStrip({ dates, selectedDate, bookedDates, sessionDates, onSelect }) {
  const listRef = useRef(null);
  const fontScale = useFontScale();
  const [width, handleLayout] = useMeasuredWidth();
  const visibleWidth = width - 2 * sizes.screenPadding;
  const cellWidth = Math.max(visibleWidth / VISIBLE_DATE_COUNT, MIN_CELL_WIDTH * fontScale);
  const centeredOffset = dates.indexOf(selectedDate) * cellWidth - (visibleWidth - cellWidth) / 2;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: Math.max(0, centeredOffset) });
  }, [centeredOffset]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Day"
      data={dates}
      keyExtractor={(date) => date}
      getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
      renderItem={({ item: date }) => (
        <DateCell
          date={date}
          today={dates[0]}
          width={cellWidth}
          isSelected={date === selectedDate}
          isBooked={bookedDates.includes(date)}
          isEmpty={sessionDates !== undefined && !sessionDates.includes(date)}
          onPress={() => onSelect(date)}
        />
      )}
      onLayout={handleLayout}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenPadding },
  content: { paddingHorizontal: sizes.screenPadding },
});
