import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import { RowSection } from '../ui/RowSection';
import { LabelRow, LabelSubRow } from './LabelRow';

const GST_QUESTION_ROW = { name: 'Does G1 include GST?', displayText: 'Yes' };

function getCopyState({ isCopied, hasChanged }) {
  if (isCopied) {
    return { text: 'Copied', tone: 'positive', icon: CircleCheck };
  }
  return hasChanged
    ? { text: 'Changed since you copied it', tone: 'warning', icon: Copy }
    : { text: 'Tap to copy', tone: 'primary', icon: Copy };
}

function CopyRow({ row, onPress }) {
  const { text, tone, icon } = getCopyState(row);
  return (
    <LabelRow
      row={{ ...row, explanation: text }}
      codeTone={tone}
      icon={icon}
      iconColor={tone}
      stateText={row.isCopied ? 'copied' : 'not copied'}
      onPress={onPress}
    />
  );
}

/** An instalment label that the form prefills, or that the user has not entered yet. */
function InstalmentRow({ row, onPress }) {
  const isMissing = row.value === null;
  const explanation = isMissing ? 'Tap to enter it' : 'Check it matches the form';
  return (
    <LabelRow
      row={{ ...row, explanation }}
      codeTone={isMissing ? 'warning' : 'neutral'}
      onPress={onPress}
    />
  );
}

/** One section of `buildAtoForm`. A row with a figure to copy calls `onCopy(row)`. */
export function AtoFormSection({ section, onCopy, onOpenInstalment }) {
  return (
    <RowSection title={section.title}>
      {section.rows.flatMap(row => [
        row.copyText === null ? (
          <InstalmentRow key={row.key} row={row} onPress={onOpenInstalment} />
        ) : (
          <CopyRow key={row.key} row={row} onPress={() => onCopy(row)} />
        ),
        row.code === 'G1' && <LabelSubRow key="gstQuestion" subRow={GST_QUESTION_ROW} />,
      ])}
    </RowSection>
  );
}
