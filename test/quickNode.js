import { setFlagsFromString } from 'node:v8';

// Each suite has a new sandbox, in which V8 optimises all code again and seldom earns that back.
if (process.version.startsWith('v20.')) setFlagsFromString('--interrupt-budget=1000000');
