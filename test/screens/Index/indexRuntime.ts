import { fireEventAsync, screen } from '@testing-library/react-native';
import { setPerformanceHandlers } from '../../support/testPerformance';
import { startSignedInRuntime } from '../../support/testRuntime';
import { setSitemapHandlers } from '../../support/testSitemaps';

export async function startIndexRuntime(
  ...options: Parameters<typeof startSignedInRuntime>
) {
  const runtime = await startSignedInRuntime(...options);
  setSitemapHandlers(runtime);
  setPerformanceHandlers(runtime);
  return { runtime, ...runtime.dependencies };
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
