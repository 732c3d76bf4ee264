export function openBusinessPicker(page) {
  return page.getByRole('button', { name: 'switch place' }).click();
}

/** Presses the card or search result of `business` on the picker. */
export function selectBusiness(page, business) {
  return page.getByRole('button', { name: `${business.name} ${business.town}` }).click();
}

export function searchBusinesses(page, searchText) {
  return page.getByRole('textbox', { name: 'Find a place' }).fill(searchText);
}
