import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { HeroCard, HeroFigure } from '../ui/HeroCard';
import { IncompleteBanner } from './IncompleteBanner';

/** A label's value, formula and help. */
export function WorkingHeader({ working, period }) {
  return (
    <>
      <HeroCard title={working.explanation}>
        <HeroFigure value={working.valueText} suffix={working.direction} />
        <AppText variant="caption" color="onGradient">
          {working.formula}
        </AppText>
      </HeroCard>
      {working.isIncomplete && <IncompleteBanner period={period} />}
      <Card>
        <AppText color="secondaryText">{working.help}</AppText>
        {Boolean(working.note) && <AppText variant="label">{working.note}</AppText>}
      </Card>
    </>
  );
}
