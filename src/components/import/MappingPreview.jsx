import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { readFirstRows } from '../../lib/import/statement/read-rows';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { Tile } from '../ui/Tile';
import { BankRow } from './BankRow';

const PREVIEW_ROW_COUNT = 3;

/** The first rows of `table` as `mapping` reads them. */
export function MappingPreview({ table, mapping }) {
  const { rows } = useMemo(() => readFirstRows(table, mapping), [table, mapping]);
  return (
    <RowSection title="How the first rows read">
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row, index) => (
        <BankRow key={index} row={row} caption={row.amountCents > 0 ? 'Money in' : 'Money out'} />
      ))}
      {rows.length === 0 && (
        <ListRow
          leading={<Tile icon={TriangleAlert} tone="warning" />}
          title="No rows can be read yet"
          subtitle="Choose the date and amount columns, and check the order of the date."
        />
      )}
    </RowSection>
  );
}
