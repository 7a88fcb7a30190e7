import fc from 'fast-check';

fc.configureGlobal({ seed: 5107, numRuns: 100 });
