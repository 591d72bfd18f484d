import type {CSSProperties, JSX} from 'react';

const PAGE_STYLE: CSSProperties = {
  flex: 1,
  overflow: 'auto',
  padding: 24,
  font: '15px/1.6 Inter-Regular',
};

const MESSAGE_STYLE: CSSProperties = {
  font: '13px/1.6 JetBrainsMono-Regular',
  whiteSpace: 'pre-wrap',
};

export function EngineFailure({message}: {message: string}): JSX.Element {
  return (
    <main style={PAGE_STYLE}>
      <h2>The ping engine is not running</h2>
      <pre style={MESSAGE_STYLE}>{message}</pre>
      <p>
        Fix this and <a href="/">reload</a>, or open a{' '}
        <a href="?scenario">demo with simulated data</a>.
      </p>
    </main>
  );
}

export function ScenarioIndex({names}: {names: string[]}): JSX.Element {
  return (
    <main style={PAGE_STYLE}>
      <h2>Demo scenarios</h2>
      <p>These use simulated data, send no pings and save nothing.</p>
      <ul>
        {names.map(name => (
          <li key={name}>
            <a href={`?scenario=${name}`}>{name}</a>
          </li>
        ))}
      </ul>
    </main>
  );
}
