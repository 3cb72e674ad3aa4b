import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { BusinessSearch } from '../../components/home/BusinessSearch';
import { HomeOverview } from '../../components/home/HomeOverview';
import { useBusinessOverviews } from '../../components/home/use-business-overviews';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { IconButton } from '../../components/ui/IconButton';
import { Logo } from '../../components/ui/Logo';
import { TabScreen } from '../../components/ui/TabScreen';

export function HomeScreen({ navigation }) {
  const overviews = useBusinessOverviews();
  const [isSearching, setIsSearching] = useState(false);
  const hasBusinesses = overviews.length > 0;
  if (isSearching && !hasBusinesses) {
    setIsSearching(false);
  }

  const searchButton = hasBusinesses && (
    <IconButton
      icon={isSearching ? X : Search}
      label={isSearching ? 'Close search' : 'Search businesses'}
      hasBackground
      onPress={() => setIsSearching(!isSearching)}
    />
  );
  return (
    <TabScreen title="Tallyroo" leading={<Logo size={34} />} headerActions={searchButton}>
      <DeferredContent>
        {isSearching ? (
          <BusinessSearch overviews={overviews} onClose={() => setIsSearching(false)} />
        ) : (
          <HomeOverview
            overviews={overviews}
            onAddBusiness={() => navigation.navigate('BusinessForm')}
          />
        )}
      </DeferredContent>
    </TabScreen>
  );
}
