import { Hint } from '../ui/Hint';

export function WithholdingScopeHint() {
  return <Hint>Excludes Medicare levy adjustments and tax offsets.</Hint>;
}
