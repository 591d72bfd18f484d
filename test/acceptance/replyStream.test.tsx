import {fireEvent, screen} from '@testing-library/react-native';
import {COLORS} from '../../src/styles/theme';
import {getRowSeqs, getText, launchApp} from './launchApp';

async function startScript(outcomes, durationMs) {
  const app = await launchApp();
  app.pingProbe.script = seq => outcomes[seq - 1] ?? 20;
  await app.startPing('192.0.2.1');
  await app.advanceTime(durationMs);
  return app;
}

function scrollTo(offset) {
  fireEvent.scroll(screen.getByTestId('reply-list'), {
    nativeEvent: {contentOffset: {x: 0, y: offset}},
  });
}

it.each([
  [49.6, '49.6', 'lowText'],
  [49.96, '50.0', 'moderateText'],
  [150, '150.0', 'highText'],
  [300, '300.0', 'criticalText'],
  [0, '0.00', 'lowText'],
])('shows %d ms as %s in %s', async (rttMs, text, color) => {
  await startScript([rttMs], 500);
  expect(getText('reply-result-1')).toBe(text);
  expect(screen.getByTestId('reply-result-1')).toHaveStyle({
    color: COLORS.light[color],
  });
});

it('reads a row as one sentence', async () => {
  await startScript([21.24], 500);
  expect(screen.getByTestId('reply-row-1')).toHaveAccessibleName(
    'Ping 1 at 21:38:52 returned 64 bytes in 21.2 milliseconds, fast.',
  );
});

it('says why a probe failed, and shows no bytes for it', async () => {
  await startScript(['ttlExceeded'], 500);
  expect(screen.getByTestId('reply-row-1')).toHaveTextContent(
    /—TTL exceedederror$/,
  );
});

it('resolves a waiting row in place', async () => {
  const app = await startScript([1500], 1100);
  expect(getText('reply-result-1')).toBe('waiting…');
  await app.advanceTime(500);
  expect(getText('reply-result-1')).toBe('1500');
});

it('marks a pause with its length', async () => {
  const app = await startScript([], 500);
  await app.pressById('pause-resume-button');
  await app.advanceTime(12_000);
  await app.pressById('pause-resume-button');
  expect(screen.getByText('Paused for 12s')).toBeOnTheScreen();
});

it.each([
  ['Slow 2', [4, 2]],
  ['Lost 1', [3]],
])('filters by %s', async (label, expected) => {
  const app = await startScript([20, 50, 'unreachable', 400], 4100);
  await app.pressByLabel(label);
  expect(getRowSeqs()).toEqual(expected);
});

describe('scrolled back', () => {
  it('holds new replies back and counts them', async () => {
    const app = await startScript([], 19_100);
    scrollTo(50);
    await app.advanceTime(3000);
    expect(getRowSeqs()[0]).toBe(20);
    expect(screen.getByText('3 new replies')).toBeOnTheScreen();
  });

  it('follows again after the button is pressed', async () => {
    const app = await startScript([], 19_100);
    scrollTo(50);
    await app.advanceTime(1000);
    await app.pressElement(screen.getByText('1 new reply'));
    await app.advanceTime(1000);
    expect(getRowSeqs()[0]).toBe(22);
  });

  it('follows again at the top', async () => {
    const app = await startScript([], 19_100);
    scrollTo(50);
    await app.advanceTime(3000);
    scrollTo(0);
    expect(getRowSeqs()[0]).toBe(23);
  });

  it('resolves a held waiting row without counting it as new', async () => {
    const app = await startScript([20, 20, 1500], 3100);
    scrollTo(50);
    await app.advanceTime(1000);
    expect(getText('reply-result-3')).toBe('1500');
    expect(screen.getByText('1 new reply')).toBeOnTheScreen();
  });
});
