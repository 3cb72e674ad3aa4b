import { renderWorkspace } from '../../support/render-app';
import { pressButton } from '../../support/user-actions';

/** Takes the options of `renderWorkspace`, and opens the period's summary. */
export async function renderSummary(options) {
  const app = await renderWorkspace(options);
  await pressButton('Summary');
  return app;
}
