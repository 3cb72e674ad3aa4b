import { RowSection } from '../ui/RowSection';
import { LabelRow, LabelSubRow } from './LabelRow';

/** A card of summary rows. A row calls `onOpenLabel(code)`. */
export function LabelSection({ section, onOpenLabel }) {
  return (
    <RowSection title={section.title}>
      {section.rows.flatMap(row => [
        <LabelRow key={row.code} row={row} onPress={() => onOpenLabel(row.code)} />,
        row.subRow && <LabelSubRow key={`${row.code}/subRow`} subRow={row.subRow} />,
      ])}
    </RowSection>
  );
}
