import { configure } from '@testing-library/react-native';
import { connectNetwork } from './network';

connectNetwork();
configure({ asyncUtilTimeout: 30_000 });

// Replies of a real server arrive between a test's steps, which React would warn about.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) logError(message, ...rest);
};
