import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../lib/disclaimer';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function DisclaimerCard({ maxFontScale = 2 }) {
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
