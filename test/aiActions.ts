import { buildTrip } from './factories';
import { buildPlanSnapshot, type NodeSpec } from './planFactories';
import { pressButton, pressByRole, renderApp, renderTrip } from './renderApp';

export async function openFilledDraftForm() {
  const app = await renderApp();
  await pressButton('Draft with AI');
  await pressButton('Lisbon');
  await pressButton('3 days');
  return app;
}

export async function submitDraftForm(buttonName = 'Generate now') {
  await pressButton(buttonName);
  await pressButton('Continue');
}

export function renderAiTrip(nodes: NodeSpec[]) {
  return renderTrip(buildPlanSnapshot(nodes, { trip: buildTrip({ createdByAi: true }) }));
}

export async function openAlternativesSheet(nodes: NodeSpec[]) {
  const app = await renderAiTrip(nodes);
  await pressButton('Alternatives');
  return app;
}

export async function suggestAlternative(typeName = 'Rain') {
  await pressByRole('radio', typeName);
  await pressButton(/^Suggest a/);
  await pressButton('Continue');
}
