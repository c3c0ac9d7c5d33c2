import { API_URL, type Release } from './release';

export const MAX_BYTECODE = 4_500_000;
const DEMO_ACCOUNT = '@example.com';

const NOT_FOR_PHONES = [
  /^(preview|server|e2e)\//,
  /^src\/.*\.web\.\w+$/,
  /node_modules\/react-native-web\//,
  /tesseract/,
];

export const megabytes = (bytes: number) => `${(bytes / 1_000_000).toFixed(2)} MB`;

export function bundleProblems({ bytecode, sources }: Release): string[] {
  // Hermes stores a string as UTF-16 once it has a letter such as č.
  const holds = (text: string) => bytecode.includes(text) || bytecode.includes(text, 0, 'utf16le');

  const problems = NOT_FOR_PHONES.flatMap((pattern) => {
    const stray = sources.find((source) => pattern.test(source));
    return stray ? `the bundle holds ${stray}` : [];
  });
  if (holds(DEMO_ACCOUNT)) problems.push(`the bundle holds a demo account (${DEMO_ACCOUNT})`);
  if (!holds(API_URL)) problems.push('API_URL did not reach the bundle');
  if (bytecode.length > MAX_BYTECODE)
    problems.push(`the bytecode is over ${megabytes(MAX_BYTECODE)}`);
  return problems;
}
