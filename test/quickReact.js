// React's development build captures a stack for each element: a third of a screen test's time.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// The preset's clock is a mock that keeps every call, and React reads it twice for each component.
performance.now = () => Date.now();
