import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import rateTable from '../src/data/rate-table.json';
import { deviceServices } from '../src/services/device-services';
import { setUpBrowserPreview } from './browser/set-up-browser-preview';
import { seedDemoData } from './demo/seed-demo-data';

preventAutoHideAsync();

const browserPreview = Platform.OS === 'web' ? setUpBrowserPreview() : null;
const services = { ...deviceServices, ...browserPreview?.services };
const demoName = browserPreview?.demoName ?? process.env.EXPO_PUBLIC_DEMO;
const seedPromise = demoName ? seedDemoData(demoName, services, rateTable) : Promise.resolve();

function DevelopmentRoot() {
  const [isSeeded, setIsSeeded] = useState(false);

  useEffect(() => {
    seedPromise.then(() => setIsSeeded(true));
  }, []);

  return isSeeded ? <App services={services} rateTable={rateTable} /> : null;
}

registerRootComponent(DevelopmentRoot);
