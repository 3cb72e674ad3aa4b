import { toLocalNoon } from '../../src/lib/dates';
import { downloadText, pickBrowserFile, printHtml } from './browser-files';
import { BrowserDatePicker } from './BrowserDatePicker';
import { emulateFontScale } from './emulate-font-scale';
import { indexedDbStore } from './indexed-db-store';
import { preserveScreenLayout } from './preserve-screen-layout';

/** A browser has no splash screen. The Chromium tests wait for this attribute instead. */
function markAppReady() {
  document.body.setAttribute('data-app-ready', '');
}

/**
 * Returns stand-ins for the services that a browser lacks, and applies the URL's options:
 * `?demo=standard&today=2027-01-08&fontScale=2`. `demoName` is null without `demo`.
 */
export function setUpBrowserPreview() {
  const query = new URLSearchParams(window.location.search);
  const services = {
    keyValueStore: indexedDbStore,
    hideSplashScreen: markAppReady,
    shareText: downloadText,
    sharePdf: printHtml,
    pickFile: pickBrowserFile,
    deleteCachedFiles: async () => {},
    DatePicker: BrowserDatePicker,
  };
  preserveScreenLayout();
  if (query.has('today')) {
    services.getNow = () => toLocalNoon(query.get('today')).getTime();
  }
  if (query.has('fontScale')) {
    emulateFontScale(Number(query.get('fontScale')));
  }
  return { services, demoName: query.get('demo') };
}
