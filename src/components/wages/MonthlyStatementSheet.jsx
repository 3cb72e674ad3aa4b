import { getLabel } from '../../lib/bas-labels';
import { formatDollars } from '../../lib/money';
import { listMonthLabelCodes } from '../../lib/tax/withholding-months';
import { AppText } from '../ui/AppText';
import { CodeBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';

/** One month's withholding `labels` in whole dollars, in the order of the ATO's form. */
export function MonthlyStatementSheet({ title, dueText, labels, onDismiss }) {
  const codes = listMonthLabelCodes(labels);
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <SheetBody header={<AppText color="secondaryText">{dueText}</AppText>}>
        {codes.map(getLabel).map(({ code, name, explanation }) => (
          <ListRow
            key={code}
            leading={<CodeBadge code={code} />}
            title={name}
            subtitle={explanation}
            value={formatDollars(labels[code])}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
