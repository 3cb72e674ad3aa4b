import { useState } from 'react';
import { BAS_LABELS, BAS_SECTIONS, formatLabelName } from '../../lib/bas-labels';
import { AppText } from '../ui/AppText';
import { CodeBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { Sheet, SheetBody } from '../ui/Sheet';

export function LabelHelp() {
  const [openLabel, setOpenLabel] = useState(null);
  return (
    <>
      {BAS_SECTIONS.map(section => (
        <RowSection key={section.id} title={section.title}>
          {BAS_LABELS.filter(label => label.section === section.id).map(label => (
            <ListRow
              key={label.code}
              aria-label={`${formatLabelName(label.code)}, ${label.explanation}`}
              leading={<CodeBadge code={label.code} />}
              title={label.name}
              subtitle={label.explanation}
              hasChevron
              onPress={() => setOpenLabel(label)}
            />
          ))}
        </RowSection>
      ))}
      {openLabel && (
        <Sheet title={formatLabelName(openLabel.code)} onDismiss={() => setOpenLabel(null)}>
          <SheetBody isPadded>
            <AppText>{openLabel.help}</AppText>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
