import { TEST_LOGINS } from '../server/test-logins';

const LABEL_WIDTH = 18;

/** Prints the labelled values, such as URLs, followed by the test logins. */
export function printSummary(valuesByLabel: Record<string, string>): void {
  const formatRow = (label: string, value: string) => `  ${label.padEnd(LABEL_WIDTH)}${value}`;
  const lines = [
    '',
    'Third Exit',
    ...Object.entries(valuesByLabel).map(([label, value]) => formatRow(label, value)),
    '',
    'Test logins',
    ...TEST_LOGINS.map(({ displayName, phone, password }) => formatRow(displayName, `${phone}  ${password}`)),
    '',
    'SMS codes appear in this terminal. Ctrl-C stops everything.',
    '',
  ];
  console.log(lines.join('\n'));
}
