import { spawnSync } from 'node:child_process';
import { TOOL_ENVIRONMENT } from './toolEnvironment';

export function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {}
): void {
  const { status } = spawnSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    env: { ...TOOL_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`"expo ${args.join(' ')}" exited with status ${status}`);
}
