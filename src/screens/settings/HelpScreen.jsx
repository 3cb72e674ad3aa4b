import { ExclusionHelp } from '../../components/settings/ExclusionHelp';
import { FirstBasHelp } from '../../components/settings/FirstBasHelp';
import { LabelHelp } from '../../components/settings/LabelHelp';
import { Screen } from '../../components/ui/Screen';
import { TabbedBody } from '../../components/ui/TabbedBody';

const TABS = [
  { value: 'firstBas', label: 'First BAS', Content: FirstBasHelp },
  { value: 'labels', label: 'Labels', Content: LabelHelp },
  { value: 'exclusions', label: 'Not covered', Content: ExclusionHelp },
];

export function HelpScreen() {
  return (
    <Screen title="Help">
      <TabbedBody tabs={TABS} />
    </Screen>
  );
}
