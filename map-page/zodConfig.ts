import * as z from 'zod';

// zod compiles schemas with `new Function`, which the Content-Security-Policy forbids.
z.config({ jitless: true });
