import { serve } from '../serve';

serve({ env: process.env, webDir: process.env.WEB_DIR, defaultDataDir: 'data' }).catch(
  ({ message }: Error) => {
    console.error(message);
    process.exitCode = 1;
  }
);
