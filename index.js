import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import rateTable from './src/data/rate-table.json';
import { deviceServices } from './src/services/device-services';

// App calls `services.hideSplashScreen` once the records are open.
preventAutoHideAsync();

function Root() {
  return <App services={deviceServices} rateTable={rateTable} />;
}

registerRootComponent(Root);
