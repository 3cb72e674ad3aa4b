import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PillButton } from '../ui/Pill';
import { ScrollBody } from '../ui/ScrollBody';
import { BusinessList } from './BusinessList';
import { NextStatementCard } from './NextStatementCard';

const MemoisedNextStatementCard = memo(NextStatementCard);

/** The next statement due, above every business. `overviews` are most urgent first. */
export function HomeOverview({ overviews, onAddBusiness }) {
  if (overviews.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={Store}
          title="No businesses yet"
          message={'Add your business to start a BAS.\nAll you need is its name.'}
        >
          <Button label="Add business" icon={Plus} onPress={onAddBusiness} />
        </EmptyState>
      </ScrollBody>
    );
  }
  const header = (
    <>
      <MemoisedNextStatementCard overview={overviews[0]} />
      <View style={styles.headingRow}>
        <AppText role="heading" variant="heading">
          Businesses
        </AppText>
        <PillButton label="Add business" icon={Plus} onPress={onAddBusiness} />
      </View>
    </>
  );
  return <BusinessList overviews={overviews} header={header} />;
}

const styles = StyleSheet.create({
  headingRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
  },
});
