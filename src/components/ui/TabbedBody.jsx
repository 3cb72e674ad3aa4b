import { useState } from 'react';
import { ScrollBody } from './ScrollBody';
import { SectionTabs } from './SectionTabs';

/** Tabs above a scrolling body. Each of `tabs` is `{ value, label, Content }`; `header` is on all. */
export function TabbedBody({ tabs, header }) {
  const [value, setValue] = useState(tabs[0].value);
  const { Content } = tabs.find(tab => tab.value === value);
  return (
    <>
      <SectionTabs tabs={tabs} value={value} onChange={setValue} />
      <ScrollBody key={value}>
        {header}
        <Content />
      </ScrollBody>
    </>
  );
}
