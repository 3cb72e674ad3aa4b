import { Hint } from '../ui/Hint';

export function WithholdingScopeHint() {
  return <Hint>Medicare levy adjustments and tax offsets aren’t included.</Hint>;
}
