import type {Plugin} from 'vite';

const FEATURED_SCENARIOS = ['good', 'jittery', 'lossy', 'dead', 'history'];

/** Prints links to demo scenarios below the server's own address. */
export function createScenarioListPlugin(): Plugin {
  return {
    name: 'scenario-list',
    configureServer(server) {
      const printUrls = server.printUrls.bind(server);
      server.printUrls = () => {
        printUrls();
        const baseUrl = server.resolvedUrls?.local[0] ?? '/';
        const lines = [
          '\n  That address sends real pings. These demos use simulated data:',
          ...FEATURED_SCENARIOS.map(name => `    ${baseUrl}?scenario=${name}`),
          `    ${baseUrl}?scenario (lists them all)`,
        ];
        server.config.logger.info(lines.join('\n'));
      };
    },
  };
}
