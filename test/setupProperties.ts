import fc from 'fast-check';

// A fixed seed makes each property-based test reproducible.
fc.configureGlobal({ seed: 6252 });
