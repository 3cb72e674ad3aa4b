import Info from 'lucide-react-native/icons/info';
import { DisclaimerCard } from '../app/DisclaimerCard';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { EXCLUSION_GROUPS } from './help-content';

export function ExclusionHelp() {
  return (
    <>
      <Banner
        icon={Info}
        message="Tallyroo prepares the Simpler BAS that most small businesses lodge."
      />
      {EXCLUSION_GROUPS.map(group => (
        <RowSection key={group.title} title={group.title}>
          {group.exclusions.map(({ title, text }) => (
            <ListRow key={title} title={title} subtitle={text} />
          ))}
        </RowSection>
      ))}
      <DisclaimerCard />
    </>
  );
}
