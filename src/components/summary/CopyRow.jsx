import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import { LabelRow } from './LabelRow';

function getCopyState({ isCopied, hasChanged }) {
  if (isCopied) {
    return { text: 'Copied', tone: 'positive', icon: CircleCheck };
  }
  return hasChanged
    ? { text: 'Changed since you copied it', tone: 'warning', icon: Copy }
    : { text: 'Tap to copy', tone: 'primary', icon: Copy };
}

/** An `entry` of `buildAtoChecklist`, with its tick. */
export function CopyRow({ entry, onPress }) {
  const { text, tone, icon } = getCopyState(entry);
  return (
    <LabelRow
      row={{ ...entry, explanation: text }}
      codeTone={tone}
      icon={icon}
      iconColor={tone}
      stateText={entry.isCopied ? 'copied' : 'not copied'}
      onPress={onPress}
    />
  );
}
