import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createAppStores} from '../src/stores/appStores';
import {EngineFailure, ScenarioIndex} from './PreviewPages';
import {startScenario} from './scenarios/startScenario';
import {SCENARIOS} from './scenarios/scenarios';
import {createPreviewServices} from './services/previewServices';
import {simulateFontScale} from './simulateFontScale';

const query = new URLSearchParams(location.search);
const root = createRoot(document.getElementById('root') as HTMLElement);

function showFailure(message: string): void {
  root.render(<EngineFailure message={message} />);
}

async function main(): Promise<void> {
  simulateFontScale(Number(query.get('fontScale') ?? 1));
  const scenarioName = query.get('scenario');
  const scenario = SCENARIOS[scenarioName ?? ''];
  if (scenarioName === null) {
    const services = await createPreviewServices(showFailure);
    root.render(<App stores={createAppStores(services)} />);
  } else if (scenario) {
    const stores = await startScenario(scenario, query.has('frozen'));
    root.render(<App stores={stores} />);
  } else {
    root.render(<ScenarioIndex names={Object.keys(SCENARIOS)} />);
  }
}

main().catch((error: unknown) =>
  showFailure(error instanceof Error ? error.message : String(error)),
);
