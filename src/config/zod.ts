import { config } from 'zod';

// Left to itself, zod compiles schemas with `new Function`, which the page's security policy forbids.
config({ jitless: true });
