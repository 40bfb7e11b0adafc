import { z } from 'zod';
import { startFakeGoogle } from './startFakeGoogle';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().default(9090),
  SEED: z.coerce.number().int().optional(),
  LATENCY_MS: z.coerce.number().min(0).optional(),
});

async function main(): Promise<void> {
  const { PORT, SEED, LATENCY_MS } = environmentSchema.parse(process.env);
  const { url } = await startFakeGoogle({
    port: PORT,
    seed: SEED,
    latencyMs: LATENCY_MS,
  });
  console.log(`Fake Google is listening at ${url}`);
}

main().catch((error: Error) => {
  console.error(`Fake Google could not start: ${error.message}`);
  process.exitCode = 1;
});
