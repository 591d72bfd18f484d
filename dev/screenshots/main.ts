// Usage: npm run screenshots [-- <state pattern> [<variant pattern>]]
import {withProductionPreview, type Preview} from '../browser';
import {DETAIL_STATES} from './detailStates';
import {HISTORY_STATES} from './historyStates';
import {MONITOR_STATES} from './monitorStates';
import {PING_STATES} from './pingStates';
import type {ScreenState} from './ScreenState';
import {SETTINGS_STATES} from './settingsStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_MS = 500;

const STATES = Object.entries({
  ping: PING_STATES,
  monitor: MONITOR_STATES,
  history: HISTORY_STATES,
  detail: DETAIL_STATES,
  settings: SETTINGS_STATES,
}).flatMap(([screen, states]) =>
  Object.entries(states).map(([name, state]) => ({
    ...state,
    tab: screen === 'detail' ? 'history' : screen,
    name: `${screen}-${name}`,
  })),
);

const SMALL = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};
const MEDIUM = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const LARGE = {
  viewport: {width: 430, height: 932},
  insets: {top: 59, bottom: 34},
};

const VARIANTS = (['dark', 'light'] as const).flatMap(colorScheme =>
  [
    ...[SMALL, MEDIUM, LARGE].map(device => ({...device, fontScale: 1})),
    ...[SMALL, MEDIUM].map(device => ({...device, fontScale: 1.3})),
  ].map(device => ({
    ...device,
    colorScheme,
    name: `${colorScheme}-${device.viewport.width}-${device.fontScale * 100}`,
  })),
);

async function captureState(
  {browser, baseUrl}: Preview,
  state: ScreenState & {tab: string; name: string},
  {viewport, insets, colorScheme, fontScale, name}: (typeof VARIANTS)[number],
): Promise<void> {
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
  });
  page.on('pageerror', error => {
    console.error(`${state.name}: ${error.message}`);
    process.exitCode = 1;
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.goto(
    `${baseUrl}?scenario=${state.scenario}&fontScale=${fontScale}&frozen`,
  );
  await page.getByTestId(`tab-${state.tab}`).click({timeout: 120_000});
  await state.act?.(page);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}/${state.name}.png`,
  });
  await page.close();
}

async function main(): Promise<void> {
  const [statePattern = '', variantPattern = ''] = process.argv.slice(2);
  const states = STATES.filter(({name}) => name.match(statePattern));
  const variants = VARIANTS.filter(({name}) => name.match(variantPattern));
  await withProductionPreview(target =>
    Promise.all(
      variants.map(async variant => {
        for (const state of states) {
          await captureState(target, state, variant);
        }
      }),
    ),
  );
  console.log(
    `${states.length * variants.length} images in ${OUTPUT_DIRECTORY}`,
  );
}

void main();
