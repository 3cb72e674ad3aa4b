import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../lib/disclaimer';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function DisclaimerCard({ maxFontScale = MAX_FONT_SCALE }) {
  return (
    <Card>
      <AppText variant="label" maxFontSizeMultiplier={maxFontScale}>
        {DISCLAIMER_TITLE}
      </AppText>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={maxFontScale}>
        {DISCLAIMER_TEXT}
      </AppText>
    </Card>
  );
}
