import { createSectionItems } from './listSections';

describe('createSectionItems', () => {
  it('marks the first and last item of each section', () => {
    const values = [{ month: 'January' }, { month: 'January' }, { month: 'December' }];

    expect(createSectionItems(values, ({ month }) => month)).toMatchObject([
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { isFirst: true, isLast: true },
    ]);
  });
});
