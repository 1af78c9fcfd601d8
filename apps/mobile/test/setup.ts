import { configure } from '@testing-library/react-native';
import { cancelTimersAfterAll } from './timers';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for each element that it creates. This is V8's default, which Jest raises to 100.
Error.stackTraceLimit = 10;

// React Native's preset makes this a mock, which would record a call for each component that React renders.
performance.now = Date.now;

// The real server answers at any time, so updates outside act() are expected and need no warning.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

cancelTimersAfterAll();
