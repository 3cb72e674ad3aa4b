import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { searchOverviews } from '../../lib/home/business-overviews';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { BusinessCard } from './BusinessCard';

function renderBusinessCard(overview) {
  return <BusinessCard overview={overview} />;
}

/** One card for each of `overviews` that matches `query`. Other props go to `CardList`. */
export function BusinessList({ overviews, query = '', ...listProps }) {
  const sections = useMemo(
    () =>
      searchOverviews(overviews, query).map(overview => ({ key: overview.id, items: [overview] })),
    [overviews, query],
  );
  return (
    <CardList
      sections={sections}
      renderRow={renderBusinessCard}
      {...listProps}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No matching businesses"
          message="Try part of the name, or a few digits of the ABN."
        />
      }
    />
  );
}
