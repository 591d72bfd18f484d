declare function printLine(line: string): void;
declare function exit(code: number): void;

type TestFunction = () => void | Promise<void>;

export function assertEqual(actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [actual, expected].map(value =>
    JSON.stringify(value),
  );
  if (actualJson !== expectedJson) {
    throw new Error(`Expected ${expectedJson}, received ${actualJson}`);
  }
}

/** JavaScriptCore alone has no test runner. */
export async function runTests(tests: Record<string, TestFunction>) {
  let failureCount = 0;
  for (const [name, runTest] of Object.entries(tests)) {
    try {
      await runTest();
      printLine(`ok: ${name}`);
    } catch (error) {
      failureCount += 1;
      printLine(`FAILED: ${name}: ${String(error)}`);
    }
  }
  exit(failureCount === 0 ? 0 : 1);
}
