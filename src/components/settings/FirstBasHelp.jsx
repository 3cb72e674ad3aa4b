import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { StepSection } from '../ui/StepSection';
import { FIRST_BAS_STEPS } from './help-content';

export function FirstBasHelp() {
  return (
    <>
      <HeroCard title="What is a BAS?">
        <AppText variant="label" color="onGradient">
          A business activity statement tells the ATO the tax you owe and the credits you can claim.
          You pay the difference, or get it back.
        </AppText>
      </HeroCard>
      <StepSection title="Step by step" steps={FIRST_BAS_STEPS} />
    </>
  );
}
