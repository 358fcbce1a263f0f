import type { Place, RunningSandbox } from '../server/startSandbox';

import { LOOPBACK } from '../addresses';
import { startSandbox } from '../server/startSandbox';
import { createPanel } from './createPanel';

interface RunningPanel {
  current(): Promise<RunningSandbox>;
  stop(): Promise<void>;
  url: string;
}

/** The panel and the server behind it. It listens first, and its calls wait for the sample data. */
export async function startPanel(place: Place, port: number): Promise<RunningPanel> {
  let sandbox = startSandbox(place);
  const current = (): Promise<RunningSandbox> => sandbox;
  const panel = await createPanel({
    current,
    async reset() {
      sandbox = sandbox.then(async (old) => {
        await old.discard();
        await old.stop();
        return startSandbox(place);
      });
      await sandbox;
    },
  });
  const [url] = await Promise.all([panel.listen({ host: LOOPBACK, port }), sandbox]);
  return {
    current,
    async stop() {
      await panel.close();
      await (await sandbox).stop();
    },
    url,
  };
}
