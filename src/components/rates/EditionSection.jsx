import { useState } from 'react';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { formatRateDates } from '../../lib/rates/rate-coverage';
import { listWithholdingEditions } from '../../lib/rates/rate-periods';
import { isRateEffective } from '../../lib/tax/rate-dates';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { Sheet } from '../ui/Sheet';
import { CurrentBadge } from './CurrentBadge';
import { EditionBrackets } from './EditionBrackets';

/** The editions of one withholding schedule. Each opens its brackets in a sheet. */
export function EditionSection({ title, hasStudyLoan }) {
  const today = useToday();
  const editions = listWithholdingEditions(useRateTable(), { hasStudyLoan });
  const [openEdition, setOpenEdition] = useState(null);

  function renderEdition(edition) {
    const dates = formatRateDates(edition);
    const isCurrent = isRateEffective(edition, today);
    return (
      <ListRow
        key={edition.from}
        aria-label={`${title}, ${dates}${isCurrent ? ', current' : ''}`}
        title={dates}
        trailing={isCurrent && <CurrentBadge />}
        hasChevron
        onPress={() => setOpenEdition(edition)}
      />
    );
  }

  return (
    <>
      <RowSection title={title}>{editions.map(renderEdition)}</RowSection>
      {openEdition && (
        <Sheet title={title} isTall onDismiss={() => setOpenEdition(null)}>
          <EditionBrackets edition={openEdition} />
        </Sheet>
      )}
    </>
  );
}
