import * as fc from 'fast-check';
import { compareByPosition } from '../../../src/helpers/ordering';
import { createSortedRows } from '../../../src/store/sortedRows';

const ROWS = Array.from({ length: 60 }, (_, index) => ({ id: `${index}`, position: index % 7 }));

test('any batches of additions and removals leave the rows counted and sorted', () => {
  const batch = fc.array(fc.constantFrom(...ROWS), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(fc.array(batch), (batches) => {
      const sortedRows = createSortedRows(compareByPosition);
      const expectedRows = new Set();
      for (const toggledRows of batches) {
        for (const row of toggledRows) {
          if (expectedRows.delete(row)) {
            sortedRows.removeRow(row);
          } else {
            expectedRows.add(row);
            sortedRows.addRow(row);
          }
        }
        expect(sortedRows.getCount()).toBe(expectedRows.size);
        expect(sortedRows.getRows()).toEqual([...expectedRows].sort(compareByPosition));
      }
    }),
  );
});
