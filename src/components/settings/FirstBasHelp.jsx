import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { Tile } from '../ui/Tile';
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
      <RowSection title="Step by step">
        {FIRST_BAS_STEPS.map(({ title, text }, index) => (
          <ListRow
            key={title}
            leading={<Tile text={String(index + 1)} />}
            title={title}
            subtitle={text}
          />
        ))}
      </RowSection>
    </>
  );
}
