import { create } from 'zustand';

export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet() {
  addToOpenSheetCount(1);
  return () => addToOpenSheetCount(-1);
}

function addToOpenSheetCount(delta) {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
}
