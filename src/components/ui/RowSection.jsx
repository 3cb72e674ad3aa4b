import { View } from 'react-native';
import { RowCard } from './Card';
import { SectionHeading } from './SectionHeading';

/** A heading above a card of rows, for short content. `CardList` is the virtualised form. */
export function RowSection({ title, children }) {
  return (
    <View>
      <SectionHeading>{title}</SectionHeading>
      <RowCard>{children}</RowCard>
    </View>
  );
}
